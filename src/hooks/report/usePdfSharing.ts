import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesProvider';
import { buildReportHtml } from '@/lib/pdf/buildReportHtml';
import { getPageLayout, getPdfFileName } from '@/lib/pdf/pdfFile';
import { loadReport } from '@/lib/report/report';
import { useToday } from '@/stores/dateStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { lightColors } from '@/theme/colors';

import { useExclusiveTask } from '../ui/useExclusiveTask';

type PdfAction = 'sharePdf' | 'previewPdf';

export interface PdfSharing {
  runningAction: PdfAction | null;
  /** The last action, if it failed. */
  failedAction: PdfAction | null;
  /** Does nothing while an action is running. */
  createPdf: (action: PdfAction) => Promise<void>;
}

/** `chosenTag` is the code of the context or factor that the days are compared by. */
export function usePdfSharing(dayCount: number, chosenTag: string | undefined): PdfSharing {
  const { t } = useTranslation();
  const { language, regionCode, ...formatter } = useLocale();
  const { database, documents, logError } = useServices();
  const today = useToday();
  const includesFeelings = useSettingsStore((settings) => settings.pdfIncludesFeelings);
  const { isRunning, runTask } = useExclusiveTask();
  const [lastAction, setLastAction] = useState<PdfAction | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function runAction(action: PdfAction): Promise<void> {
    setLastAction(action);
    setHasFailed(false);
    try {
      // The screen's report can still be reloading after a save.
      const report = await loadReport(database, today, dayCount, logError);
      const input = { report, t, language, formatter, chosenTag, includesFeelings };
      await documents[action]({
        html: buildReportHtml({ ...input, colors: lightColors }),
        fileName: getPdfFileName(report.range),
        page: getPageLayout(regionCode),
      });
    } catch (error) {
      logError(action, error);
      setHasFailed(true);
    }
  }

  return {
    runningAction: isRunning ? lastAction : null,
    failedAction: hasFailed ? lastAction : null,
    createPdf: (action) => runTask(() => runAction(action)),
  };
}
