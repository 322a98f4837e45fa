import type { Language } from '@content/strings';
import type { HELP_STEPS } from '@content/strings/help';

import type { Driver } from '../../automation/createDriver';
import type { Recorder } from './createRecorder';

type StepScript = (recorder: Recorder, driver: Driver, language: Language) => Promise<void>;

const SAMPLE_QUESTION = { en: 'Can I ride my bicycle?', ja: '自転車に乗ってもよいですか。' };
const RIGHT_KNEE = { x: 0.39, y: 0.7 };
/** Longer than any toast in the guide. */
const TOAST_TIMEOUT_MS = 15_000;

function getScorePosition(score: number): { x: number; y: number } {
  return { x: (score + 0.5) / 11, y: 0.5 };
}

/** What the video shows for each step. Each script captures exactly one illustration. */
export const WALKTHROUGH: Record<(typeof HELP_STEPS)[number], StepScript> = {
  async score({ tapControl, captureIllustration }, { findControl, t }) {
    await tapControl(findControl(t('today.addPain')));
    await tapControl(findControl(t('pain.intensityLabel'), 'slider'), getScorePosition(6));
    await captureIllustration();
    await tapControl(findControl(t('pain.saveWithScore', { score: 6 })));
  },

  async details({ tapControl, scrollTo, captureIllustration }, { findControl, page, t }) {
    await page.clock.fastForward(TOAST_TIMEOUT_MS);
    await tapControl(findControl(t('pain.scoreLabel', { score: 6 })));
    await scrollTo(page.getByTestId('body-map'), 16);
    await tapControl(page.getByTestId('body-map'), RIGHT_KNEE);
    await captureIllustration();
    await scrollTo(findControl(t('pain.sensationsTitle'), 'heading'), 24);
    await tapControl(findControl(t('sensations.aching'), 'checkbox'));
    await tapControl(findControl(t('contexts.stairs'), 'checkbox'));
    await tapControl(findControl(t('pain.saveWithScore', { score: 6 })));
  },

  async summary({ tapControl, scrollTo, captureIllustration }, { findControl, page, t }) {
    await page.clock.fastForward(TOAST_TIMEOUT_MS);
    await tapControl(findControl(t('summary.title')), { x: 0.3, y: 0.2 });
    await scrollTo(findControl(t('summary.feelingsTitle'), 'heading'), 24);
    await tapControl(findControl(t('summary.fields.fatigue'), 'slider'), getScorePosition(4));
    await tapControl(findControl(t('summary.fields.anxiety'), 'slider'), getScorePosition(2));
    await captureIllustration();
    await tapControl(findControl(t('common.save')));
  },

  async exercises(
    { tapControl, scrollTo, holdFrame, captureIllustration },
    { findControl, page, t },
  ) {
    await scrollTo(findControl(t('exercises.title'), 'heading'), 60);
    await tapControl(findControl(t('completions.add')));
    await holdFrame(1);
    await page.clock.fastForward(TOAST_TIMEOUT_MS);
    await holdFrame(0.5);
    await captureIllustration();
  },

  async medicines(
    { tapControl, scrollTo, holdFrame, captureIllustration },
    { findControl, page, t },
  ) {
    await scrollTo(findControl(t('medicines.title'), 'heading'), 60);
    await tapControl(findControl(t('doses.add')));
    await captureIllustration();
    await holdFrame(1);
    await page.clock.fastForward(TOAST_TIMEOUT_MS);
  },

  async questions({ tapControl, typeInto, captureIllustration }, { findControl, t }, language) {
    await tapControl(findControl(t('questions.title')), { x: 0.3, y: 0.5 });
    await tapControl(findControl(t('questions.add')));
    await typeInto(findControl(t('questions.text'), 'textbox'), SAMPLE_QUESTION[language]);
    await tapControl(findControl(t('common.save')));
    await captureIllustration();
    await tapControl(findControl(t('common.back')));
  },

  async report({ tapControl, scrollTo, holdFrame, captureIllustration }, { findControl, t }) {
    await tapControl(findControl(t('tabs.report'), 'tab'));
    await tapControl(findControl(t('report.painTitle'), 'slider'), { x: 8.5 / 14, y: 0.6 });
    await captureIllustration();
    await scrollTo(findControl(t('report.bodyTitle'), 'heading'), 200);
    await holdFrame(1.5);
    for (const section of ['byDay', 'compare'] as const) {
      await tapControl(findControl(t(`report.sections.${section}`), 'radio'));
      await holdFrame(1.5);
    }
  },

  async pdf({ tapControl, showImage, holdFrame, captureIllustration }, { findControl, page, t }) {
    const [reportPage] = await Promise.all([
      page.context().waitForEvent('page'),
      tapControl(findControl(t('pdf.create'))),
    ]);
    await reportPage.setViewportSize({ width: 794, height: 1170 });
    await reportPage.addStyleTag({ content: 'body { padding: 42px } .details { display: none }' });
    await showImage(await reportPage.screenshot());
    await reportPage.close();
    await holdFrame(3);
    await captureIllustration();
  },

  async reminders({ tapControl, captureIllustration }, { findControl, t }) {
    await tapControl(findControl(t('tabs.settings'), 'tab'));
    await tapControl(findControl(t('reminders.title')));
    await tapControl(findControl(t('reminders.kinds.pain.title'), 'switch'));
    await captureIllustration();
  },
};
