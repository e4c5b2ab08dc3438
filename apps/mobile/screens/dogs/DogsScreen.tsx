import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { DogList } from '@/components/dogs/DogList';
import { DogPage } from '@/components/dogs/DogPage';
import { Signpost } from '@/components/ui/Signpost';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { useHasDogs } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes/routes';

export function DogsScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Dogs'>) {
  const { status, dogId, visit } = route.params ?? {};
  const hasDogs = useHasDogs();
  return (
    <SplitPanes
      list={
        <DogList
          key={visit}
          status={status}
          openDogId={dogId}
          onFilter={(chosen) => navigation.setParams({ status: chosen })}
        />
      }
      detail={dogId && <DogPage dogId={dogId} />}
      onCloseDetail={() => navigation.setParams({ dogId: undefined })}
      unchosen={
        hasDogs && (
          <Signpost icon="dog" title={t('dogs.list.choose')} body={t('dogs.list.chooseBody')} />
        )
      }
    />
  );
}
