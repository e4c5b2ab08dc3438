import type { Edit } from '@dogear/client';
import { blankContact, contactFields, givenFields, isInCare, type Foster } from '@dogear/domain';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { ContactFields } from '@/components/contact/ContactFields';
import { FormPage } from '@/components/ui/FormPage';
import { useStack } from '@/hooks/use-go';
import { useLocalRescue, useRefusedCommand, useRescue } from '@/hooks/use-rescue';
import { useTypedForm } from '@/hooks/use-typed-form';
import { onlyChanged } from '@/lib/changes/only-changed';
import { newId } from '@/lib/device/device';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { Routes } from '@/lib/routes/routes';

type FosterFormProps = NonNullable<Routes['FosterForm']> & {
  /** The foster being edited. Without one, the form adds a foster. */
  opened: Foster | undefined;
};

const schema = z.object(contactFields);

export function FosterForm({ opened, entryId, name = '', ...ids }: FosterFormProps) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const listed = useRescue(({ dogsById }) => dogsById.get(ids.dogId ?? ''));
  // If a teammate adopts the dog out meanwhile, the foster is still worth saving.
  const dog = listed && isInCare(listed) ? listed : undefined;
  const refused = useRefusedCommand(entryId);
  const mended = (refused?.type === 'createFoster' || refused?.type === 'updateFoster') && refused;

  const form = useTypedForm({
    schema,
    initial: {
      ...blankContact,
      name,
      ...(opened && givenFields(opened, contactFields)),
      ...(mended && givenFields(mended.body, contactFields)),
    },
    async onSave(values) {
      const fosterId = ids.fosterId ?? newId();
      const edits: Edit[] = [
        opened
          ? { type: 'updateFoster', fosterId, body: onlyChanged(opened, values) }
          : { type: 'createFoster', fosterId, body: values },
      ];
      if (dog) edits.push({ type: 'placeDog', dogId: dog.id, fosterId, body: {} });
      await rescue.submit(edits, entryId);
      stack.goBack();
      toastDone(
        dog ? t('fosters.place.done', { dog: dog.name, name: values.name }) : t('common.saved'),
      );
    },
  });

  return (
    <FormProvider {...form}>
      <FormPage
        form={form}
        title={t(opened ? 'fosters.edit' : 'fosters.new')}
        saveLabel={dog && t('fosters.place.save', { dog: dog.name })}
      >
        <ContactFields isNew={!opened} />
      </FormPage>
    </FormProvider>
  );
}
