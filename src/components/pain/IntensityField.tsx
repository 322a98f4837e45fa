import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { stepInteger } from '@/lib/forms/integer';
import { INTENSITY_RANGE } from '@/lib/pain/painForm';
import { spacing } from '@/theme/metrics';

import type { FieldProps } from '../ui/form/FormField';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { IntensityScale } from './IntensityScale';

export const IntensityField = memo(function IntensityField({
  value,
  onChange,
}: FieldProps<number | null>): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const label = t('pain.intensityLabel');

  return (
    <Surface title={t('pain.intensityTitle')} style={styles.surface}>
      <Row style={styles.readoutRow}>
        <IconButton
          isOutlined
          icon="remove"
          label={t('common.decrease', { label })}
          onPress={() => onChange(stepInteger(value, -1, INTENSITY_RANGE))}
          style={styles.stepButton}
        />
        <View aria-hidden style={styles.readout}>
          <ThemedText
            variant={isLargeText ? 'headline' : 'display'}
            color={value === null ? 'textMuted' : 'text'}
          >
            {value ?? '–'}
          </ThemedText>
          <ThemedText variant={isLargeText ? 'caption' : 'lead'} color="textMuted">
            {t('units.outOfTen')}
          </ThemedText>
        </View>
        <IconButton
          isOutlined
          icon="add"
          label={t('common.increase', { label })}
          onPress={() => onChange(stepInteger(value, 1, INTENSITY_RANGE))}
          style={styles.stepButton}
        />
      </Row>
      <IntensityScale value={value} onChange={onChange} />
      <View style={styles.anchors}>
        <ThemedText variant="caption" color="textMuted">
          {t('pain.scaleMin')}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted" align="right" style={styles.maxAnchor}>
          {t('pain.scaleMax')}
        </ThemedText>
      </View>
    </Surface>
  );
});

const styles = StyleSheet.create({
  surface: { gap: spacing.xs },
  readoutRow: { justifyContent: 'center', gap: spacing.xs, marginVertical: spacing.xs },
  stepButton: { width: 56, height: 56 },
  readout: {
    flexBasis: 128,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  anchors: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  maxAnchor: { flexGrow: 1, flexBasis: 140 },
});
