import type { ApiAnswer, Member, Role } from '@dogear/domain';
import { AppDialog } from '@/components/ui/AppDialog';
import { AskDialog } from '@/components/ui/AskDialog';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { spellInstant } from '@/lib/wording/dates';
import { changeTeam } from '@/stores/change-team';
import { ShownCode } from './ShownCode';

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

export function RoleDialog({
  member: { uid, displayName: name },
  role,
  onClose,
}: MemberDialogProps & { role: Role }) {
  async function changeRole() {
    await changeTeam('updateMember', { uid, body: { role } });
    toastDone(t(`settings.members.made.${role}`, { name }));
  }
  return (
    <AskDialog
      title={t(`settings.members.makeTitle.${role}`, { name })}
      body={t('settings.members.roles')}
      confirmLabel={t(`settings.members.make.${role}`)}
      onConfirm={changeRole}
      onClose={onClose}
    />
  );
}

export function RemovalDialog({ member: { uid, displayName: name }, onClose }: MemberDialogProps) {
  async function remove() {
    await changeTeam('removeMember', { uid });
    toastDone(t('settings.members.removed', { name }));
  }
  return (
    <AskDialog
      danger
      title={t('settings.members.removeTitle', { name })}
      body={t('settings.members.removeBody')}
      confirmLabel={t('common.remove')}
      onConfirm={remove}
      onClose={onClose}
    />
  );
}

export function ResetCodeDialog({
  member,
  code,
  expiresAt,
  onClose,
}: MemberDialogProps & ApiAnswer<'createResetCode'>) {
  return (
    <AppDialog
      title={t('settings.resetCode.title', { name: member.displayName })}
      body={t('settings.resetCode.how', { when: spellInstant(expiresAt) })}
      cancelLabel={null}
      confirm={{ label: t('common.done'), onPress: onClose }}
      onClose={onClose}
    >
      <ShownCode code={code} />
    </AppDialog>
  );
}
