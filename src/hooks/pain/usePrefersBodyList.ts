import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/context/ServicesProvider';

const VERY_LARGE_FONT_SCALE = 1.75;

/** Returns true with a screen reader or very large text, when the map is of little use. */
export function usePrefersBodyList(): boolean {
  const { screenReader } = useServices();
  const { fontScale } = useWindowDimensions();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      void screenReader.isEnabled().then(setIsScreenReaderEnabled);
    }, [screenReader]),
  );

  return isScreenReaderEnabled || fontScale >= VERY_LARGE_FONT_SCALE;
}
