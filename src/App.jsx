import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import DialogHost from '@/components/common/DialogHost';
import DisplayProvider from '@/components/common/DisplayProvider';
import ErrorBoundary from '@/components/common/ErrorBoundary';
import FailureScreen from '@/components/common/FailureScreen';
import { iconFontSources } from '@/components/common/Icon';
import SaveFailureBanner from '@/components/common/SaveFailureBanner';
import { library } from '@/content/library';
import { AppContext, useLaunchStore, useSaveStatusStore } from '@/hooks/useAppContext';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import RootNavigator from '@/navigation/RootNavigator';
import { createStores } from '@/stores/createStores';
import { fontSources } from '@/theme/typography';

SplashScreen.preventAutoHideAsync();

function LoadedApp() {
  const isSaveFailing = useSaveStatusStore((state) => state.isFailing);
  useAppLifecycle();

  return (
    <>
      {/* Its own provider, so that screens drop their bottom inset while the banner covers it. */}
      <SafeAreaProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </SafeAreaProvider>
      {isSaveFailing && <SaveFailureBanner />}
      <DialogHost />
    </>
  );
}

function AppLoader() {
  const { status, failure, loadState } = useLaunchStore((state) => state);
  // If the fonts fail to load, the system font stands in for them.
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...iconFontSources });
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    loadState();
  }, [loadState]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (failure) return <FailureScreen {...failure} actionLabel="Try again" onAction={loadState} />;
  return <LoadedApp />;
}

/** @param {object} props.services Created by the entry point. docs/architecture.md lists them. */
export default function App({ services }) {
  const [context] = useState(() => ({ services, ...createStores(services, library) }));

  return (
    <AppContext value={context}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DisplayProvider>
          <StatusBar style="dark" />
          <AppLoader />
        </DisplayProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}
