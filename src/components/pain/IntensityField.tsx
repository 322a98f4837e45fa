import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useHasTwoRowScale } from '@/hooks/ui/useHasTwoRowScale';
import { stepInteger } from '@/lib/forms/integer';
import { INTENSITY_RANGE } from '@/lib/pain/painForm';
import { GRID_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import type { FieldProps } from '../ui/form/FormField';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { ScoreScale } from '../ui/scale/ScoreScale';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

/** The readout is large already, and any larger would push the scale off a small screen. */
const READOUT_MAX_FONT_SCALE = 1.25;

export const IntensityField = memo(function IntensityField({
  value,
  onChange,
}: FieldProps<number | null>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasTwoRows = useHasTwoRowScale();
  const label = t('pain.intensityLabel');

  /** Corrects a tap on the narrow segments of one row. Two rows have large buttons instead. */
  function renderStepButton(step: 1 | -1): ReactNode {
    if (hasTwoRows) return null;
    return (
      <IconButton
        isOutlined
        icon={step > 0 ? 'add' : 'remove'}
        label={t(step > 0 ? 'common.increase' : 'common.decrease', { label })}
        onPress={() => onChange(stepInteger(value, step, INTENSITY_RANGE))}
        style={styles.stepButton}
      />
    );
  }

  return (
    <Surface title={t('pain.intensityTitle')} style={styles.surface}>
      <Row style={styles.readoutRow}>
        {renderStepButton(-1)}
        <View aria-hidden style={styles.readout}>
          <ThemedText
            variant="display"
            color={value === null ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={READOUT_MAX_FONT_SCALE}
          >
            {value ?? '–'}
          </ThemedText>
          <ThemedText
            variant={hasTwoRows ? 'secondary' : 'lead'}
            color="textMuted"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {t('units.outOfTen')}
          </ThemedText>
        </View>
        {renderStepButton(1)}
      </Row>
      <ScoreScale
        testID="intensity-scale"
        label={label}
        minLabel={t('pain.scaleMin')}
        maxLabel={t('pain.scaleMax')}
        getColors={(score) => ({
          background: colors.intensity[score],
          text: colors.onIntensity[score],
        })}
        value={value}
        onChange={onChange}
      />
    </Surface>
  );
});

const styles = StyleSheet.create({
  surface: { gap: spacing.xs },
  readoutRow: { justifyContent: 'center', gap: spacing.xs, marginVertical: spacing.xs },
  stepButton: { width: 56, height: 56 },
  readout: {
    minWidth: 128,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
