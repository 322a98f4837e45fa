export { PainEditorScreen as default } from '@/components/pain/PainEditorScreen';
