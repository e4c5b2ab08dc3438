import type { Adopter } from '@dogear/domain';
import { ActionButton } from '@/components/ui/ActionButton';
import { t } from '@/lib/i18n';
import type { Intent } from './PlacementDialog';

interface AdoptButtonProps {
  adopter: Adopter;
  onAsk: (intent: Intent) => void;
}

export const AdoptButton = ({ adopter, onAsk }: AdoptButtonProps) => (
  <ActionButton
    compact
    look="plain"
    label={t('placement.adopt.action')}
    spokenLabel={t('placement.adopt.actionBy', { name: adopter.name })}
    onPress={() => onAsk({ to: 'adopt', adopter })}
  />
);
