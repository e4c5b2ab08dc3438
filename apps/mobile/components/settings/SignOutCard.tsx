import Constants from 'expo-constants';
import { useState } from 'react';
import { AskDialog } from '@/components/ui/AskDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUnsentWork } from '@/hooks/use-unsent-work';
import { hostOf } from '@/lib/api/server-address';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { useSession } from '@/stores/session';
import { signOut } from '@/stores/session-actions';
import { UnsentWarning } from './UnsentWarning';

export function SignOutCard() {
  const [asking, setAsking] = useState(false);
  const work = useUnsentWork();
  const host = useSession(({ serverUrl }) => hostOf(serverUrl));
  const about = dotted(
    t('settings.version', { version: Constants.expoConfig?.version }),
    t('account.server.current', { host }),
  );
  return (
    <>
      <RowGroup footnote={about}>
        <ListRow
          icon="logout"
          tone="danger"
          trailing={null}
          title={t('account.signOut')}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {asking && (
        <AskDialog
          danger
          title={t('settings.signOut.title')}
          body={t('settings.signOut.body')}
          confirmLabel={t(work ? 'settings.signOut.anyway' : 'account.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        >
          {work !== '' && <UnsentWarning work={work} />}
        </AskDialog>
      )}
    </>
  );
}
