import type { Documents, PdfRequest } from '@/services/documents';

import { type Outcomes, simulateOutcome } from './outcomes';

interface ShareHandlers {
  onSharePdf: (request: PdfRequest) => void;
  onShareAsset: (assetModule: number, fileName: string) => void;
}

export function createFakeDocuments(outcomes: Outcomes, handlers: ShareHandlers): Documents {
  return {
    async sharePdf(request) {
      await simulateOutcome('sharing', outcomes.sharing);
      handlers.onSharePdf(request);
    },
    async shareBundledPdf(assetModule, fileName) {
      await simulateOutcome('sharing', outcomes.sharing);
      handlers.onShareAsset(assetModule, fileName);
    },
    deleteTemporaryFiles: () => simulateOutcome('files', outcomes.files),
  };
}
