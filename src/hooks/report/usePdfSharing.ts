import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesProvider';
import { buildReportHtml } from '@/lib/pdf/buildReportHtml';
import { getPageLayout, getPdfFileName } from '@/lib/pdf/pdfFile';
import type { PainTag } from '@/lib/report/comparisons';
import type { Report } from '@/lib/report/report';
import { useSettingsStore } from '@/stores/settingsStore';
import { lightColors } from '@/theme/colors';

import { useExclusiveTask } from '../ui/useExclusiveTask';

export interface PdfSharing {
  isCreating: boolean;
  hasFailed: boolean;
  sharePdf: () => Promise<void>;
}

/** `report` is undefined while it loads, and `sharePdf` then does nothing. */
export function usePdfSharing(report: Report | undefined, comparisonTag: PainTag): PdfSharing {
  const { t } = useTranslation();
  const { language, regionCode, ...formatter } = useLocale();
  const { documents, logError } = useServices();
  const includesFeelings = useSettingsStore((settings) => settings.pdfIncludesFeelings);
  const { isRunning, runTask } = useExclusiveTask();
  const [hasFailed, setHasFailed] = useState(false);

  async function createAndShare(): Promise<void> {
    if (!report) return;
    setHasFailed(false);
    const context = { report, t, language, formatter, comparisonTag, includesFeelings };
    try {
      await documents.sharePdf({
        html: buildReportHtml({ ...context, colors: lightColors }),
        fileName: getPdfFileName(report.range),
        page: getPageLayout(regionCode),
      });
    } catch (error) {
      logError('sharePdf', error);
      setHasFailed(true);
    }
  }

  return { isCreating: isRunning, hasFailed, sharePdf: () => runTask(createAndShare) };
}
