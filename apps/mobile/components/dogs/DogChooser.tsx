import { searchDogs, type DogSummary } from '@dogear/domain';
import { partition, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { AppDialog } from '@/components/ui/AppDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Rows } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Tick } from '@/components/ui/Tick';
import { useAllDogs } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { size, space } from '@/theme/tokens';

const SHOWN_AT_ONCE = 30;

interface DogChooserProps {
  title: string;
  /** Which dogs are on offer. Drafts and closed files never are. */
  offers: (dog: DogSummary) => boolean;
  /** Which of them come first, such as a dog's littermates. */
  leads?: (dog: DogSummary) => boolean;
  /** Given, several dogs can be ticked, starting with these. Otherwise one tap chooses. */
  ticked?: string[];
  onChoose: (dogIds: string[]) => void;
  onClose: () => void;
}

export function DogChooser({
  title,
  offers,
  leads,
  ticked: initial,
  onChoose,
  onClose,
}: DogChooserProps) {
  const dogs = useAllDogs();
  const [typed, setTyped] = useState('');
  const [ticked, setTicked] = useState(initial);
  const found = searchDogs(dogs, { q: typed }).filter(offers);
  const ordered = partition(found, (dog) =>
    Boolean(initial?.includes(dog.id) || leads?.(dog)),
  ).flat();

  function choose(dogIds: string[]) {
    onClose();
    onChoose(dogIds);
  }

  function rowFor(dog: DogSummary) {
    const checked = ticked?.includes(dog.id);
    return (
      <ListRow
        key={dog.id}
        title={dog.name}
        detail={dotted(dog.breed, t(`dogs.status.${dog.status}`))}
        leading={<DogAvatar dog={dog} diameter={size.target} />}
        role={ticked ? 'checkbox' : 'button'}
        aria-checked={checked}
        trailing={ticked && <Tick checked={checked} />}
        onPress={() => (ticked ? setTicked(xor(ticked, [dog.id])) : choose([dog.id]))}
      />
    );
  }

  const unshown = found.length - SHOWN_AT_ONCE;
  return (
    <AppDialog
      flush
      title={title}
      onClose={onClose}
      confirm={
        ticked && {
          label: t('dogs.chooser.done', { count: ticked.length }),
          onPress: () => choose(ticked),
        }
      }
    >
      <View style={styles.search}>
        <SearchField hint={t('dogs.list.search')} value={typed} onChange={setTyped} />
      </View>
      <Rows>
        {ordered.slice(0, SHOWN_AT_ONCE).map(rowFor)}
        {unshown > 0 && <ListRow tone="muted" title={t('dogs.chooser.more', { count: unshown })} />}
        {found.length === 0 && (
          <ListRow tone="muted" title={t(typed ? 'dogs.list.noMatch' : 'dogs.chooser.none')} />
        )}
      </Rows>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
