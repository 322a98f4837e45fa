import type { Page } from '@playwright/test';

import type { PageLayout } from '@/services/documents';

const POINTS_PER_INCH = 72;

export async function printPdf(page: Page, html: string, layout: PageLayout): Promise<Buffer> {
  const toInches = (points: number): string => `${points / POINTS_PER_INCH}in`;
  const margin = toInches(layout.margin);
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page.pdf({
    width: toInches(layout.width),
    height: toInches(layout.height),
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  });
}
