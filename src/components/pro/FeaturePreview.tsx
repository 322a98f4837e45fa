import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import type { ProFeature } from '@/lib/pro/features';
import { radius, spacing } from '@/theme/metrics';

import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

const PICTURE_HEIGHT = 80;
/** Thirty days of pain scores. 0 stands for a day without an entry. */
const EXAMPLE_SCORES = [
  4, 6, 5, 8, 6, 0, 3, 4, 5, 6, 7, 5, 3, 0, 5, 4, 6, 8, 4, 4, 6, 3, 4, 0, 7, 5, 3, 4, 6, 5,
];
const HIGHEST_SCORE = Math.max(...EXAMPLE_SCORES);
const PHOTO_ICONS: IconName[] = ['man-outline', 'body-outline', 'walk-outline', 'camera-outline'];
const LINE_ICONS = {
  search: { first: 'search-outline', second: 'document-text-outline' },
  questions: { first: 'star', second: 'add-circle-outline' },
  providers: { first: 'business-outline', second: 'person-outline' },
} as const;

function ChartPicture(): ReactNode {
  const colors = useColors();

  return (
    <View style={styles.chart}>
      {EXAMPLE_SCORES.map((score, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: (PICTURE_HEIGHT * score) / HIGHEST_SCORE,
              backgroundColor: colors.intensity[score],
            },
          ]}
        />
      ))}
    </View>
  );
}

function PhotosPicture(): ReactNode {
  const colors = useColors();

  return (
    <View style={styles.photos}>
      {PHOTO_ICONS.map((icon) => (
        <View key={icon} style={[styles.photo, { backgroundColor: colors.surface }]}>
          <Icon name={icon} color={icon === 'camera-outline' ? 'primary' : 'secondary'} size={36} />
        </View>
      ))}
    </View>
  );
}

function LinesPicture({ feature }: { feature: keyof typeof LINE_ICONS }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.lines}>
      {(['first', 'second'] as const).map((line) => (
        <Row key={line} style={[styles.line, { backgroundColor: colors.surface }]}>
          <Icon name={LINE_ICONS[feature][line]} color="primary" size={20} />
          <ThemedText
            variant={line === 'first' ? 'secondaryStrong' : 'secondary'}
            style={styles.text}
          >
            {t(`pro.examples.${feature}.${line}`)}
          </ThemedText>
        </Row>
      ))}
    </View>
  );
}

function FeaturePicture({ feature }: { feature: ProFeature }): ReactNode {
  if (feature === 'report') return <ChartPicture />;
  if (feature === 'photos') return <PhotosPicture />;
  return <LinesPicture feature={feature} />;
}

/** A picture of `feature` with invented content, marked as an example. */
export function FeaturePreview({ feature }: { feature: ProFeature }): ReactNode {
  const { t } = useTranslation();
  const title = t(`pro.features.${feature}`);

  return (
    <Surface
      isTinted
      accessible
      accessibilityRole="image"
      aria-label={t('common.labelled', { label: t('pro.example'), value: title })}
      style={styles.card}
    >
      <FeaturePicture feature={feature} />
      <Row layout="spread">
        <ThemedText variant="bodyStrong" style={styles.text}>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('pro.example')}
        </ThemedText>
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: PICTURE_HEIGHT },
  bar: { flex: 1, borderRadius: radius.marker },
  photos: { flexDirection: 'row', gap: spacing.sm, height: PICTURE_HEIGHT },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
  lines: { gap: spacing.sm },
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.input },
  text: { flexShrink: 1, minWidth: 0 },
});
