import type { Question } from '../questions/questions';
import { countFittingTexts } from './countFittingTexts';
import { type Markup, markup, renderUserText } from './markup';
import { isCompactLayout, type PdfContext } from './pdfContext';

const LINE_WIDTH = 100;

function renderList(questions: Question[], start: number): Markup {
  const items = questions.map(({ text }) => markup`<li>${renderUserText(text)}</li>`);
  return markup`<ol start="${start}">${items}</ol>`;
}

/** Splits the open questions between page 1 and the next page, so that the overview still fits. */
export function renderQuestions({ t, report }: PdfContext): {
  leading: Markup;
  remaining: Markup | null;
} {
  const questions = report.openQuestions;
  const maxLineCount = isCompactLayout(report) ? 3 : 6;
  const texts = questions.map((question) => question.text);
  const leadingCount = countFittingTexts(texts, LINE_WIDTH, maxLineCount);
  const hasMore = leadingCount < questions.length;

  return {
    leading: markup`<section class="questions">
      <div class="row">
        <h2>${t('report.questionsTitle')}</h2>
        ${hasMore && markup`<small>${t('pdf.moreQuestionsNote')}</small>`}
      </div>
      ${renderList(questions.slice(0, leadingCount), 1)}
      ${questions.length === 0 && markup`<p class="muted">${t('report.noQuestions')}</p>`}
    </section>`,
    remaining: hasMore
      ? markup`<section>
          <h2>${t('pdf.moreQuestions')}</h2>
          ${renderList(questions.slice(leadingCount), leadingCount + 1)}
        </section>`
      : null,
  };
}
