export { ExerciseDetailScreen as default } from '@/components/exercises/ExerciseDetailScreen';
