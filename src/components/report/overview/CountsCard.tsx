import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CountRow, describeCounts } from '@/lib/report/countRows';
import { joinDetails } from '@/lib/text/joinDetails';

import { Surface } from '../../ui/Surface';
import { ValueRow } from '../ValueRow';

/** The medicines or the exercises, each with its count and, for an exercise, what was taught. */
export function CountsCard({ title, rows }: { title: string; rows: CountRow[] }): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return null;

  return (
    <Surface title={title}>
      {rows.map((row) => (
        <ValueRow
          key={row.id}
          label={row.label}
          value={describeCounts(t, row)}
          detail={joinDetails(t, [row.taughtText, row.startText])}
        />
      ))}
    </Surface>
  );
}
