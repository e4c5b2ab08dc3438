import { shownDraft } from '@dogear/client';
import {
  litterDraftId,
  littermateIntakes,
  littermateKey,
  readLittermates,
  type DogFile,
} from '@dogear/domain';
import { newId } from '@/lib/device/device';
import { reportFailure } from '@/lib/feedback/failure';
import { createAnswerSheet } from '@/stores/answer-sheet';
import { usePerCopy } from './use-per-copy';
import { useLocalRescue } from './use-rescue';

/** The rows typed for a dog's littermates. They are a draft on this phone until they are added. */
export function useLittermates(file: DogFile) {
  const rescue = useLocalRescue();
  const draftId = litterDraftId(file.dog.id);
  const { sheet, batchId } = usePerCopy(() => {
    const { answers } = shownDraft(rescue.store.getState(), draftId);
    const litter = { litterOf: file.dog.id, batchId: answers.batchId ?? newId() };
    function keep() {
      const typed = opened.answers();
      const kept = readLittermates(typed).rows.length
        ? rescue.typeIntoDraft(draftId, 1, { ...typed, ...litter })
        : rescue.forgetDraft(draftId);
      kept.catch((error) => reportFailure(error, keep));
    }
    const opened = createAnswerSheet({ answers, read: readLittermates, onWrite: keep });
    return { sheet: opened, ...litter };
  });

  /** Returns how many were added: none while a row needs mending. */
  async function addAll(): Promise<number> {
    if (sheet.firstFault()) return 0;
    const intakes = littermateIntakes(file, sheet.answers(), batchId);
    if (intakes.length === 0) {
      sheet.focus(littermateKey(0, 'name'));
      return 0;
    }
    await rescue.submit(intakes.map((intake) => ({ type: 'finishIntake', ...intake })));
    await rescue.forgetDraft(draftId);
    return intakes.length;
  }
  return { sheet, addAll };
}
