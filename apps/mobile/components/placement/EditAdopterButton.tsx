import type { Adopter } from '@dogear/domain';
import { ActionButton } from '@/components/ui/ActionButton';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';

export function EditAdopterButton({ adopter: { id, dogId, name } }: { adopter: Adopter }) {
  const stack = useStack();
  return (
    <ActionButton
      compact
      look="plain"
      label={t('common.edit')}
      spokenLabel={t('placement.editPerson', { name })}
      onPress={() => stack.navigate('AdopterForm', { dogId, adopterId: id })}
    />
  );
}
