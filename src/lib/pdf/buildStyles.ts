import type { Colors } from '@/theme/colors';

/** Text that can span pages is laid out in blocks, because WebKit does not split flex items. */
export function buildStyles(colors: Colors, isCompact: boolean): string {
  return `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { font-size: ${isCompact ? 11 : 12.5}px; }
  body {
    font: 1rem/1.45 'Open Sans', 'Helvetica Neue', Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
    color: ${colors.text}; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  h1 { font-size: 1.83rem; line-height: 1.3; }
  h2 { font-size: 1.17rem; margin-bottom: 3px; }
  h3 { font-size: 1.09rem; }
  h2, h3 { break-after: avoid; }
  small, .muted, .label { color: ${colors.textMuted}; font-weight: 400; }
  small { font-size: 0.91rem; }
  svg { display: block; width: 100%; }
  .text { white-space: pre-wrap; }
  .label::after { content: ': '; }
  :lang(ja) .label::after { content: '：'; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 10px; }
  .row > b { flex: none; }
  .columns { display: flex; gap: 22px; }
  .columns > * { flex: 1; min-width: 0; }
  .band { margin-top: 0.6rem; padding-top: 0.6rem; border-top: 1px solid ${colors.border}; break-inside: avoid; }
  .group { margin-bottom: 4px; }
  .item { margin-right: 10px; }
  .size { white-space: nowrap; }

  header.row { align-items: flex-end; padding-bottom: 6px; border-bottom: 2px solid ${colors.primary}; }
  .name-line { display: inline-block; width: 130px; border-bottom: 1px solid ${colors.controlBorder}; }
  .brand { display: flex; align-items: center; gap: 4px; font-size: 1.13rem; }
  .brand svg { width: 48px; height: 42px; }
  .figures { margin: 8px 0; }
  .figures strong { font-size: 1.83rem; line-height: 1.2; color: ${colors.text}; }
  .questions { margin-bottom: 10px; padding: 8px 14px; border: 1px solid ${colors.border}; border-radius: 10px; background: ${colors.surfaceTinted}; }
  ol { padding-left: 24px; }

  table { width: 100%; table-layout: fixed; border-collapse: collapse; break-inside: avoid; margin-bottom: 5px; font-size: 0.91rem; line-height: 1.25; }
  th, td { padding: 1.5px 0; text-align: center; white-space: nowrap; }
  th { font-weight: 400; color: ${colors.textMuted}; font-size: 0.87rem; }
  col:first-child { width: 9.4em; }
  th[scope=row] { padding-left: 3px; text-align: left; font-weight: 600; color: ${colors.text}; }
  .values:nth-child(odd) { background: ${colors.background}; }
  .axis { position: relative; }
  .axis span { position: absolute; right: 5px; transform: translateY(-50%); }

  .columns > .bodies { flex: 0 0 ${isCompact ? 158 : 196}px; }
  .columns > .comparisons { flex: 1.35; }
  .figure-pair { display: flex; text-align: center; }
  .figure-pair > div { position: relative; flex: 1; }
  .sides { position: absolute; top: 4px; left: 12%; right: 12%; }
  footer { font-size: 0.83rem; }

  .details { break-before: page; }
  .details h2 { margin: 0 0 4px; padding-bottom: 3px; font-size: 1.39rem; border-bottom: 2px solid ${colors.primary}; }
  .details > section + section { margin-top: 18px; }
  .details h3 { margin: 10px 0 4px; padding: 3px 8px; border-radius: 5px; background: ${colors.surfaceTinted}; }
  .details table { margin-top: 6px; }
  .indented { padding: 0 8px; }
  .record { clear: left; padding: 3px 8px 3px 10.4rem; }
  .record + .record { border-top: 1px solid ${colors.border}; }
  .record > .row { float: left; width: 8.6rem; margin-left: -9.7rem; }
  .unsplit { break-inside: avoid; }
  .unsplit .item { display: inline-block; vertical-align: top; }
  .record p:first-of-type { min-height: 1.45em; }
  `;
}
