import type { ApiAnswer, Member } from '@dogear/domain';
import { useState } from 'react';
import { Initial } from '@/components/ui/Initial';
import { ListRow } from '@/components/ui/ListRow';
import { MenuDialog } from '@/components/ui/MenuDialog';
import { useAction } from '@/hooks/use-action';
import { useIsAdmin, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { callServer } from '@/stores/call-server';
import { size } from '@/theme/tokens';
import { RemovalDialog, ResetCodeDialog, RoleDialog } from './MemberDialogs';

export function MemberRow({ member }: { member: Member }) {
  const { uid, displayName, role } = member;
  const [open, setOpen] = useState<'menu' | 'role' | 'removal' | null>(null);
  const [reset, setReset] = useState<ApiAnswer<'createResetCode'> | null>(null);
  const makeResetCode = useAction(() => callServer('createResetCode', { uid }).then(setReset));
  const isSelf = useRescue((state) => state.member.uid === uid);
  const isAdmin = useIsAdmin();
  const otherRole = role === 'admin' ? 'coordinator' : 'admin';
  const close = () => setOpen(null);

  return (
    <>
      <ListRow
        title={displayName}
        detail={dotted(t(`settings.role.${role}`), isSelf && t('settings.members.you'))}
        leading={<Initial name={displayName} diameter={size.target} />}
        onPress={isAdmin ? () => setOpen('menu') : undefined}
      />
      {open === 'menu' && (
        <MenuDialog
          title={displayName}
          onClose={close}
          choices={[
            {
              icon: 'shield-account-outline',
              label: t(`settings.members.make.${otherRole}`),
              onPress: () => setOpen('role'),
            },
            role === 'coordinator' && {
              icon: 'lock-reset',
              label: t('settings.resetCode.make'),
              detail: t('settings.resetCode.why'),
              onPress: makeResetCode.run,
            },
            !isSelf && {
              icon: 'account-remove-outline',
              danger: true,
              label: t('settings.members.remove'),
              onPress: () => setOpen('removal'),
            },
          ]}
        />
      )}
      {open === 'role' && <RoleDialog member={member} role={otherRole} onClose={close} />}
      {open === 'removal' && <RemovalDialog member={member} onClose={close} />}
      {reset && <ResetCodeDialog member={member} {...reset} onClose={() => setReset(null)} />}
    </>
  );
}
