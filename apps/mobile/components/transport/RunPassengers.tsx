import { isRunOver, partOnRun, type Run } from '@dogear/domain';
import { Group } from '@/components/ui/Group';
import { useAction } from '@/hooks/use-action';
import { useGo } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { useOwnRescueId } from '@/hooks/use-team';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { boardingEdits } from '@/lib/transport/run-form';
import { RunDogs } from './RunDogs';

/** The dogs on a run's page, where each change is saved as it is made. */
export function RunPassengers({ run }: { run: Run }) {
  const rescue = useLocalRescue();
  const go = useGo();
  const mayChange = partOnRun(run, useOwnRescueId()) !== 'invited' && !isRunOver(run);
  const add = useAction((dogIds: string[]) => rescue.submit(boardingEdits(run.id, dogIds)));
  const remove = useAction(async (dogId: string) => {
    await rescue.submit({ type: 'removeRunDog', runId: run.id, dogId });
    toastDone(t('transport.dogs.removed'), {
      label: t('transport.dogs.undo'),
      onPress: () => add.run([dogId]),
    });
  });
  return (
    <Group label={t('transport.dogs.title')}>
      <RunDogs
        dogRefs={run.dogRefs}
        onOpen={go.toDog}
        {...(mayChange && { onAdd: add.run, onRemove: remove.run })}
      />
    </Group>
  );
}
