import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFall, listFalls } from '@/lib/report/falls';
import type { ReportDay } from '@/lib/report/report';
import type { LocalDate } from '@/lib/time/timestamp';

import { DividedList } from '../ui/DividedList';
import { Surface } from '../ui/Surface';
import { DayLink } from './DayLink';

function renderCard(
  title: string,
  emptyText: string,
  notes: { date: LocalDate; text: string }[],
): ReactNode {
  if (notes.length === 0) return <Surface title={title} subtitle={emptyText} />;
  return (
    <Surface isList title={title}>
      <DividedList>
        {notes.map((note) => (
          <DayLink key={note.date} {...note} />
        ))}
      </DividedList>
    </Surface>
  );
}

export function FallsAndDifficulties({ days }: { days: ReportDay[] }): ReactNode {
  const { t } = useTranslation();
  const falls = listFalls(days).map((fall) => ({ date: fall.date, text: describeFall(t, fall) }));
  const difficulties = days.flatMap(({ date, summary }) =>
    summary?.difficulties ? [{ date, text: summary.difficulties }] : [],
  );

  return (
    <>
      {renderCard(t('report.fallsTitle'), t('report.noFalls'), falls)}
      {renderCard(t('report.difficultiesTitle'), t('report.noDifficulties'), difficulties)}
    </>
  );
}
