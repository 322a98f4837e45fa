import type { Transaction } from '@/services/database';

import { SaveRefusedError } from '../forms/SaveRefusedError';
import { getLocalDate } from '../time/timestamp';
import { deleteDaySummary, getDaySummary, saveDaySummaries } from './daySummaries';
import { parseSummaryForm, type SummaryContext, type SummaryForm } from './summaryForm';

/** Stores `form`, moving the saved summary when its date has changed. A blank form removes it. */
export async function writeSummaryForm(
  transaction: Transaction,
  form: SummaryForm,
  context: SummaryContext,
): Promise<void> {
  const savedDate = context.savedSummary?.date;
  if (form.date !== savedDate) {
    if (form.date > getLocalDate(context.clock.getNow())) throw new SaveRefusedError('futureDate');
    if (await getDaySummary(transaction, form.date)) throw new SaveRefusedError('dateTaken');
  }
  const summary = parseSummaryForm(form, context);
  if (savedDate) await deleteDaySummary(transaction, savedDate);
  if (summary) await saveDaySummaries(transaction, [summary]);
}
