import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { parseNumberField, SUMMARY_RANGES } from '@/lib/summary/summaryForm';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import type { FieldProps, InputState } from '../ui/form/FormField';
import { InputBox } from '../ui/InputBox';
import { Row } from '../ui/Row';
import { ScoreScale } from '../ui/scale/ScoreScale';
import { ThemedText } from '../ui/ThemedText';

const COLOR_NAMES = {
  fatigue: { selected: 'chartFatigue', resting: 'fatigueTinted' },
  anxiety: { selected: 'chartAnxiety', resting: 'anxietyTinted' },
} as const;

interface ScoreFieldProps extends FieldProps<string> {
  name: keyof typeof COLOR_NAMES;
  inputState: InputState;
}

/** A score that is tapped or typed. Only Clear removes it, so that a double tap cannot. */
export function ScoreField({ name, value, onChange, inputState }: ScoreFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const label = t(`summary.fields.${name}`);
  const typedScore = parseNumberField(name, value);
  const score = typedScore !== null && typedScore <= SUMMARY_RANGES[name].max ? typedScore : null;
  const { selected, resting } = COLOR_NAMES[name];

  return (
    <>
      <Row layout="spread">
        <ThemedText variant="bodyStrong">{label}</ThemedText>
        <Row style={styles.controls}>
          {/* It keeps its room while hidden, so that choosing a score does not move the scale. */}
          <Button
            variant="text"
            label={t('common.clear')}
            aria-label={t('summary.clearScore', { label })}
            aria-hidden={value === ''}
            disabled={value === ''}
            onPress={() => onChange('')}
            style={value === '' && styles.hidden}
          />
          <InputBox
            {...inputState}
            aria-label={label}
            inputMode="numeric"
            value={value}
            onChangeText={onChange}
            style={[styles.input, { width: 40 + 24 * fontScale }]}
          />
        </Row>
      </Row>
      <ScoreScale
        testID={`${name}-scale`}
        label={label}
        minLabel={t('summary.scaleMin')}
        maxLabel={t('summary.scaleMax')}
        getColors={(option) =>
          option === score
            ? { background: colors[selected], text: colors.surface }
            : { background: colors[resting], text: colors.text }
        }
        value={score}
        onChange={(option) => onChange(String(option))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexWrap: 'wrap', maxWidth: '100%', justifyContent: 'flex-end' },
  hidden: { opacity: 0 },
  input: { minHeight: 48, padding: spacing.xs, textAlign: 'center' },
});
