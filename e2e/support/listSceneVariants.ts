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

function pairScenesWithVariants(names, variants) {
  return variants.flatMap((variant) =>
    names.map((name) => ({ variant, name, scene: SCENES[name] })),
  );
}

/** Returns every scene in each of `variants`, and the main scenes at the largest text size. */
export function listSceneVariants(variants) {
  return [
    ...pairScenesWithVariants(Object.keys(SCENES), variants),
    ...pairScenesWithVariants(MAIN_SCENES, LARGEST_VARIANTS),
  ];
}
