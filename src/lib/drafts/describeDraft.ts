import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { parseFields } from '../forms/parseFields';
import { joinDetails } from '../text/joinDetails';
import { isTimestamp } from '../time/recordTime';
import { LOCAL_DATE_SCHEMA, TIMESTAMP_SCHEMA } from '../time/timeSchemas';
import type { LocalDate, Timestamp } from '../time/timestamp';
import type { Draft } from './drafts';

/** The form fields that tell one draft from another, whichever of them its type has. */
const IDENTIFYING_FIELDS = {
  occurredAt: TIMESTAMP_SCHEMA,
  date: LOCAL_DATE_SCHEMA,
  intensity: v.number(),
  name: v.string(),
  text: v.string(),
};

interface TimeLabels {
  getRelativeLabel: (date: LocalDate) => string;
  getTimestampLabel: (timestamp: Timestamp) => string;
}

/** Returns a line such as "Mon, Jan 4, 9:00 · 4/10". */
export function describeDraft(t: TFunction, labels: TimeLabels, draft: Draft): string {
  const fields = parseFields(IDENTIFYING_FIELDS, draft.values);
  const editTime =
    isTimestamp(draft.updatedAt) &&
    t('drafts.editedAt', { time: labels.getTimestampLabel(draft.updatedAt) });

  return joinDetails(t, [
    fields.date && labels.getRelativeLabel(fields.date),
    fields.occurredAt ? labels.getTimestampLabel(fields.occurredAt) : editTime,
    fields.intensity !== undefined && t('units.score', { score: fields.intensity }),
    (fields.name ?? fields.text)?.trim(),
  ]);
}
