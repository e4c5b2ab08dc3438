import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { PartnerPage } from '@/components/network/PartnerPage';
import { RescueDirectory } from '@/components/network/RescueDirectory';
import { Signpost } from '@/components/ui/Signpost';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { useRelatedRescues } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes/routes';

export function NetworkScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Network'>) {
  const rescueId = route.params?.rescueId;
  const hasPartners = useRelatedRescues('partner').length > 0;
  return (
    <SplitPanes
      list={<RescueDirectory openRescueId={rescueId} />}
      detail={rescueId && <PartnerPage key={rescueId} rescueId={rescueId} />}
      onCloseDetail={() => navigation.setParams({ rescueId: undefined })}
      unchosen={
        hasPartners && (
          <Signpost
            icon="account-group-outline"
            title={t('network.choose')}
            body={t('network.chooseBody')}
          />
        )
      }
    />
  );
}
