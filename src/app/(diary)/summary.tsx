export { SummaryEditorScreen as default } from '@/components/summary/SummaryEditorScreen';
