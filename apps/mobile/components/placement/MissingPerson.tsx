import { missingPerson } from '@dogear/domain';
import { ActionButton } from '@/components/ui/ActionButton';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import type { PlacementPartProps } from './PlacementDialog';
import { StatusCard } from './StatusCard';

/** Offers the form for as long as a status lacks the adopter or foster that it implies. */
export function MissingPerson({ file: { dog }, onAsk }: PlacementPartProps) {
  const stack = useStack();
  const missing = missingPerson(dog);
  if (!missing) return null;

  const offers = {
    adopter: {
      label: t('placement.addAdopter'),
      onPress: () => stack.navigate('AdopterForm', { dogId: dog.id }),
    },
    foster: { label: t('fosters.choose'), onPress: () => onAsk({ to: 'chooseFoster' }) },
  };
  return (
    <StatusCard icon="account-question-outline" title={t(`placement.missing.${missing}`)}>
      <ActionButton compact {...offers[missing]} />
    </StatusCard>
  );
}
