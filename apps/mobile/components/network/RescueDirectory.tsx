import { stateNames, type ListedRescue } from '@dogear/domain';
import { differenceBy } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Dropdown } from '@/components/ui/Dropdown';
import { Group } from '@/components/ui/Group';
import { ListPage } from '@/components/ui/ListPage';
import { SearchField } from '@/components/ui/SearchField';
import { Signpost, Spinner } from '@/components/ui/Signpost';
import { useDirectory } from '@/hooks/use-directory';
import { useIsAdmin } from '@/hooks/use-rescue';
import { useRelatedRescues } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';
import { ReadFailure } from './ReadFailure';
import { RescueCard } from './RescueCard';
import { RescueGroup } from './RescueGroup';

const states = [
  { value: '', label: t('network.allStates') },
  ...Object.entries(stateNames).map(([value, label]) => ({ value, label })),
];

export function RescueDirectory({ openRescueId }: { openRescueId: string | undefined }) {
  const [typed, setTyped] = useState('');
  const [state, setState] = useState('');
  const isAdmin = useIsAdmin();
  const directory = useDirectory(typed, state);
  const asking = useRelatedRescues('theyAsked');
  const partners = useRelatedRescues('partner');

  const narrowed = Boolean(typed || state);
  const listedAbove = narrowed ? [] : [...asking, ...partners];
  const found = directory.isSuccess
    ? differenceBy(directory.data, listedAbove, ({ id }) => id)
    : [];
  const cardFor = (rescue: ListedRescue) => (
    <RescueCard key={rescue.id} rescue={rescue} selected={rescue.id === openRescueId} />
  );

  function whyEmpty() {
    if (directory.isError) return <ReadFailure query={directory} />;
    if (directory.isFetching) return <Spinner />;
    if (directory.hasNextPage) return <></>;
    const wording = narrowed ? 'noMatch' : 'nobody';
    return (
      <Signpost icon="magnify" title={t(`network.${wording}`)} body={t(`network.${wording}Body`)} />
    );
  }

  return (
    <ListPage
      title={t('common.tabs.Network')}
      data={found}
      renderItem={({ item }) => cardFor(item)}
      empty={whyEmpty()}
      ListFooterComponent={
        directory.isSuccess && directory.hasNextPage ? (
          <ActionButton
            style={styles.more}
            label={t('network.more')}
            busy={directory.isFetchingNextPage}
            onPress={directory.fetchNextPage}
          />
        ) : null
      }
    >
      <SearchField hint={t('network.search')} value={typed} onChange={setTyped} />
      {!isAdmin && <Callout text={t('network.adminsOnly')} />}
      {!typed && <RescueGroup label={t('network.requests')}>{asking.map(cardFor)}</RescueGroup>}
      {!typed && <RescueGroup label={t('network.partners')}>{partners.map(cardFor)}</RescueGroup>}
      <Group label={t('network.directory')}>
        <Dropdown
          label={t('account.rescue.state')}
          choices={states}
          value={state}
          onChange={setState}
        />
      </Group>
    </ListPage>
  );
}

const styles = StyleSheet.create({ more: { marginTop: space.md } });
