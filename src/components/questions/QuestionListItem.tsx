import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import type { Question } from '@/lib/questions/questions';
import { getLocalDate } from '@/lib/time/timestamp';

import { CheckCircle } from '../ui/CheckCircle';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';

interface QuestionListItemProps {
  question: Question;
  onToggle: (question: Question) => void;
}

export function QuestionListItem({ question, onToggle }: QuestionListItemProps): ReactNode {
  const { t } = useTranslation();
  const { getDateLabel } = useDateLabels();
  const isVeryLargeText = useIsVeryLargeText();
  const { id, text, askedAt, answerNote } = question;
  const askedOn =
    askedAt && t('questions.askedOn', { date: getDateLabel(getLocalDate(askedAt), 'short') });

  return (
    <Surface isList>
      <Row style={isVeryLargeText && styles.stacked}>
        <CheckCircle
          label={t('questions.checkLabel', { text })}
          isChecked={askedAt !== null}
          onPress={() => onToggle(question)}
        />
        <ListRow
          title={text}
          subtitle={[askedOn, answerNote].filter(Boolean).join('\n')}
          onPress={() => router.navigate({ pathname: '/questions/edit', params: { id } })}
          style={isVeryLargeText ? styles.stackedDetails : styles.details}
        />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  stackedDetails: { paddingTop: 0 },
  details: { flex: 1 },
});
