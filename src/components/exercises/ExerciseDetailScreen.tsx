import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listExerciseTexts, listScheduleTexts } from '@/lib/exercises/describeExercise';
import { EXERCISE_LOG } from '@/lib/exercises/exerciseLog';
import type { Exercise } from '@/lib/exercises/exercises';
import { joinDetails } from '@/lib/text/joinDetails';
import { spacing } from '@/theme/metrics';

import { LogDetailScreen } from '../logs/LogDetailScreen';
import { LogItemHeading } from '../logs/LogItemHeading';
import { PhotoGallery } from '../photos/PhotoGallery';
import { Columns } from '../ui/Columns';
import { Icon } from '../ui/Icon';
import { LabelledValue } from '../ui/LabelledValue';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

function ExerciseOverview({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const schedule = joinDetails(t, listScheduleTexts(t, exercise));
  const amounts = listExerciseTexts(t, exercise, ['repetitions', 'sets']);

  return (
    <>
      <LogItemHeading
        item={exercise}
        detail={exercise.taughtByText && t('exercises.taughtBy', { name: exercise.taughtByText })}
      />
      <PhotoGallery exerciseId={exercise.id} />
      {amounts.length > 0 && (
        <Columns>
          {amounts.map((amount) => (
            <Surface key={amount.label} style={styles.amount}>
              <LabelledValue {...amount} />
            </Surface>
          ))}
        </Columns>
      )}
      {schedule !== '' && (
        <Surface style={styles.amount}>
          <LabelledValue label={t('exercises.fields.schedule')} value={schedule} />
        </Surface>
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
      {exercise.instructions !== '' && (
        <Surface title={t('exercises.fields.instructions')}>
          <ThemedText>{exercise.instructions}</ThemedText>
        </Surface>
      )}
    </>
  );
}

export function ExerciseDetailScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <LogDetailScreen kind={EXERCISE_LOG} editLabel={t('exercises.editTitle')}>
      {(exercise) => <ExerciseOverview exercise={exercise} />}
    </LogDetailScreen>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, paddingVertical: spacing.md },
  precautions: { gap: spacing.xs },
  label: { flex: 1, minWidth: 0 },
});
