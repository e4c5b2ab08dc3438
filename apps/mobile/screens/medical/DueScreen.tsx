import type { ComponentType } from 'react';
import { AlertCard } from '@/components/medical/due/AlertCard';
import { CareRow } from '@/components/medical/due/CareRow';
import { UnscheduledRow } from '@/components/medical/due/UnscheduledRow';
import { Absent } from '@/components/ui/Absent';
import { ListPage } from '@/components/ui/ListPage';
import { PageBar } from '@/components/ui/PageBar';
import { Panel } from '@/components/ui/Panel';
import { useCareReminders, useHeartwormAlerts, useUnscheduledDogs } from '@/hooks/use-due-lists';
import { t } from '@/lib/i18n';
import type { DueList } from '@/lib/routes/medical-routes';
import type { ScreenProps } from '@/lib/routes/routes';

const pageOf = (list: DueList) => ({
  bar: <PageBar />,
  title: t(`medical.list.${list}`),
  empty: (
    <Absent
      icon="check-circle-outline"
      title={t('medical.list.empty')}
      body={t('medical.list.emptyBody')}
    />
  ),
});

const AllAlerts = () => (
  <ListPage
    {...pageOf('alerts')}
    data={useHeartwormAlerts()}
    renderItem={({ item }) => <AlertCard {...item} />}
  />
);

const AllUnscheduled = () => (
  <ListPage
    {...pageOf('unscheduled')}
    data={useUnscheduledDogs()}
    renderItem={({ item }) => (
      <Panel flush>
        <UnscheduledRow dog={item} />
      </Panel>
    )}
  />
);

const AllCare = () => (
  <ListPage
    {...pageOf('care')}
    data={useCareReminders()}
    renderItem={({ item }) => (
      <Panel flush>
        <CareRow {...item} />
      </Panel>
    )}
  />
);

const lists: Record<DueList, ComponentType> = {
  alerts: AllAlerts,
  unscheduled: AllUnscheduled,
  care: AllCare,
};

/** The whole of a list of which the Dashboard shows the first few. */
export function DueScreen({ route }: ScreenProps<'Due'>) {
  const List = lists[route.params.list];
  return <List />;
}
