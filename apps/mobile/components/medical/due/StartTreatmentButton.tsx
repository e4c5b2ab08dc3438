import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';

interface StartTreatmentButtonProps extends Pick<ActionButtonProps, 'look'> {
  dogId: string;
  dogName: string;
}

export function StartTreatmentButton({ dogId, dogName, look }: StartTreatmentButtonProps) {
  const stack = useStack();
  return (
    <ActionButton
      compact
      look={look}
      label={t('medical.action.start')}
      spokenLabel={t('medical.action.startFor', { name: dogName })}
      onPress={() => stack.navigate('StartTreatment', { dogId })}
    />
  );
}
