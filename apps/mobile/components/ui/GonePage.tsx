import type { ComponentProps } from 'react';
import { useGo } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes/routes';
import { Absent } from './Absent';
import { Page } from './Page';

interface GonePageProps extends Omit<ComponentProps<typeof Absent>, 'action'> {
  /** The tab that listed it. */
  tab: Exclude<keyof TabRoutes, 'Dashboard'>;
}

/** The page of something that is no longer there, with the way back to its list. */
export function GonePage({ tab, ...signpost }: GonePageProps) {
  const go = useGo();
  const name = t(`common.tabs.${tab}`);
  const toList = () => go.toTab({ screen: tab, params: {} });
  return (
    <Page title={name}>
      <Absent {...signpost} action={{ label: t('common.goTo', { tab: name }), onPress: toList }} />
    </Page>
  );
}
