/** Dimensions in points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRequest {
  /** A complete document with a `<head>` and no `@page` margin: the service applies `page`. */
  html: string;
  fileName: string;
  page: PageLayout;
}

export interface Documents {
  /**
   * Resolves when the share sheet closes, whether or not the user cancelled. Rejects when printing
   * fails or times out. The share sheet has no timeout.
   */
  sharePdf(request: PdfRequest): Promise<void>;
  /** Like `sharePdf`, but shows the system's print preview. Closing it is not an error. */
  previewPdf(request: PdfRequest): Promise<void>;
  /** Shows an imported PDF asset in the system's print preview. Closing it is not an error. */
  viewBundledPdf(assetModule: number): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}
