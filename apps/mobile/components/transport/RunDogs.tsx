import { isInCare, type DogRef } from '@dogear/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogChooser } from '@/components/dogs/DogChooser';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Initial } from '@/components/ui/Initial';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRescue } from '@/hooks/use-rescue';
import { useOwnRescueId, useRescueNamer } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import { size, space } from '@/theme/tokens';

/** Each action applies to the rescue's own dogs alone. */
interface RunDogsProps {
  dogRefs: DogRef[];
  onOpen?: (dogId: string) => void;
  onAdd?: (dogIds: string[]) => void;
  onRemove?: (dogId: string) => void;
}

export function RunDogs({ dogRefs, onOpen, onAdd, onRemove }: RunDogsProps) {
  const [choosing, setChoosing] = useState(false);
  const dogsById = useRescue((state) => state.dogsById);
  const ownId = useOwnRescueId();
  const nameOf = useRescueNamer();

  function rowFor({ rescueId, dogId, dogName: name }: DogRef) {
    const dog = dogsById.get(dogId);
    const own = rescueId === ownId;
    return (
      <View key={dogId} style={styles.line}>
        <ListRow
          style={styles.dog}
          title={name}
          detail={own ? dog?.breed : nameOf(rescueId)}
          leading={
            dog ? (
              <DogAvatar dog={dog} diameter={size.target} />
            ) : (
              <Initial name={name} diameter={size.target} />
            )
          }
          trailing={onRemove && null}
          onPress={dog && onOpen && (() => onOpen(dogId))}
        />
        {own && onRemove && (
          <GlyphButton
            look="plain"
            icon="minus-circle-outline"
            label={t('transport.dogs.remove', { name })}
            onPress={() => onRemove(dogId)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <RowGroup>
        {dogRefs.map(rowFor)}
        {onAdd ? (
          <ListRow
            icon="plus"
            tone="action"
            title={t('transport.dogs.add')}
            trailing={null}
            onPress={() => setChoosing(true)}
          />
        ) : (
          dogRefs.length === 0 && <ListRow tone="muted" title={t('transport.dogs.none')} />
        )}
      </RowGroup>
      {choosing && onAdd && (
        <DogChooser
          title={t('transport.dogs.add')}
          offers={({ id }) => !dogRefs.some(({ dogId }) => dogId === id)}
          leads={isInCare}
          ticked={[]}
          onChoose={onAdd}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  dog: { flex: 1 },
});
