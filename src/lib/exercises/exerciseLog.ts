import type { LogKind } from '../logs/logKind';
import {
  buildCompletion,
  deleteCompletion,
  type ExerciseCompletion,
  getCompletion,
  listCompletions,
  listExerciseCompletions,
  saveCompletions,
} from './completions';
import { listExerciseAmounts } from './describeExercise';
import { type Exercise, getExercise, listExercises, saveExercise } from './exercises';

export const EXERCISE_LOG: LogKind<Exercise, ExerciseCompletion> = {
  name: 'completion',
  getItem: getExercise,
  listItems: listExercises,
  saveItem: saveExercise,
  getEntry: getCompletion,
  listEntries: listCompletions,
  listItemEntries: listExerciseCompletions,
  saveEntries: saveCompletions,
  deleteEntry: deleteCompletion,
  buildEntry: buildCompletion,
  getItemId: (completion) => completion.exerciseId,
  getTime: (completion) => completion.completedAt,
  changeTime: (completion, completedAt) => ({ ...completion, completedAt }),
  listAmounts: listExerciseAmounts,
};
