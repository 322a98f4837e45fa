export { ExerciseEditorScreen as default } from '@/components/exercises/ExerciseEditorScreen';
