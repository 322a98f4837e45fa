import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ColorsProvider } from '@/context/ColorsProvider';
import { LocaleProvider } from '@/context/LocaleProvider';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <LocaleProvider>
        <ColorsProvider>{children}</ColorsProvider>
      </LocaleProvider>
    </GestureHandlerRootView>
  );
}
