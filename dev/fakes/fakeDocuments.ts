import type { Documents, PdfRequest } from '@/services/documents';

import { type Outcomes, simulateOutcome } from './outcomes';

interface DocumentHandlers {
  /** Also receives a previewed PDF. */
  onSharePdf: (request: PdfRequest) => void;
  onViewAsset: (assetModule: number) => void;
}

export function createFakeDocuments(outcomes: Outcomes, handlers: DocumentHandlers): Documents {
  async function presentPdf(request: PdfRequest): Promise<void> {
    await simulateOutcome('sharing', outcomes.sharing);
    handlers.onSharePdf(request);
  }

  return {
    sharePdf: presentPdf,
    previewPdf: presentPdf,
    async viewBundledPdf(assetModule) {
      await simulateOutcome('sharing', outcomes.sharing);
      handlers.onViewAsset(assetModule);
    },
    deleteTemporaryFiles: () => simulateOutcome('files', outcomes.files),
  };
}
