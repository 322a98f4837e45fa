import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { listExerciseTexts } from '@/lib/exercises/describeExercise';
import type { Exercise } from '@/lib/exercises/exercises';
import { spacing } from '@/theme/metrics';

import { PhotoGallery } from '../photos/PhotoGallery';
import { Columns } from '../ui/Columns';
import { Icon } from '../ui/Icon';
import { LabelledValue } from '../ui/LabelledValue';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

interface ExerciseOverviewProps {
  exercise: Exercise;
  photoPaths: string[];
}

export function ExerciseOverview({ exercise, photoPaths }: ExerciseOverviewProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const amounts = listExerciseTexts(t, exercise, ['repetitions', 'sets']);
  const subtitle = [
    exercise.archived && t('exercises.archived'),
    exercise.taughtByText && t('exercises.taughtBy', { name: exercise.taughtByText }),
  ]
    .filter(Boolean)
    .join(t('common.detailSeparator'));

  return (
    <>
      <View>
        <ThemedText accessibilityRole="header" variant={isLargeText ? 'heading' : 'headline'}>
          {exercise.name}
        </ThemedText>
        {subtitle !== '' && <ThemedText color="textMuted">{subtitle}</ThemedText>}
      </View>
      <PhotoGallery exerciseId={exercise.id} paths={photoPaths} />
      {amounts.length > 0 && (
        <Columns>
          {amounts.map((amount) => (
            <Surface key={amount.label} style={styles.amount}>
              <LabelledValue {...amount} />
            </Surface>
          ))}
        </Columns>
      )}
      {exercise.precautions !== null && (
        <Surface isTinted style={styles.precautions}>
          <Row style={styles.precautions}>
            <Icon name="alert-circle-outline" color="primary" size={20} />
            <ThemedText variant="bodyStrong" color="primary" style={styles.label}>
              {t('exercises.precautionsNoted')}
            </ThemedText>
          </Row>
          <ThemedText>{exercise.precautions}</ThemedText>
        </Surface>
      )}
      <Surface title={t('exercises.fields.instructions')}>
        <ThemedText>{exercise.instructions}</ThemedText>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, paddingVertical: spacing.md },
  precautions: { gap: spacing.xs },
  label: { flex: 1 },
});
