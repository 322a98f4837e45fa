import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getQuestionKey } from '@/lib/questions/questionKey';
import { listOpenQuestions } from '@/lib/questions/questions';
import {
  groupTemplates,
  listStoredTemplates,
  type QuestionTemplate,
} from '@/lib/questions/templates';

import { Button } from '../ui/Button';
import { DividedList } from '../ui/DividedList';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { TemplateListItem } from './TemplateListItem';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const result = useDatabaseQuery({
    key: ['templates'],
    read: async (reader) => ({
      stored: await listStoredTemplates(reader),
      openKeys: (await listOpenQuestions(reader)).map(({ text }) => getQuestionKey(text)),
    }),
  });
  // A row stays in its section until the next visit, so that nothing moves under the finger.
  const [pinnedStates, setPinnedStates] = useState<Record<string, boolean>>({});
  const sections = result.data ? groupTemplates(result.data.stored, language, pinnedStates) : [];

  function pinTemplate({ id, favourite }: QuestionTemplate): void {
    setPinnedStates((states) => ({ [id]: favourite, ...states }));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('templates.title')} />}
      footer={
        <Button
          variant="outlined"
          icon="add"
          label={t('templates.create')}
          onPress={() => router.navigate('/questions/template')}
        />
      }
    >
      <ScrollContent>
        <ThemedText variant="secondary" color="textMuted">
          {t('templates.hint')}
        </ThemedText>
        <QueryFallback result={result} />
        {sections.map(({ name, templates }) => (
          <Surface key={name} isList title={t(`templates.sections.${name}`)}>
            <DividedList>
              {templates.map((template) => (
                <TemplateListItem
                  key={template.id}
                  template={template}
                  hasOpenQuestion={Boolean(
                    result.data?.openKeys.includes(getQuestionKey(template.text)),
                  )}
                  onToggleFavourite={() => pinTemplate(template)}
                />
              ))}
            </DividedList>
          </Surface>
        ))}
      </ScrollContent>
    </Screen>
  );
}
