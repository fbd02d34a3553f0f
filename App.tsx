import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ContentProvider } from './features/content';
import { RepositoryProvider } from './features/records';
import { RenderErrorView } from './features/recovery';
import { SharingProvider } from './features/sharing';
import { InterfaceProviders } from './shell/InterfaceProviders';
import { loadContent } from './shell/loadContent';
import type { Services } from './shell/services';
import { Startup } from './shell/Startup';

interface Props {
  services: Services;
}

export function App({ services }: Props) {
  const [content] = useState(() => loadContent(services.readContent));

  return (
    <InterfaceProviders>
      <StatusBar style="dark" />
      <ErrorBoundary FallbackComponent={RenderErrorView} onError={() => hideSplashScreen()}>
        <ContentProvider value={content}>
          <RepositoryProvider value={services.repository}>
            <SharingProvider value={services.sharing}>
              <Startup services={services} />
            </SharingProvider>
          </RepositoryProvider>
        </ContentProvider>
      </ErrorBoundary>
    </InterfaceProviders>
  );
}
