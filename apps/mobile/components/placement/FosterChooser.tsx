import type { Dog } from '@dogear/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppDialog } from '@/components/ui/AppDialog';
import { Initial } from '@/components/ui/Initial';
import { ListRow } from '@/components/ui/ListRow';
import { Rows } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useFosterSearch, usePlaceDog } from '@/hooks/use-fosters';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { spellFosteredDogs } from '@/lib/wording/placement';
import { size, space } from '@/theme/tokens';

const SHOWN_AT_ONCE = 20;

/** Places a dog, or moves it, in one tap. A foster who is not on the list can be added from here. */
export function FosterChooser({ dog, onClose }: { dog: Dog; onClose: () => void }) {
  const stack = useStack();
  const place = usePlaceDog();
  const [typed, setTyped] = useState('');
  const found = useFosterSearch(typed);
  const others = found.filter(({ id }) => id !== dog.fosterId);
  const unshown = others.length - SHOWN_AT_ONCE;
  const name = (found.length === 0 && typed.trim()) || undefined;
  const closeThen = (act: () => unknown) => () => {
    onClose();
    act();
  };

  return (
    <AppDialog flush title={t('fosters.place.title', { dog: dog.name })} onClose={onClose}>
      {(found.length > 0 || typed !== '') && (
        <View style={styles.search}>
          <SearchField hint={t('fosters.search')} value={typed} onChange={setTyped} />
        </View>
      )}
      <Rows>
        <ListRow
          icon="plus"
          tone="action"
          title={name ? t('fosters.place.addNamed', { name }) : t('fosters.new')}
          onPress={closeThen(() => stack.navigate('FosterForm', { dogId: dog.id, name }))}
        />
        {others.slice(0, SHOWN_AT_ONCE).map((foster) => (
          <ListRow
            key={foster.id}
            title={foster.name}
            detail={spellFosteredDogs(foster) || t('fosters.dogCount', { count: 0 })}
            leading={<Initial name={foster.name} diameter={size.target} />}
            trailing={null}
            onPress={closeThen(() => place(dog.id, foster))}
          />
        ))}
        {unshown > 0 && <ListRow tone="muted" title={t('dogs.chooser.more', { count: unshown })} />}
      </Rows>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
