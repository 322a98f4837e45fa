import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { useWrite } from '@/hooks/database/useWrite';
import { useIsLargeText, useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { useRepeatGuard } from '@/hooks/ui/useRepeatGuard';
import { createOpenQuestion, deleteQuestion, saveQuestion } from '@/lib/questions/questions';
import { type QuestionTemplate, setFavouriteText } from '@/lib/questions/templates';
import { showToast } from '@/stores/toastStore';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface TemplateListItemProps {
  template: QuestionTemplate;
  /** Whether an open question already has this text. */
  hasOpenQuestion: boolean;
  /** Called before the star is changed. */
  onToggleFavourite: () => void;
}

export function TemplateListItem({
  template,
  hasOpenQuestion,
  onToggleFavourite,
}: TemplateListItemProps): ReactNode {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const isLargeText = useIsLargeText();
  const isVeryLargeText = useIsVeryLargeText();
  const runWrite = useWrite();
  const runThrottled = useRepeatGuard();
  const { id, text, source, favourite } = template;
  const isEditable = source === 'user';
  // An editable row has a second button, and so runs out of width sooner.
  const isStacked = isEditable ? isLargeText : isVeryLargeText;

  function toggleFavourite(): void {
    // The second half of a double tap must not take the star back.
    guardLastTouch();
    onToggleFavourite();
    void runWrite((transaction) => setFavouriteText(transaction, text, !favourite, createId));
  }

  function addQuestion(): void {
    if (hasOpenQuestion) return showToast({ message: t('templates.alreadyAdded') });
    const question = createOpenQuestion(createId(), text, clock.getNow());
    void runWrite((transaction) => saveQuestion(transaction, question), {
      message: t('templates.added'),
      undo: (transaction) => deleteQuestion(transaction, question.id),
    });
  }

  return (
    <View style={[styles.row, isStacked && styles.stacked]}>
      <ListRow
        icon={hasOpenQuestion ? 'checkmark-circle' : 'add-circle-outline'}
        title={text}
        subtitle={hasOpenQuestion ? t('templates.onList') : undefined}
        accessibilityHint={t('templates.addHint')}
        trailing={null}
        onPress={() => runThrottled(addQuestion)}
        style={isStacked ? styles.fullWidth : styles.question}
      />
      {isEditable && (
        <IconButton
          icon="create-outline"
          color="textMuted"
          label={t('common.labelled', { label: t('common.edit'), value: text })}
          onPress={() => router.navigate({ pathname: '/questions/template', params: { id } })}
        />
      )}
      <IconButton
        accessibilityRole="checkbox"
        aria-checked={favourite}
        icon={favourite ? 'star' : 'star-outline'}
        color={favourite ? 'primary' : 'textMuted'}
        label={t('templates.favouriteLabel', { text })}
        onPress={toggleFavourite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  question: { flex: 1 },
  fullWidth: { width: '100%' },
});
