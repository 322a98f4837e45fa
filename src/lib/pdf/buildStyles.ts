import type { Colors } from '@/theme/colors';

import { QUESTION_LINE_COUNT } from './selectOverview';

const FONT_FAMILY = `'Helvetica Neue', Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif`;

/** WebKit ignores the margin boxes. */
function buildBaseStyles(colors: Colors, pageLabel: string): string {
  const marginBox = `font: 9.5px ${FONT_FAMILY}; color: ${colors.textMuted};`;
  return `
  @page {
    @bottom-left { content: ${JSON.stringify(pageLabel)}; ${marginBox} }
    @bottom-right { content: counter(page) ' / ' counter(pages); ${marginBox} }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 12px/1.4 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  h1 { font-size: 22px; line-height: 1.25; }
  h2 { font-size: 1.17em; }
  h2, h3, thead { break-after: avoid; }
  small, .muted, span.label { color: ${colors.textMuted}; font-weight: 400; }
  small { font-size: 0.92em; }
  h2 small { font-size: 0.78em; }
  svg { display: block; width: 100%; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: inherit; }
  .text { white-space: pre-wrap; }
  .label::after { content: ': '; }
  .label:lang(ja)::after { content: '：'; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 8px; }
  .more, .value, .size, .date { flex: none; white-space: nowrap; }
  .more { color: ${colors.primary}; font-weight: 600; }
  .item { margin-right: 0.7em; }
  .unsplit { break-inside: avoid; }

  .list + .list, h2 + .list { margin-top: 0.4em; }
  .mean { gap: 4px; }
  .mean .size { flex: 1 0 auto; }
  .area { display: flex; align-items: center; height: 1.5em; text-align: right; white-space: nowrap; break-inside: avoid; }
  .area > * { flex: 0 0 48px; }
  .area > :first-child { flex: 1; text-align: left; }
  .area > :nth-child(2) { flex-basis: 28px; }
  .score { display: inline-block; width: 2.3em; border-radius: 1em; text-align: center; line-height: 1.3; }

  .days { font-size: 0.92em; line-height: 1.42; }
  .days th, .days td { text-align: center; white-space: nowrap; }
  .days th { font-weight: 400; color: ${colors.textMuted}; line-height: 1.2; }
  .days .names { width: 27%; }
  .days .totals { width: 4.4%; }
  .days th[scope=row], .days .group { padding-left: 3px; text-align: left; }
  .days th[scope=row] { color: ${colors.text}; }
  .days .group, .days th.total { padding-top: 0.35em; }
  .days .total { padding-right: 3px; text-align: right; }
  .days td.total { font-weight: 700; }
  .values:nth-child(even) { background: ${colors.background}; }
  .values td { letter-spacing: -0.03em; }
  .values .long { font-size: 0.82em; }
  .name { display: flex; gap: 4px; }
  .name > .muted { flex: none; max-width: 55%; }
  .scheduled { flex-wrap: wrap; row-gap: 0; }
  .scheduled > .muted { max-width: 100%; }`;
}

/** Every text whose length the user decides is `.one-line` or `.clamped`, which bounds the height. */
function buildOverviewStyles(colors: Colors): string {
  return `
  .dense { font-size: 10.5px; line-height: 1.32; }
  .overview .text { white-space: inherit; }
  .overview .one-line { min-width: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .clamped { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: ${QUESTION_LINE_COUNT}; }
  header { display: flex; align-items: center; gap: 12px; padding-bottom: 5px; border-bottom: 2px solid ${colors.primary}; }
  header > div { flex: none; }
  header > svg { flex: none; width: 48px; height: 42px; }
  header > .profile { flex: 1; min-width: 0; text-align: right; line-height: 1.25; }
  .name-line { display: inline-block; width: 150px; border-bottom: 1px solid ${colors.controlBorder}; }
  .notice { margin-top: 3px; color: ${colors.danger}; }
  .figures { display: flex; justify-content: space-between; gap: 14px; margin: 0.6em 0; }
  .figures > div { flex: none; max-width: 30%; line-height: 1.25; }
  .figures strong { font-size: 1.85em; color: ${colors.text}; }
  .peak { margin-bottom: 0.5em; font-size: 0.92em; line-height: 1.25; }
  .boxes { display: flex; gap: 10px; margin-bottom: 0.6em; }
  .box { flex: 1; min-width: 0; padding: 0.55em 1em; border: 1px solid ${colors.border}; border-radius: 10px; }
  .tinted { background: ${colors.surfaceTinted}; }
  .chart { position: relative; }
  .chart span { position: absolute; right: 100%; margin-right: 5px; transform: translateY(-50%); color: ${colors.textMuted}; }
  .band { margin-top: 0.55em; padding-top: 0.55em; border-top: 1px solid ${colors.border}; }
  .columns { display: flex; gap: 20px; }
  .columns > * { flex: 1; min-width: 0; }
  .columns > .areas { flex: 1.25; }
  .columns > .areas:empty { display: none; }
  .columns > .bodies { flex: 0 0 15.5em; }
  .figure-pair { display: flex; text-align: center; }
  .figure-pair > div { position: relative; flex: 1; }
  .sides { position: absolute; top: 4px; left: 12%; right: 12%; }
  footer { font-size: 0.88em; line-height: 1.3; }`;
}

/** Text that can span pages is laid out in blocks, because WebKit does not split flex items. */
function buildDetailStyles(colors: Colors): string {
  return `
  .details { break-before: page; }
  .details h2 { margin-bottom: 5px; padding-bottom: 3px; font-size: 1.33em; border-bottom: 2px solid ${colors.primary}; }
  .details > section + section { margin-top: 18px; }
  .details h3 { margin: 8px 0 3px; padding: 3px 8px; border-radius: 5px; font-size: 1.05em; background: ${colors.surfaceTinted}; }
  .details .name { display: block; white-space: normal; }
  .details .name > .muted { display: block; max-width: none; }
  .lists > * { display: inline-block; width: 46%; margin: 0 3% 8px 0; vertical-align: top; }
  .paragraph { margin-bottom: 4px; }
  .indented { padding: 0 8px; }
  .records .dates { width: 4.4em; }
  .records .times { width: 5.8em; }
  .records .types { width: 7.4em; }
  .records tbody td { padding: 2px 0 2px 8px; vertical-align: top; }
  .records tbody tr + tr td { border-top: 1px solid ${colors.border}; }
  .records .unsplit .item { display: inline-block; vertical-align: top; }`;
}

/** `pageLabel` is printed at the foot of each page, and must not contain user text. */
export function buildStyles(colors: Colors, pageLabel: string): string {
  return (
    buildBaseStyles(colors, pageLabel) + buildOverviewStyles(colors) + buildDetailStyles(colors)
  );
}
