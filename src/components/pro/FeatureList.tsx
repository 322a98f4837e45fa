import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { ProFeature } from '@/lib/pro/features';
import { spacing } from '@/theme/metrics';

import { DividedList } from '../ui/DividedList';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

const ICONS: Record<ProFeature, IconName> = {
  report: 'stats-chart-outline',
  search: 'search-outline',
  photos: 'images-outline',
  questions: 'chatbubbles-outline',
  providers: 'business-outline',
};

export function FeatureList({ features }: { features: ProFeature[] }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Surface isList>
      <DividedList>
        {features.map((feature) => (
          <Row key={feature} accessible style={styles.row}>
            {!isLargeText && <IconBadge icon={ICONS[feature]} />}
            <View style={styles.text}>
              <ThemedText variant="bodyStrong">{t(`pro.features.${feature}`)}</ThemedText>
              <ThemedText variant="secondary" color="textMuted">
                {t(`pro.featureDetails.${feature}`)}
              </ThemedText>
            </View>
          </Row>
        ))}
      </DividedList>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + 2 },
  text: { flex: 1 },
});
