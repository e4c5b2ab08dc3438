import type { Edit } from '@dogear/client';
import {
  entryForAnotherDog,
  recordChanges,
  requireFile,
  type ReadRecordForm,
} from '@dogear/domain';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { EditorJob } from '@/lib/medical/editor-job';
import { rootNavigation } from '@/lib/routes/routes';
import { useStack } from './use-go';
import { useLocalRescue } from './use-rescue';
import { useToday } from './use-today';

/** Saves the record editor's values for each of its dogs, and leaves the editor. */
export function useSaveRecord(dogId: string, { start, saved, entryId }: EditorJob) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const today = useToday();

  async function forAnotherDog(read: ReadRecordForm, id: string): Promise<Edit> {
    await rescue.loadFile(id);
    const { dog, records } = requireFile(rescue.store.getState().files.get(id));
    const body = entryForAnotherDog(read, { today, birthDate: dog.birthDate, records });
    return { type: 'addRecord', dogId: id, body };
  }

  return async (read: ReadRecordForm) => {
    const dogs = () => rescue.store.getState().dogsById;
    const own: Edit = saved
      ? { type: 'updateRecord', dogId, recordId: saved.id, body: recordChanges(read, saved) }
      : { type: 'addRecord', dogId, body: { ...read.entry, ...(start.id && { id: start.id }) } };
    const otherIds = read.form.alsoDogIds.filter((id) => dogs().has(id));
    const others = await Promise.all(otherIds.map((id) => forAnotherDog(read, id)));
    await rescue.submit([own, ...others], entryId);
    stack.goBack();

    if (read.entry.result === 'positive' && dogs().get(dogId)?.nothingScheduled) {
      return toastDone(t('medical.editor.savedPositive'), {
        label: t('medical.action.start'),
        onPress: () => rootNavigation.navigate('StartTreatment', { dogId }),
      });
    }
    toastDone(t('medical.editor.saved', { count: others.length + 1 }));
  };
}
