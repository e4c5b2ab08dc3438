import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/app/CrashGuard';
import { Themed } from '@/components/app/Themed';
import { ToastHost } from '@/components/app/ToastHost';
import { connectToServer, type Connect } from '@/lib/api/connect';
import { queryClient } from '@/lib/api/query-client';
import { keepAppOnDevice } from '@/lib/device/offline-start';
import { SessionGate } from '@/navigation/SessionGate';
import { useSession } from '@/stores/session';
import { resumeSession } from '@/stores/session-actions';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ connect = connectToServer }: { connect?: Connect }) {
  const [fontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
  const started = useSession((session) => session.started);
  // The system's font is better than no app.
  const ready = started && (fontsLoaded || fontError !== null);

  useEffect(() => {
    useSession.setState({ connect });
    void resumeSession();
  }, [connect]);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    keepAppOnDevice();
  }, [ready]);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <CrashGuard>{ready && <SessionGate />}</CrashGuard>
          <ToastHost />
        </Themed>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
