/** Dimensions in points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRequest {
  /** A complete document with a `<head>` and no `@page` rule: the service applies `page`. */
  html: string;
  fileName: string;
  page: PageLayout;
}

/** The share methods resolve when the share sheet closes, whether or not the user cancelled. */
export interface Documents {
  sharePdf(request: PdfRequest): Promise<void>;
  /** `assetModule` is the value of an imported PDF asset. */
  shareBundledPdf(assetModule: number, fileName: string): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}
