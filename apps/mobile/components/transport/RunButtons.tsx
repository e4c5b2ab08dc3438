import { nextRunStatuses, type Run, type RunStatus } from '@dogear/domain';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AskDialog } from '@/components/ui/AskDialog';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAction } from '@/hooks/use-action';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';

type Move = Exclude<RunStatus, 'planned'>;

/** The owner's buttons: one step forward, or cancel. Each asks, since a run never moves back. */
export function RunStatusButtons({ run }: { run: Run }) {
  const rescue = useLocalRescue();
  const [asked, setAsked] = useState<Move | null>(null);

  async function move(status: Move) {
    await rescue.submit({ type: 'updateRun', runId: run.id, body: { status } });
    toastDone(t(`transport.moved.${status}`));
  }
  const forward = nextRunStatuses(run).includes('inTransit') ? 'inTransit' : 'completed';

  return (
    <>
      <ButtonRow>
        <ActionButton
          danger
          label={t('transport.move.cancelled')}
          onPress={() => setAsked('cancelled')}
        />
        <ActionButton
          look="filled"
          label={t(`transport.move.${forward}`)}
          onPress={() => setAsked(forward)}
        />
      </ButtonRow>
      {asked && (
        <AskDialog
          danger={asked === 'cancelled'}
          title={t(`transport.ask.${asked}`)}
          body={t(asked === 'inTransit' ? 'transport.ask.setOffBody' : 'transport.ask.body')}
          cancelLabel={t('transport.ask.keep')}
          confirmLabel={t(`transport.move.${asked}`)}
          onConfirm={() => move(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}

export function JoinRunButton({ run }: { run: Run }) {
  const rescue = useLocalRescue();
  const join = useAction(async () => {
    await rescue.submit({ type: 'joinRun', runId: run.id });
    toastDone(t('transport.joined'));
  });
  return <ActionButton look="filled" label={t('transport.join')} onPress={join.run} />;
}
