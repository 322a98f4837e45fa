import { PLUM_BRANCH_SVG } from '@content/plumBranch';

import { DAY_PERIODS } from '../report/comparisons';
import { describeFall, listFalls } from '../report/falls';
import { describeFigure, listHeadlineFigures } from '../report/headlineFigures';
import { sumValues } from '../report/statistics';
import { countFittingTexts } from './countFittingTexts';
import { type Markup, markup, renderUserText, createRawMarkup } from './markup';
import { isCompactLayout, type PdfContext } from './pdfContext';
import { renderDayByDay } from './renderDayTables';
import { renderPatterns } from './renderPatterns';

const COLUMN_WIDTH = 44;

function renderHeader({ t, formatter, report }: PdfContext): Markup {
  const range = t('report.range', {
    start: formatter.formatDate(report.range.startDate, 'shortWithYear'),
    end: formatter.formatDate(report.range.endDate, 'shortWithYear'),
  });
  const dayCount = t('units.period', { days: report.days.length });

  return markup`<header class="row">
    <div>
      <h1>${t('pdf.title')}</h1>
      <p class="muted">${range}${t('common.detailSeparator')}${dayCount}</p>
    </div>
    <p class="muted">${t('pdf.name')} <span class="name-line"></span></p>
    <b class="brand">${createRawMarkup(PLUM_BRANCH_SVG)}${t('common.appName')}</b>
  </header>`;
}

function renderFigures({ t, report }: PdfContext): Markup {
  const fallCounts = report.days.flatMap((day) => day.summary?.falls ?? []);
  const falls = {
    value: fallCounts.length === 0 ? '–' : String(sumValues(fallCounts)),
    unit: '',
    label: t('pdf.fallCount'),
  };
  const figures = [...listHeadlineFigures(t, report), falls].map(
    (figure) =>
      markup`<p class="muted"><strong>${figure.value}</strong> ${figure.unit}<br>${describeFigure(t, figure)}</p>`,
  );
  return markup`<section class="row figures">${figures}</section>`;
}

/** Whatever exceeds `maxLineCount` is left to the pages that follow, which print everything. */
function renderExercisesAndFalls({ t, formatter, report }: PdfContext): Markup {
  const maxLineCount = isCompactLayout(report) ? 3 : 4;

  function renderColumn(
    title: string,
    texts: string[],
    lines: Markup[],
    emptyText: string,
  ): Markup {
    const count = countFittingTexts(texts, COLUMN_WIDTH, maxLineCount);
    const moreNote = t('pdf.moreFollow', { count: lines.length - count });
    return markup`<div>
      <h2>${title} ${count < lines.length && markup`<small>${moreNote}</small>`}</h2>
      ${lines.slice(0, count)}${lines.length === 0 && markup`<p class="muted">${emptyText}</p>`}
    </div>`;
  }

  const exerciseLines = report.exercises.map(({ exercise, doneDayCount }) => {
    const days = t('report.exerciseDays', { count: doneDayCount, total: report.days.length });
    return markup`<div class="row">${renderUserText(exercise.name)}<b>${days}</b></div>`;
  });
  const exerciseNames = report.exercises.map(({ exercise }) => exercise.name);
  const fallTexts = listFalls(report.days).map((fall) =>
    [formatter.formatDate(fall.date, 'medium'), describeFall(t, fall)].join(
      t('common.detailSeparator'),
    ),
  );
  const fallLines = fallTexts.map((text) => markup`<p>${renderUserText(text)}</p>`);

  return markup`<section class="band columns">
    ${renderColumn(t('exercises.title'), exerciseNames, exerciseLines, t('report.noExercises'))}
    ${renderColumn(t('report.fallsTitle'), fallTexts, fallLines, t('report.noFalls'))}
  </section>`;
}

function renderFooter({ t }: PdfContext): Markup {
  const periods = DAY_PERIODS.map(
    ({ name, start, end }) => `${t(`report.periods.${name}`)} ${start}–${end}`,
  ).join(t('common.listSeparator'));
  return markup`<footer class="band muted">${t('pdf.footer', { periods })}</footer>`;
}

export function renderOverview(context: PdfContext, questions: Markup): Markup[] {
  return [
    renderHeader(context),
    renderFigures(context),
    questions,
    renderDayByDay(context),
    renderPatterns(context),
    renderExercisesAndFalls(context),
    renderFooter(context),
  ];
}
