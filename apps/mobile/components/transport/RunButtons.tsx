import { nextRunStatuses, type Run, type RunStatus } from '@dogear/domain';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AskDialog } from '@/components/ui/AskDialog';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAction } from '@/hooks/use-action';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';

/** The owner's buttons, on a run that is not over: one step forward, or cancel. */
export function RunStatusButtons({ run }: { run: Run }) {
  const rescue = useLocalRescue();
  const [ending, setEnding] = useState<'completed' | 'cancelled' | null>(null);

  async function move(status: Exclude<RunStatus, 'planned'>) {
    await rescue.submit({ type: 'updateRun', runId: run.id, body: { status } });
    toastDone(t(`transport.moved.${status}`));
  }
  const setOff = useAction(() => move('inTransit'));
  const forward = nextRunStatuses(run).includes('inTransit')
    ? { label: t('transport.move.inTransit'), onPress: setOff.run }
    : { label: t('transport.move.completed'), onPress: () => setEnding('completed') };

  return (
    <>
      <ButtonRow>
        <ActionButton
          danger
          label={t('transport.move.cancelled')}
          onPress={() => setEnding('cancelled')}
        />
        <ActionButton look="filled" {...forward} />
      </ButtonRow>
      {ending && (
        <AskDialog
          danger={ending === 'cancelled'}
          title={t(`transport.ask.${ending}`)}
          body={t('transport.ask.body')}
          cancelLabel={t('transport.ask.keep')}
          confirmLabel={t(`transport.move.${ending}`)}
          onConfirm={() => move(ending)}
          onClose={() => setEnding(null)}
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
