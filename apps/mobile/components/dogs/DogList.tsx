import { dogFilters, type DogFilter, type DogSummary } from '@dogear/domain';
import { useCallback, useState } from 'react';
import { DraftList } from '@/components/intake/DraftList';
import { Chips } from '@/components/ui/Chips';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListPage } from '@/components/ui/ListPage';
import { ListTotal } from '@/components/ui/ListTotal';
import { SearchField } from '@/components/ui/SearchField';
import { Signpost } from '@/components/ui/Signpost';
import { useDogSearch } from '@/hooks/use-dog-search';
import { useGo } from '@/hooks/use-go';
import { useHasDogs } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { DogCard } from './DogCard';
import { NoDogs } from './NoDogs';

interface DogListProps {
  status: DogFilter | undefined;
  onFilter: (status: DogFilter | undefined) => void;
  openDogId: string | undefined;
}

const filters = [
  { value: 'all' as const, label: t('dogs.list.all') },
  ...dogFilters.map((value) => ({ value, label: t(`dogs.status.${value}`) })),
];

export function DogList({ status, onFilter, openDogId }: DogListProps) {
  const go = useGo();
  const [typed, setTyped] = useState('');
  const dogs = useDogSearch(status, typed);
  const hasDogs = useHasDogs();
  const narrowed = Boolean(status || typed);
  const renderDog = useCallback(
    ({ item }: { item: DogSummary }) => (
      <DogCard dog={item} selected={item.id === openDogId} onOpen={go.toDog} />
    ),
    [go, openDogId],
  );

  function showAll() {
    setTyped('');
    onFilter(undefined);
  }

  const noMatch = (
    <Signpost
      icon="magnify"
      title={t('dogs.list.noMatch')}
      body={t('dogs.list.noMatchBody')}
      action={narrowed ? { label: t('dogs.list.showAll'), onPress: showAll } : undefined}
    />
  );
  return (
    <ListPage
      title={t('common.tabs.Dogs')}
      actions={
        <GlyphButton
          look={hasDogs ? 'filled' : 'card'}
          icon="plus"
          label={t('dogs.newIntake')}
          onPress={go.toNewIntake}
        />
      }
      data={dogs}
      renderItem={renderDog}
      empty={hasDogs ? noMatch : <NoDogs />}
    >
      {(hasDogs || dogs.length > 0 || narrowed) && (
        <>
          <SearchField hint={t('dogs.list.search')} value={typed} onChange={setTyped} />
          <Chips
            label={t('dogs.list.filter')}
            choices={filters}
            value={status ?? 'all'}
            onChange={(chosen) => onFilter(chosen === 'all' ? undefined : chosen)}
          />
        </>
      )}
      {!narrowed && <DraftList />}
      {dogs.length > 0 && <ListTotal text={t('dogs.list.total', { count: dogs.length })} />}
    </ListPage>
  );
}
