import { isInCare, type DogSummary, type FosterHome } from '@dogear/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogChooser } from '@/components/dogs/DogChooser';
import { StatusPill } from '@/components/dogs/StatusPill';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { RemoveFosterDialog } from '@/components/placement/RemoveFosterDialog';
import { ActionButton } from '@/components/ui/ActionButton';
import { FewRows } from '@/components/ui/FewRows';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { usePlaceDog } from '@/hooks/use-fosters';
import { useGo } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { size, space } from '@/theme/tokens';

export function FosterDogs({ home }: { home: FosterHome<DogSummary> }) {
  const go = useGo();
  const place = usePlaceDog();
  const [choosing, setChoosing] = useState(false);
  const [leaving, setLeaving] = useState<DogSummary | null>(null);
  return (
    <Section title={t('fosters.currentDogs')}>
      <RowGroup>
        {home.dogs.length === 0 && <ListRow tone="muted" title={t('fosters.noDogs')} />}
      </RowGroup>
      <FewRows items={home.dogs}>
        {(dog) => (
          <View key={dog.id} style={styles.row}>
            <ListRow
              title={dog.name}
              leading={<DogAvatar dog={dog} diameter={size.target} />}
              trailing={null}
              style={styles.dog}
              onPress={() => go.toDog(dog.id)}
            >
              <StatusPill status={dog.status} />
            </ListRow>
            <ActionButton
              compact
              look="plain"
              label={t('common.remove')}
              spokenLabel={t('fosters.remove.spoken', { dog: dog.name })}
              onPress={() => setLeaving(dog)}
            />
          </View>
        )}
      </FewRows>
      <ActionButton
        look="filled"
        label={t('fosters.place.dog')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <DogChooser
          title={t('fosters.place.dogTitle', { name: home.name })}
          offers={(dog) => isInCare(dog) && dog.fosterId !== home.id}
          leads={(dog) => !dog.fosterId}
          onChoose={([dogId]) => dogId && place(dogId, home)}
          onClose={() => setChoosing(false)}
        />
      )}
      {leaving && (
        <RemoveFosterDialog dog={leaving} fosterName={home.name} onClose={() => setLeaving(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: space.xs,
  },
  dog: { flexGrow: 1, flexBasis: 190, paddingRight: 0 },
});
