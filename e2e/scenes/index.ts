import { createDriver } from '../../dev/automation/createDriver';
import { launchApp, navigateTo, setOutcomes } from '../../dev/automation/launchApp';
import { emulatePhone } from '../support/variants';
import { DIARY_SCENES } from './diaryScenes';
import { EDITOR_SCENES } from './editorScenes';
import { EXERCISE_SCENES } from './exerciseScenes';
import { MEDICINE_SCENES } from './medicineScenes';
import { PRO_SCENES } from './proScenes';
import { QUESTION_SCENES } from './questionScenes';
import { REPORT_SCENES } from './reportScenes';
import { SHELL_SCENES } from './shellScenes';

/**
 * Every screen in each of its states. A scene has the options of `launchApp`, and optionally
 * `faults` to switch on after launch, an `href` to open, and an `act` function to run there.
 */
export const SCENES = {
  ...SHELL_SCENES,
  ...DIARY_SCENES,
  ...EDITOR_SCENES,
  ...EXERCISE_SCENES,
  ...MEDICINE_SCENES,
  ...QUESTION_SCENES,
  ...REPORT_SCENES,
  ...PRO_SCENES,
};

/** Longer than the spinner's delay and the dialog's fade. */
const SETTLE_MS = 400;

/** Runs in the page. Resolves once the document has not changed for `settleMs`. */
function waitUntilSettled(settleMs) {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, settleMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, settleMs);
    }).observe(document.body, { childList: true, subtree: true });
  });
}

/** Runs in the page. Only a fake that hangs keeps a spinner on the screen. */
function isLoaded() {
  const isHanging = Object.values(anbai.outcomes).includes('hang');
  return isHanging || !document.querySelector('[role=progressbar]');
}

export async function openScene(page, { faults, href, act, ...launchOptions }, variant) {
  await emulatePhone(page, variant);
  await launchApp(page, { ...launchOptions, language: variant.language, theme: variant.theme });
  if (faults) await setOutcomes(page, faults);
  if (href) await navigateTo(page, href);
  await act?.(createDriver(page, variant.language));
  // A background render changes nothing until it ends, and a background task waits for that.
  await page.evaluate(() => scheduler.postTask(() => undefined, { priority: 'background' }));
  await page.evaluate(waitUntilSettled, SETTLE_MS);
  await page.waitForFunction(isLoaded);
  await page.evaluate(() => document.fonts.ready);
}
