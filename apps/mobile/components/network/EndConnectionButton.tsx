import type { Connection } from '@dogear/domain';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AskDialog } from '@/components/ui/AskDialog';
import { useGo } from '@/hooks/use-go';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { changeTeam } from '@/stores/change-team';

export function EndConnectionButton({ connection }: { connection: Connection }) {
  const go = useGo();
  const [asking, setAsking] = useState(false);

  async function end() {
    await changeTeam('endConnection', { connectionId: connection.id });
    go.toTab({ screen: 'Network', params: { rescueId: undefined } });
    toastDone(t('network.partner.ended'));
  }

  return (
    <>
      <ActionButton
        look="plain"
        compact
        danger
        label={t('network.partner.end')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <AskDialog
          danger
          title={t('network.partner.endTitle', { name: connection.rescue.name })}
          body={t('network.partner.endBody')}
          confirmLabel={t('network.partner.end')}
          onConfirm={end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
