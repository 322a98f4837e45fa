import * as body from './body';
import * as common from './common';
import * as dateFormats from './dateFormats';
import * as editor from './editor';
import * as exercises from './exercises';
import * as help from './help';
import * as logs from './logs';
import * as medicines from './medicines';
import * as onboarding from './onboarding';
import * as pain from './pain';
import * as privacy from './privacy';
import * as pro from './pro';
import * as providers from './providers';
import * as questions from './questions';
import * as reminders from './reminders';
import * as report from './report';
import * as search from './search';
import * as settings from './settings';
import * as summary from './summary';
import * as today from './today';
import type { Translation } from './translation';

const en = {
  ...body.en,
  ...common.en,
  ...dateFormats.en,
  ...editor.en,
  ...exercises.en,
  ...help.en,
  ...logs.en,
  ...medicines.en,
  ...onboarding.en,
  ...pain.en,
  ...privacy.en,
  ...pro.en,
  ...providers.en,
  ...questions.en,
  ...reminders.en,
  ...report.en,
  ...search.en,
  ...settings.en,
  ...summary.en,
  ...today.en,
};

export type Strings = typeof en;

const ja: Translation<Strings> = {
  ...body.ja,
  ...common.ja,
  ...dateFormats.ja,
  ...editor.ja,
  ...exercises.ja,
  ...help.ja,
  ...logs.ja,
  ...medicines.ja,
  ...onboarding.ja,
  ...pain.ja,
  ...privacy.ja,
  ...pro.ja,
  ...providers.ja,
  ...questions.ja,
  ...reminders.ja,
  ...report.ja,
  ...search.ja,
  ...settings.ja,
  ...summary.ja,
  ...today.ja,
};

export const STRINGS = { en, ja };
export type Language = keyof typeof STRINGS;
export const LANGUAGES: readonly Language[] = ['en', 'ja'];
