import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { FosterList } from '@/components/fosters/FosterList';
import { FosterPage } from '@/components/fosters/FosterPage';
import { Signpost } from '@/components/ui/Signpost';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { useHasFosters } from '@/hooks/use-fosters';
import { t } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes/routes';

export function FostersScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Fosters'>) {
  const fosterId = route.params?.fosterId;
  const closeFoster = () => navigation.setParams({ fosterId: undefined });
  const hasFosters = useHasFosters();
  return (
    <SplitPanes
      list={<FosterList openFosterId={fosterId} />}
      detail={fosterId && <FosterPage key={fosterId} fosterId={fosterId} onDeleted={closeFoster} />}
      onCloseDetail={closeFoster}
      unchosen={
        hasFosters && (
          <Signpost icon="home-heart" title={t('fosters.choose')} body={t('fosters.chooseBody')} />
        )
      }
    />
  );
}
