import { heartwormAlerts, type DogSummary } from '@dogear/domain';
import { noop } from 'es-toolkit/function';
import { memo } from 'react';
import { View } from 'react-native';
import { alertLooks } from '@/components/medical/looks';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { Glyph } from '@/components/ui/Glyph';
import { RowCard } from '@/components/ui/RowCard';
import { useLocalRescue } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { dogSubtitle, shownStatus } from '@/lib/wording/dogs';
import { StatusPill } from './StatusPill';

interface DogCardProps {
  dog: DogSummary;
  selected?: boolean;
  onOpen: (dogId: string) => void;
}

export const DogCard = memo(function DogCard({ dog, selected, onOpen }: DogCardProps) {
  const today = useToday();
  const [alert] = heartwormAlerts([dog], today);
  const rescue = useLocalRescue();
  // The file is read while the finger is still down. Opening it reports any failure.
  const readAhead = () => rescue.loadStoredFile(dog.id).catch(noop);
  return (
    <RowCard
      title={dog.name}
      detail={dogSubtitle(dog, today)}
      leading={<DogAvatar dog={dog} />}
      selected={selected}
      onPress={() => onOpen(dog.id)}
      onPressIn={readAhead}
      badges={
        <>
          {alert && (
            <View role="img" aria-label={t(`dogs.alert.${alert.level}`)}>
              <Glyph
                name={alertLooks[alert.level].icon}
                tone={alertLooks[alert.level].tone}
                size={20}
              />
            </View>
          )}
          <StatusPill status={shownStatus(dog)} />
        </>
      }
    />
  );
});
