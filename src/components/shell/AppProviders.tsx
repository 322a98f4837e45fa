import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ColorsProvider } from '@/context/ColorsProvider';
import { LocaleProvider } from '@/context/LocaleProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { TextScaleProvider } from '@/context/TextScaleProvider';

import { TouchShield } from './TouchShield';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      {/* Preloading would open the keyboard, unseen, during every launch. */}
      <KeyboardProvider preload={false}>
        <LocaleProvider>
          <ColorsProvider>
            <TextScaleProvider>
              <QueryProvider>{children}</QueryProvider>
            </TextScaleProvider>
          </ColorsProvider>
        </LocaleProvider>
      </KeyboardProvider>
      <TouchShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
