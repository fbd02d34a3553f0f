import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';

import { ConfirmButton } from '../components/ConfirmButton';
import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { useShowToast } from '../components/Toast';
import { ResetProvider, StorageErrorView, useStorageRead } from '../features/recovery';
import { RECOVERY_TEXT } from '../lib/text/recovery';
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
  const showToast = useShowToast();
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

  function discardSessions() {
    repository
      .discardSessions()
      .then(reload, () => showToast(RECOVERY_TEXT.storageErrors.delete.title));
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
          <StorageErrorView error={readState.error} onRetry={reload}>
            {readState.error.kind === 'damaged' && (
              <ConfirmButton
                label={RECOVERY_TEXT.discardSessions}
                variant="secondary"
                confirmation={RECOVERY_TEXT.discardSessionsConfirmation}
                onConfirm={discardSessions}
              />
            )}
          </StorageErrorView>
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
