import type { Language } from '@content/strings';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import { BODY_VIEW_BOX, type Point } from '@/lib/pain/bodyRegions';

type Role = Parameters<Page['getByRole']>[0];

/** The user's actions on the preview, in either language. */
export interface Driver {
  page: Page;
  t: TFunction;
  /** Finds the control whose accessible name starts with `name`, or is exactly `name`. */
  findControl(name: string, role?: Role): Locator;
  press(name: string, role?: Role): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  /** `label` names the scale, and defaults to that of pain. */
  chooseScore(score: number, label?: string): Promise<void>;
  /** `point` is in the coordinates of the body map's view box. */
  tapBody(point: Point): Promise<void>;
}

export function createDriver(page: Page, language: Language = 'en'): Driver {
  const { t } = createI18n(language);

  function findControl(name: string, role: Role = 'button'): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return page.getByRole(role, { name: new RegExp(`^${escapedName}($|[,:：、])`) }).first();
  }

  const press: Driver['press'] = (name, role) => findControl(name, role).click();

  return {
    page,
    t,
    findControl,
    press,
    typeText: (label, text) => findControl(label, 'textbox').fill(text),
    async chooseScore(score, label = t('pain.intensityLabel')) {
      const scale = findControl(label, 'slider');
      await scale.getByText(String(score), { exact: true }).click();
    },
    async tapBody([x, y]) {
      const figure = page.getByTestId('body-map');
      await figure.click({ position: { x: x - BODY_VIEW_BOX.x, y: y - BODY_VIEW_BOX.y } });
    },
  };
}
