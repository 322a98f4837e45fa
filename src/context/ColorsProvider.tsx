import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/stores/settingsStore';
import { type Colors, darkColors, lightColors } from '@/theme/colors';

import { useServices } from './ServicesProvider';

const ColorsContext = createContext(lightColors);

export function ColorsProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colors = isDark ? darkColors : lightColors;

  useEffect(() => services.setNativeTheme(preference), [services, preference]);
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.background).catch((error: unknown) =>
      services.logError('setBackgroundColor', error),
    );
  }, [services, colors]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
