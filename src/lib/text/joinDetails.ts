import type { TFunction } from 'i18next';

/** Joins the non-empty `details` into one line, such as "Right knee · Stairs". */
export function joinDetails(t: TFunction, details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(t('common.detailSeparator'));
}
