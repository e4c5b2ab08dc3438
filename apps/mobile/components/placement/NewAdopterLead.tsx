import { currentAdopter, personalDetails, type Contact, type DogFile } from '@dogear/domain';
import { useFormContext } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useFoster } from '@/hooks/use-fosters';
import { t } from '@/lib/i18n';

function consequenceOf(file: DogFile): string | undefined {
  const rival = currentAdopter(file);
  if (file.dog.closed || rival?.outcome === 'adopted') {
    return t('placement.form.tooLate', { dog: file.dog.name });
  }
  return rival && t('placement.form.replaces', { name: rival.name });
}

/** Above a new adopter's fields: what saving will do to anyone else, and the foster's shortcut. */
export function NewAdopterLead({ file }: { file: DogFile }) {
  const { setValue } = useFormContext<Contact>();
  const foster = useFoster(file.dog.fosterId);
  const consequence = consequenceOf(file);

  function fillFrom(contact: Contact) {
    for (const field of personalDetails) {
      setValue(field, contact[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      {consequence && <Callout text={consequence} />}
      {foster && (
        <ActionButton
          icon="home-heart"
          label={t('placement.form.fosterAdopts')}
          onPress={() => fillFrom(foster)}
        />
      )}
    </>
  );
}
