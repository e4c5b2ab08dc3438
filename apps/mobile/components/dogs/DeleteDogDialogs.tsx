import { confirmsName, type Dog } from '@dogear/domain';
import { useState } from 'react';
import { z } from 'zod';
import { AppDialog } from '@/components/ui/AppDialog';
import { FormText } from '@/components/ui/FormFields';
import { useGo } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { useTypedForm } from '@/hooks/use-typed-form';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';

export function DeleteDogDialogs({ dog, onClose }: { dog: Dog; onClose: () => void }) {
  const { id: dogId, name } = dog;
  const rescue = useLocalRescue();
  const go = useGo();
  const [warned, setWarned] = useState(false);
  const typedName = z
    .string()
    .refine((typed) => confirmsName(typed, name), t('settings.deleteDog.mismatch', { name }));
  const { control, save, saving } = useTypedForm({
    schema: z.object({ typedName }),
    initial: { typedName: '' },
    async onSave() {
      await rescue.submit({ type: 'deleteDog', dogId }).finally(onClose);
      go.toTab({ screen: 'Dogs', params: { dogId: undefined }, merge: true });
      toastDone(t('settings.deleteDog.done', { name }));
    },
  });

  return warned ? (
    <AppDialog
      title={t('settings.deleteDog.typeTitle', { name })}
      body={t('settings.deleteDog.typeBody')}
      confirm={{ label: t('common.delete'), danger: true, busy: saving, onPress: save }}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="typedName"
        keyboard="name"
        autoFocus
        label={t('settings.deleteDog.label')}
        onSubmit={save}
      />
    </AppDialog>
  ) : (
    <AppDialog
      title={t('settings.deleteDog.title', { name })}
      body={t('settings.deleteDog.body')}
      confirm={{
        label: t('settings.deleteDog.continue'),
        danger: true,
        onPress: () => setWarned(true),
      }}
      onClose={onClose}
    />
  );
}
