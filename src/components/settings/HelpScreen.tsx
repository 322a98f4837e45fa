import { HELP_ASSETS } from '@content/helpAssets';
import { HELP_STEPS } from '@content/strings/help';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesProvider';
import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { HelpVideo } from './HelpVideo';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { documents, logError } = useServices();
  const { video, pdf } = HELP_ASSETS[useLocale().language];
  const { isRunning, runTask } = useExclusiveTask();
  // Each press of the play button starts the video from its beginning.
  const [playCount, setPlayCount] = useState(0);
  const [hasPdfFailed, setHasPdfFailed] = useState(false);

  async function openPdf(): Promise<void> {
    setHasPdfFailed(false);
    try {
      await documents.viewBundledPdf(pdf);
    } catch (error) {
      logError('viewHelpPdf', error);
      setHasPdfFailed(true);
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('help.title')} />}>
      <ScrollContent>
        <Button icon="play" label={t('help.play')} onPress={() => setPlayCount(playCount + 1)} />
        <Button
          variant="outlined"
          icon="document-text-outline"
          label={t('help.openPdf')}
          isBusy={isRunning}
          onPress={() => runTask(openPdf)}
        />
        {hasPdfFailed && (
          <Banner
            type="error"
            message={t('help.pdfFailed')}
            onDismiss={() => setHasPdfFailed(false)}
          />
        )}
        {playCount > 0 && <HelpVideo key={playCount} source={video} />}
        {HELP_STEPS.map((step, index) => (
          <Surface key={step} title={`${index + 1}. ${t(`help.steps.${step}.title`)}`}>
            <ThemedText>{t(`help.steps.${step}.text`)}</ThemedText>
          </Surface>
        ))}
      </ScrollContent>
    </Screen>
  );
}
