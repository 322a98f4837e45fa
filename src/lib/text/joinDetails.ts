import type { TFunction } from 'i18next';

/**
 * Joins the non-empty `details` into one line, such as "Right knee · Stairs". The separator starts
 * with a no-break space, so that it never starts a line.
 */
export function joinDetails(t: TFunction, details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(t('common.detailSeparator'));
}
