import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { ServicesProvider } from './context/ServicesProvider';
import { routes } from './routes';
import type { Services } from './services/services';

/** Starts the app on `services`. `Wrapper` lets an entry point render its own UI around it. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  // It opens on another thread while the router starts. useStartup awaits it and shows a failure.
  void Promise.allSettled([services.database.open()]);
  registerRootComponent(() => (
    <ServicesProvider value={services}>
      <Wrapper>
        <ExpoRoot context={routes} />
      </Wrapper>
    </ServicesProvider>
  ));
}
