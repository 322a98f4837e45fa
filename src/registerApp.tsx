import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { ServicesProvider } from './context/ServicesProvider';
import type { Services } from './services/services';

const routes = require.context('./app');

/** Starts the app on `services`. `Wrapper` lets an entry point render its own UI around it. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesProvider value={services}>
      <Wrapper>
        <ExpoRoot context={routes} />
      </Wrapper>
    </ServicesProvider>
  ));
}
