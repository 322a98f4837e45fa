import { containsJapanese } from '@content/containsJapanese';

import type { LabelledText } from '../text/labelledText';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | string | number | false | null | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. False and null insert nothing. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
  return { source: parts.join('') };
}

/** For SVG and CSS that the app generated, which contain no user text. */
export function createRawMarkup(source: string): Markup {
  return { source };
}

/** Keeps the line breaks of `text`, and selects Japanese glyph forms in an English document. */
export function renderUserText(text: string): Markup {
  return markup`<span class="text" lang="${containsJapanese(text) ? 'ja' : 'en'}">${text}</span>`;
}

/** For an element of fixed height, where a line break would waste a line. */
export function renderFlowingText(text: string): Markup {
  return renderUserText(text.replace(/\s+/g, ' '));
}

export function renderLabelledText({ label, value }: LabelledText): Markup {
  return markup`<p><span class="label">${label}</span>${renderUserText(value)}</p>`;
}
