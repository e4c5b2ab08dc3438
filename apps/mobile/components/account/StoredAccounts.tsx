import type { Account } from '@dogear/domain';
import { useState } from 'react';
import { UnsentWarning } from '@/components/settings/UnsentWarning';
import { AskDialog } from '@/components/ui/AskDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/use-action';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { storedAccounts, useSession } from '@/stores/session';
import { removeStoredAccount, unsentWorkOf } from '@/stores/session-actions';

/** Offers to wipe each account whose sign-in lapsed, since a deleted one can never sign out. */
export function StoredAccounts() {
  const accounts = storedAccounts(useSession());
  const [asking, setAsking] = useState<{ account: Account; work: string } | null>(null);
  const ask = useAction(async (account: Account) =>
    setAsking({ account, work: await unsentWorkOf(account) }),
  );

  async function remove(account: Account) {
    await removeStoredAccount(account);
    toastDone(t('account.stored.removed'));
  }

  return (
    <>
      <RowGroup>
        {accounts.map((account) => (
          <ListRow
            key={account.uid}
            icon="trash-can-outline"
            trailing={null}
            title={t('account.stored.remove')}
            detail={account.email}
            onPress={() => void ask.run(account)}
          />
        ))}
      </RowGroup>
      {asking && (
        <AskDialog
          danger
          title={t('account.stored.title')}
          body={t('account.stored.body', { email: asking.account.email })}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove(asking.account)}
          onClose={() => setAsking(null)}
        >
          {asking.work !== '' && <UnsentWarning work={asking.work} />}
        </AskDialog>
      )}
    </>
  );
}
