import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { newId } from '@/lib/device/device';
import type { Routes } from '@/lib/routes/routes';
import { useIsWide } from './use-is-wide';
import { useLocalRescue } from './use-rescue';

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** Opens things where they belong: beside their list on a tablet, on a page of their own on a phone. */
export function useGo() {
  const stack = useStack();
  const wide = useIsWide();
  const rescue = useLocalRescue();
  return useMemo(() => {
    const toTab = (tab: Routes['Tabs']) => stack.navigate('Tabs', tab, { pop: true });
    const showDog = (dogId: string) =>
      wide
        ? toTab({ screen: 'Dogs', params: { dogId }, merge: true })
        : stack.navigate('Dog', { dogId });
    return {
      toTab,
      toDog(dogId: string) {
        const show = () => showDog(dogId);
        if (rescue.store.getState().files.has(dogId)) return show();
        // Reading the file is quicker than drawing a page to wait on. The page explains a failure.
        rescue.loadStoredFile(dogId).then(show, show);
      },
      toFoster: (fosterId: string) =>
        wide
          ? toTab({ screen: 'Fosters', params: { fosterId } })
          : stack.navigate('Foster', { fosterId }),
      toRun: (runId: string) =>
        wide ? toTab({ screen: 'Transport', params: { runId } }) : stack.navigate('Run', { runId }),
      toPartner: (rescueId: string) =>
        wide
          ? toTab({ screen: 'Network', params: { rescueId } })
          : stack.navigate('Partner', { rescueId }),
      toNewIntake: (sameSourceAs?: string) =>
        stack.navigate('Intake', { draftId: newId(), sameSourceAs }),
    };
  }, [rescue, stack, wide]);
}
