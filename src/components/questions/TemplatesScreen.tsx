import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { listOpenQuestions } from '@/lib/questions/questions';
import { groupTemplates, listStoredTemplates } from '@/lib/questions/templates';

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
  const result = useDatabaseQuery(['templates', language], async (reader) => ({
    sections: groupTemplates(await listStoredTemplates(reader), language),
    openTexts: new Set((await listOpenQuestions(reader)).map(({ text }) => text)),
  }));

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
        {result.data?.sections.map(({ name, templates }) => (
          <Surface key={name} isList title={t(`templates.sections.${name}`)}>
            <DividedList>
              {templates.map((template) => (
                <TemplateListItem
                  key={template.id}
                  template={template}

                  hasOpenQuestion={result.data.openTexts.has(template.text)}
                />
              ))}
            </DividedList>
          </Surface>
        ))}
      </ScrollContent>
    </Screen>
  );
}
