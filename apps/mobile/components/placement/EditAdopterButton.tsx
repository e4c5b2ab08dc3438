import type { Adopter } from '@dogear/domain';
import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';

type EditAdopterButtonProps = Pick<ActionButtonProps, 'look'> & { adopter: Adopter };

export function EditAdopterButton({ adopter: { id, dogId, name }, look }: EditAdopterButtonProps) {
  const stack = useStack();
  return (
    <ActionButton
      compact
      look={look}
      label={t('common.edit')}
      spokenLabel={t('placement.editPerson', { name })}
      onPress={() => stack.navigate('AdopterForm', { dogId, adopterId: id })}
    />
  );
}
