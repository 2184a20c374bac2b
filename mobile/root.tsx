import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Toasts } from '@/components/ui/toast';
import { DoubleTapShield } from '@/components/ui/touchable';
import { fonts } from '@/constants/theme';
import { RootNavigator } from '@/navigation/root-navigator';
import { CrashScreen } from '@/screens/shared/crash-screen';
import { createRuntime, RuntimeContext, type AppProps } from '@/store/runtime';

const FONT_FILES = {
  [fonts.regular]: IBMPlexSans_400Regular,
  [fonts.medium]: IBMPlexSans_500Medium,
  [fonts.semibold]: IBMPlexSans_600SemiBold,
  [fonts.bold]: IBMPlexSans_700Bold,
};

void preventAutoHideAsync();

function App(props: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(props));
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { showBoundary } = useErrorBoundary();
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    runtime.restore().then(() => setRestored(true), showBoundary);
    return runtime.follow();
  }, [runtime, showBoundary]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="dark" />
            <RootNavigator />
            <Toasts />
            <DoubleTapShield />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

/** The whole app. An entry point hands it the server's address and the device's adapters. */
export function Root(props: AppProps): ReactNode {
  const onError = (error: unknown): void => {
    hideSplash();
    props.device.crashReporter.report(error instanceof Error ? error : new Error(String(error)));
  };
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={onError}>
      <App {...props} />
    </ErrorBoundary>
  );
}
