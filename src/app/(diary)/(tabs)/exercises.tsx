export { ExercisesScreen as default } from '@/components/exercises/ExercisesScreen';
