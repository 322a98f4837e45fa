export { PdfOptionsScreen as default } from '@/components/report/PdfOptionsScreen';
