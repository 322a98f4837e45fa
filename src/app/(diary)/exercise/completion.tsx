export { CompletionEditorScreen as default } from '@/components/exercises/CompletionEditorScreen';
