import type { Documents, PdfRequest } from '@/services/documents';

import { type Outcomes, simulateOutcome } from './outcomes';

interface DocumentHandlers {
  onSharePdf: (request: PdfRequest) => void;
  onViewAsset: (assetModule: number) => void;
}

export function createFakeDocuments(outcomes: Outcomes, handlers: DocumentHandlers): Documents {
  return {
    async sharePdf(request) {
      await simulateOutcome('sharing', outcomes.sharing);
      handlers.onSharePdf(request);
    },
    async viewBundledPdf(assetModule) {
      await simulateOutcome('sharing', outcomes.sharing);
      handlers.onViewAsset(assetModule);
    },
    deleteTemporaryFiles: () => simulateOutcome('files', outcomes.files),
  };
}
