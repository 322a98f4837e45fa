import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ColorsProvider } from '@/context/ColorsProvider';
import { LocaleProvider } from '@/context/LocaleProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { TextScaleProvider } from '@/context/TextScaleProvider';

import { TouchShield } from './TouchShield';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <LocaleProvider>
        <ColorsProvider>
          <TextScaleProvider>
            <QueryProvider>{children}</QueryProvider>
          </TextScaleProvider>
        </ColorsProvider>
      </LocaleProvider>
      <TouchShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
