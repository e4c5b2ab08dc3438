import {
  adopterFields,
  blankContact,
  contactFields,
  givenFields,
  typedDay,
  type Adopter,
  type DogFile,
} from '@dogear/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { ContactFields } from '@/components/contact/ContactFields';
import { DogLine } from '@/components/dogs/DogLine';
import { FormDate } from '@/components/ui/FormFields';
import { FormPage } from '@/components/ui/FormPage';
import { useStack } from '@/hooks/use-go';
import { useLocalRescue, useRefusedCommand } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { useTypedForm } from '@/hooks/use-typed-form';
import { onlyChanged } from '@/lib/changes/only-changed';
import { newId } from '@/lib/device/device';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dogFacts } from '@/lib/wording/dogs';
import { KnownApplicant } from './KnownApplicant';
import { NewAdopterLead } from './NewAdopterLead';

interface AdopterFormProps {
  file: DogFile;
  /** The one being corrected. Without one, the form adds an applicant. */
  adopter: Adopter | undefined;
  entryId: string | undefined;
}

export function AdopterForm({ file, adopter, entryId }: AdopterFormProps) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const today = useToday();
  const dogId = file.dog.id;
  // Changes count from what the form opened with, so a teammate's edit meanwhile is not sent back.
  const [opened] = useState(adopter);
  const refused = useRefusedCommand(entryId);
  const [adopterId] = useState(
    () => adopter?.id ?? ((refused?.type === 'addAdopter' && refused.body.id) || newId()),
  );
  const mended = (refused?.type === 'addAdopter' || refused?.type === 'updateAdopter') && refused;
  const start = {
    ...blankContact,
    applicationDate: today,
    ...(opened && givenFields(opened, adopterFields)),
    ...(mended && givenFields(mended.body, adopterFields)),
  };

  const form = useTypedForm({
    schema: z.object({ ...contactFields, applicationDate: typedDay(today) }),
    initial: { ...start, applicationDate: spellDay(start.applicationDate) },
    async onSave(values) {
      await rescue.submit(
        opened
          ? { type: 'updateAdopter', dogId, adopterId, body: onlyChanged(opened, values) }
          : { type: 'addAdopter', dogId, body: { id: adopterId, ...values } },
        entryId,
      );
      stack.goBack();
      toastDone(t('common.saved'));
    },
  });

  // A new applicant is on file while the form slides away, and must not meet themselves there.
  const onFile = file.adopters.some(({ id }) => id === adopterId);
  return (
    <FormProvider {...form}>
      <FormPage form={form} title={t(opened ? 'placement.form.edit' : 'placement.form.new')}>
        <DogLine dog={file.dog} detail={dogFacts(file.dog, today)} />
        {!onFile && <NewAdopterLead file={file} />}
        <ContactFields isNew={!opened} recognition={!onFile && <KnownApplicant />}>
          <FormDate
            control={form.control}
            name="applicationDate"
            label={t('placement.form.applicationDate')}
          />
        </ContactFields>
      </FormPage>
    </FormProvider>
  );
}
