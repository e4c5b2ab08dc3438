import type { MedicalRecord } from '@dogear/domain';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { useAction } from './use-action';
import { useStack } from './use-go';
import { useLocalRescue } from './use-rescue';

export function useDeleteRecord() {
  const rescue = useLocalRescue();
  const stack = useStack();
  return useAction(async ({ dogId, id }: MedicalRecord) => {
    await rescue.submit({ type: 'deleteRecord', dogId, recordId: id });
    stack.goBack();
    toastDone(t('medical.remove.done'));
  });
}
