import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PdfSharing } from '@/hooks/report/usePdfSharing';

import { DismissibleBanner } from '../ui/DismissibleBanner';

export function PdfErrorBanner({ pdf }: { pdf: PdfSharing }): ReactNode {
  const { t } = useTranslation();
  const { failedAction, createPdf } = pdf;
  if (failedAction === null) return null;

  return (
    <DismissibleBanner
      type="error"
      message={t('pdf.failed')}
      action={{ label: t('common.retry'), onPress: () => createPdf(failedAction) }}
    />
  );
}
