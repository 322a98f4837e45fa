import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { ServicesProvider } from './context/ServicesProvider';
import { routes } from './routes';
import type { Services } from './services/services';
import { FONT_ASSETS } from './theme/fonts';

/** Starts the app on `services`. `Wrapper` lets an entry point render its own UI around it. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  // Both load on other threads while the router starts. useStartup awaits them and shows failures.
  void Promise.allSettled([services.database.open(), loadAsync(FONT_ASSETS)]);
  registerRootComponent(() => (
    <ServicesProvider value={services}>
      <Wrapper>
        <ExpoRoot context={routes} />
      </Wrapper>
    </ServicesProvider>
  ));
}
