import { CountCards } from '@/components/dashboard/CountCards';
import { NoDogs } from '@/components/dogs/NoDogs';
import { DraftList } from '@/components/intake/DraftList';
import { HeartwormAlerts } from '@/components/medical/HeartwormAlerts';
import { OtherCareList } from '@/components/medical/OtherCareList';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Page } from '@/components/ui/Page';
import { useGo, useStack } from '@/hooks/use-go';
import { useHasDogs, useIsComplete, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';

export function DashboardScreen() {
  const stack = useStack();
  const go = useGo();
  const rescueName = useRescue(({ team }) => team?.rescue.name);
  const hasDogs = useHasDogs();
  const complete = useIsComplete();
  return (
    <Page
      wide
      header="large"
      title={rescueName ?? t('common.tabs.Dashboard')}
      actions={
        <>
          <GlyphButton
            icon="cog-outline"
            label={t('dogs.dashboard.settings')}
            onPress={() => stack.navigate('Settings')}
          />
          <GlyphButton
            look={hasDogs ? 'filled' : 'card'}
            icon="plus"
            label={t('dogs.newIntake')}
            onPress={go.toNewIntake}
          />
        </>
      }
    >
      <CountCards />
      <HeartwormAlerts />
      <DraftList />
      {!hasDogs && <NoDogs />}
      {/* A list made from some of the dogs would leave out the most overdue, and keep reordering. */}
      <BelowTheFold>{complete && <OtherCareList />}</BelowTheFold>
    </Page>
  );
}
