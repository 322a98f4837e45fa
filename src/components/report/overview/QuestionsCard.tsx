import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Question } from '@/lib/questions/questions';
import { spacing } from '@/theme/metrics';

import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import { Touchable } from '../../ui/Touchable';

/** More would push the falls far down the screen. */
const QUESTION_LIMIT = 3;

export function QuestionsCard({ questions }: { questions: Question[] }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = questions.length - QUESTION_LIMIT;

  return (
    <Touchable onPress={() => router.navigate('/questions')}>
      <Surface isTinted style={styles.surface}>
        <Row>
          <ThemedText variant="heading" style={styles.title}>
            {t('report.questionsTitle')}
          </ThemedText>
          <Icon name="chevron-forward" color="textMuted" size={20} />
        </Row>
        {questions.slice(0, QUESTION_LIMIT).map(({ id, text }, index) => (
          <ThemedText key={id} numberOfLines={3}>{`${index + 1}. ${text}`}</ThemedText>
        ))}
        {(questions.length === 0 || hiddenCount > 0) && (
          <ThemedText variant="secondary" color="textMuted">
            {hiddenCount > 0 ? t('pdf.more', { count: hiddenCount }) : t('report.noQuestions')}
          </ThemedText>
        )}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.xs, paddingVertical: spacing.md },
  title: { flex: 1, minWidth: 0 },
});
