import { blankContact, relationOf, stateNames, type Connection } from '@dogear/domain';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { ContactButtons } from '@/components/contact/ContactButtons';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { GonePage } from '@/components/ui/GonePage';
import { ListPage } from '@/components/ui/ListPage';
import { PageBar } from '@/components/ui/PageBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Signpost, Spinner } from '@/components/ui/Signpost';
import { useLiveRead } from '@/hooks/use-live-read';
import { useIsAdmin } from '@/hooks/use-rescue';
import { useConnection } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import { callServer } from '@/stores/call-server';
import { space } from '@/theme/tokens';
import { EndConnectionButton } from './EndConnectionButton';
import { PartnerDogCard } from './PartnerDogCard';
import { ReadFailure } from './ReadFailure';

// A tablet can stand open on this page long after a dog stops being shared.
const RECHECK_MS = 30_000;

function SharedDogs({ connection }: { connection: Connection }) {
  const { id: rescueId, name, state, contactEmail = '' } = connection.rescue;
  const isAdmin = useIsAdmin();
  const dogs = useQuery({
    ...useLiveRead('partnerDogs', rescueId),
    queryFn: () => callServer('listPartnerDogs', { rescueId }),
    refetchInterval: RECHECK_MS,
  });
  const whyEmpty = {
    pending: <Spinner />,
    error: <ReadFailure query={dogs} />,
    success: (
      <Signpost
        icon="dog"
        title={t('network.partner.noDogs')}
        body={t('network.partner.noDogsBody')}
      />
    ),
  };
  return (
    <ListPage
      bar={<PageBar />}
      title={name}
      data={dogs.isSuccess ? dogs.data : []}
      renderItem={({ item }) => <PartnerDogCard dog={item} />}
      empty={whyEmpty[dogs.status]}
      ListFooterComponent={
        <View style={styles.foot}>
          {isAdmin && <EndConnectionButton connection={connection} />}
        </View>
      }
    >
      <RowGroup>
        <FactRow label={t('account.rescue.state')} value={stateNames[state] ?? state} />
        <View>
          <FactRow label={t('account.rescue.contactEmail')} value={contactEmail} />
          <ContactButtons contact={{ ...blankContact, name, email: contactEmail }} />
        </View>
      </RowGroup>
      <AppText kind="groupLabel" tone="muted" heading={2} style={styles.label}>
        {t('network.partner.dogs')}
      </AppText>
    </ListPage>
  );
}

export function PartnerPage({ rescueId }: { rescueId: string }) {
  const connection = useConnection(rescueId);
  if (connection && relationOf(connection) === 'partner')
    return <SharedDogs connection={connection} />;
  return (
    <GonePage
      tab="Network"
      icon="link-off"
      title={t('network.partner.gone')}
      body={t('network.partner.goneBody')}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.md, paddingHorizontal: space.xs },
  foot: { paddingTop: space.xl },
});
