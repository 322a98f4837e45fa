import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/lib/questions/questions';

import { Button } from '../ui/Button';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

export function OpenQuestionsCard({ questions }: { questions: Question[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Surface
      isTinted
      title={t('report.questionsTitle')}
      subtitle={questions.length === 0 ? t('report.noQuestions') : undefined}
    >
      {questions.map(({ id, text }, index) => (
        <ThemedText key={id}>{`${index + 1}. ${text}`}</ThemedText>
      ))}
      <Button
        variant="outlined"
        label={t('report.openQuestions')}
        onPress={() => router.navigate('/questions')}
      />
    </Surface>
  );
}
