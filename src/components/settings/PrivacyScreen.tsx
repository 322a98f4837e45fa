import { PRIVACY_SECTIONS } from '@content/strings/privacy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollContent>
        <Surface isTinted>
          <ThemedText variant="bodyStrong">{t('privacy.summary')}</ThemedText>
          <ThemedText variant="secondary" color="textMuted">
            {t('privacy.updated')}
          </ThemedText>
        </Surface>
        {PRIVACY_SECTIONS.map((section) => (
          <Surface key={section} title={t(`privacy.sections.${section}.title`)}>
            {t(`privacy.sections.${section}.text`)
              .split('\n\n')
              .map((paragraph) => (
                <ThemedText key={paragraph}>{paragraph}</ThemedText>
              ))}
          </Surface>
        ))}
      </ScrollContent>
    </Screen>
  );
}
