import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';

import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ResetProvider, StorageErrorView, useStorageRead } from '../features/recovery';
import { RootNavigator } from './RootNavigator';
import type { Services } from './services';
import { StoreProviders } from './StoreProviders';
import { useBundledFonts } from './useBundledFonts';

interface Props {
  services: Services;
}

/** Loads the fonts and the unfinished session in parallel, then mounts the navigator. */
export function Startup({ services }: Props) {
  const { repository, sharing } = services;
  const areFontsReady = useBundledFonts();
  const readSession = useCallback(() => repository.getInProgress(), [repository]);
  const [readState, reload] = useStorageRead(readSession);

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  async function resetLocalData() {
    await repository.clearAll();
    reload();
    sharing.deleteTemporaryFile();
  }

  if (!areFontsReady) return null;
  return (
    <ResetProvider value={resetLocalData}>
      {readState.status === 'loading' && (
        <Screen>
          <LoadingView />
        </Screen>
      )}
      {readState.status === 'failed' && (
        <Screen>
          <StorageErrorView error={readState.error} onRetry={reload} />
        </Screen>
      )}
      {readState.status === 'loaded' && (
        <StoreProviders services={services} storedSession={readState.value}>
          <RootNavigator />
        </StoreProviders>
      )}
    </ResetProvider>
  );
}
