export { QuestionEditorScreen as default } from '@/components/questions/QuestionEditorScreen';
