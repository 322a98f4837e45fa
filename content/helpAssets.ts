import englishVideo from '../assets/help/guide-en.mp4';
import japaneseVideo from '../assets/help/guide-ja.mp4';
import englishPdf from '../assets/help/manual-en.pdf';
import japanesePdf from '../assets/help/manual-ja.pdf';

// Android derives a resource name from the path without its extension, so the base names differ.
export const HELP_ASSETS = {
  en: { video: englishVideo, pdf: englishPdf },
  ja: { video: japaneseVideo, pdf: japanesePdf },
};
