import { SCENES } from '../scenes';
import { LARGEST_VARIANTS } from './variants';

const MAIN_SCENES = [
  'onboarding-medical',
  'today-filled',
  'today-time-sheet',
  'pain-filled',
  'pain-discard-dialog',
  'summary-filled',
  'exercises-filled',
  'exercise-detail',
  'questions-open',
  'report-free',
  'settings-free',
  'paywall-ready',
];

/** Returns every scene in each of `variants`, and the main scenes at the largest text size. */
export function listSceneVariants(variants) {
  const combine = (variantList, scenes) =>
    variantList.flatMap((variant) => scenes.map(([name, scene]) => ({ variant, name, scene })));
  const mainScenes = MAIN_SCENES.map((name) => [name, new Map(SCENES).get(name)]);
  return [...combine(variants, SCENES), ...combine(LARGEST_VARIANTS, mainScenes)];
}
