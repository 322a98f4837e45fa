import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ColorsProvider } from '@/context/ColorsProvider';
import { LocaleProvider } from '@/context/LocaleProvider';
import { QueryProvider } from '@/context/QueryProvider';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <LocaleProvider>
        <ColorsProvider>
          <QueryProvider>{children}</QueryProvider>
        </ColorsProvider>
      </LocaleProvider>
    </GestureHandlerRootView>
  );
}
