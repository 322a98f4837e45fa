import type { PageLayout } from '@/services/documents';

import type { DateRange } from '../time/calendar';

const MARGIN = 32;
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
}

export function getPdfFileName({ startDate, endDate }: DateRange): string {
  return `Anbai-${startDate}_${endDate}.pdf`;
}
