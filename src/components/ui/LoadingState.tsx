import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';

/** Most reads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: 200, justifyContent: 'center' } });
