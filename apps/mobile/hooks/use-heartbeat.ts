import type { LocalRescue } from '@dogear/client';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshToday } from '@/stores/today';

const BEAT_MS = 10_000;

/** Syncs and checks the day: at the start, on return, on reconnecting, and steadily while visible. */
export function useHeartbeat(rescue: LocalRescue): void {
  useEffect(() => {
    function beat() {
      refreshToday();
      if (AppState.currentState !== 'background') void rescue.sync();
    }
    beat();
    const timer = setInterval(beat, BEAT_MS);
    const appState = AppState.addEventListener('change', beat);
    const network = addNetworkStateListener(({ isConnected }) =>
      isConnected ? void rescue.sync() : rescue.markOffline(),
    );
    return () => {
      clearInterval(timer);
      appState.remove();
      network.remove();
    };
  }, [rescue]);
}
