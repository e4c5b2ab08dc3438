import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AskDialog } from '@/components/ui/AskDialog';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Group } from '@/components/ui/Group';
import { Panel } from '@/components/ui/Panel';
import { useAction } from '@/hooks/use-action';
import { useRescue } from '@/hooks/use-rescue';
import { shareInvitation } from '@/lib/device/share-invitation';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { changeTeam } from '@/stores/change-team';
import { useSession } from '@/stores/session';
import { ShownCode } from './ShownCode';

async function replaceCode() {
  await changeTeam('replaceInviteCode', {});
  toastDone(t('settings.invite.replaced'));
}

export function InviteCodeCard() {
  const [replacing, setReplacing] = useState(false);
  const { name, inviteCode: code } = useRescue(({ team }) => team?.rescue) ?? {};
  const server = useSession(({ serverUrl }) => serverUrl);
  const share = useAction(() =>
    shareInvitation(t('settings.invite.message', { name, server, code })),
  );
  if (!code) return null;

  return (
    <Group label={t('account.rescue.inviteCode')} footnote={t('settings.invite.hint')}>
      <Panel>
        <ShownCode code={code} />
        <ButtonRow>
          <ActionButton
            compact
            icon="refresh"
            label={t('settings.invite.replace')}
            onPress={() => setReplacing(true)}
          />
          <ActionButton
            compact
            look="filled"
            icon="export-variant"
            label={t('settings.invite.share')}
            onPress={share.run}
          />
        </ButtonRow>
      </Panel>
      {replacing && (
        <AskDialog
          title={t('settings.invite.replaceTitle')}
          body={t('settings.invite.replaceBody')}
          confirmLabel={t('settings.invite.replace')}
          onConfirm={replaceCode}
          onClose={() => setReplacing(false)}
        />
      )}
    </Group>
  );
}
