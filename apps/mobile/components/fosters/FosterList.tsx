import type { FosterHome } from '@dogear/domain';
import { useCallback, useState } from 'react';
import { Absent } from '@/components/ui/Absent';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListPage } from '@/components/ui/ListPage';
import { ListTotal } from '@/components/ui/ListTotal';
import { SearchField } from '@/components/ui/SearchField';
import { Signpost } from '@/components/ui/Signpost';
import { useFosterSearch, useHasFosters } from '@/hooks/use-fosters';
import { useGo, useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { FosterCard } from './FosterCard';

export function FosterList({ openFosterId }: { openFosterId: string | undefined }) {
  const stack = useStack();
  const go = useGo();
  const [typed, setTyped] = useState('');
  const homes = useFosterSearch(typed);
  const hasFosters = useHasFosters();
  const add = () => stack.navigate('FosterForm');
  const renderHome = useCallback(
    ({ item }: { item: FosterHome }) => (
      <FosterCard home={item} selected={item.id === openFosterId} onOpen={go.toFoster} />
    ),
    [go, openFosterId],
  );

  const empty = hasFosters ? (
    <Signpost icon="magnify" title={t('fosters.noMatch')} body={t('fosters.noMatchBody')} />
  ) : (
    <Absent
      icon="home-heart"
      title={t('fosters.none')}
      body={t('fosters.noneBody')}
      action={{ look: 'filled', label: t('fosters.addFirst'), onPress: add }}
    />
  );
  return (
    <ListPage
      title={t('common.tabs.Fosters')}
      actions={
        <GlyphButton
          look={hasFosters ? 'filled' : 'card'}
          icon="plus"
          label={t('fosters.new')}
          onPress={add}
        />
      }
      data={homes}
      renderItem={renderHome}
      empty={empty}
    >
      {hasFosters && <SearchField hint={t('fosters.search')} value={typed} onChange={setTyped} />}
      {homes.length > 0 && <ListTotal text={t('fosters.total', { count: homes.length })} />}
    </ListPage>
  );
}
