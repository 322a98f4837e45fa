import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useServices } from '@/context/ServicesProvider';
import { PINNED_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';

interface StoredPhotoProps {
  path: string;
  /** `contain` is for the viewer, and keeps the full resolution for zooming. */
  fit?: 'cover' | 'contain';
  /** True when the placeholder has room to say that the photo is unavailable. */
  isLarge?: boolean;
  onLoad?: ImageProps['onLoad'];
  style: StyleProp<ViewStyle>;
}

/** Shows a placeholder when the file is missing or unreadable. */
export function StoredPhoto({
  path,
  fit = 'cover',
  isLarge = fit === 'contain',
  onLoad,
  style,
}: StoredPhotoProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { photoStorage } = useServices();
  const [failedPath, setFailedPath] = useState<string>();

  if (failedPath === path) {
    return (
      <View
        accessible
        accessibilityRole="image"
        aria-label={t('photos.unavailable')}
        style={[styles.placeholder, { backgroundColor: colors.bodyFill }, style]}
      >
        <Icon name="image-outline" color="textMuted" size={32} />
        {isLarge && (
          <ThemedText
            variant="secondary"
            align="center"
            maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          >
            {t('photos.unavailable')}
          </ThemedText>
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        testID="stored-photo"
        source={{ uri: photoStorage.getUri(path) }}
        contentFit={fit}
        allowDownscaling={fit === 'cover'}
        // A disk cache would keep a copy of the photo after it has been deleted.
        cachePolicy="memory"
        onLoad={onLoad}
        onError={() => setFailedPath(path)}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { flex: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
