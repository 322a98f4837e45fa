import { createI18n } from '@/i18n/createI18n';
import { buildReportHtml } from '@/lib/pdf/buildReportHtml';
import { loadReport } from '@/lib/report/report';
import { createFormatter } from '@/lib/time/createFormatter';
import { lightColors } from '@/theme/colors';

import { TODAY } from './records';

const TRANSLATORS = { en: createI18n('en').t, ja: createI18n('ja').t };

/** Returns the PDF's HTML for the records on `device`. */
export async function buildHtml(
  device,
  { language = 'en', dayCount = 14, includesFeelings = true } = {},
) {
  const t = TRANSLATORS[language];
  return buildReportHtml({
    report: await loadReport(device.services.database, TODAY, dayCount, device.services.logError),
    t,
    language,
    formatter: createFormatter(t, language, language === 'ja'),
    colors: lightColors,
    includesFeelings,
  });
}
