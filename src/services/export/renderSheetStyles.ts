import type { PageLayout } from '@/types/platform';
import { PALETTES } from '@/theme/palette';
import { html, type Html } from './html';

const { text, secondaryText, divider, accent } = PALETTES.light.colors;

/** The sheet uses the phone's own sans-serif, because the print engine cannot load app fonts. */
export function renderSheetStyles({ width, height, margin }: PageLayout): Html {
  // prettier-ignore
  return html`<style>
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; margin: 0; }
    body {
      color: ${text};
      font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
      font-variant-numeric: tabular-nums;
      overflow-wrap: anywhere;
    }
    h1 { font-size: 18pt; letter-spacing: -0.02em; }
    h2, .headline { font-size: 12pt; font-weight: 700; }
    h3 { margin: 7pt 0 2pt; color: ${accent}; font-size: 7.5pt; letter-spacing: 0.06em; text-transform: uppercase; }
    small, .secondary, figure p { color: ${secondaryText}; }
    small { font-size: 7pt; }
    .totals { width: 60%; font-size: 10.5pt; }
    .entry { padding-top: 14pt; break-inside: avoid; page-break-inside: avoid; }
    .heading { display: flex; justify-content: space-between; gap: 16pt; padding-top: 6pt; border-top: 1.5pt solid ${accent}; }
    .heading > :last-child { text-align: right; }
    .note { margin-top: 3pt; font-size: 10pt; font-style: italic; white-space: pre-wrap; }
    .columns { display: flex; gap: 14pt; font-size: 8.5pt; }
    .columns > * { min-width: 0; }
    .inputs { flex: 28; }
    .results { flex: 38; }
    .drawings { flex: 34; }
    .row, .formula, figure { break-inside: avoid; page-break-inside: avoid; }
    .row { display: flex; justify-content: space-between; gap: 6pt; padding: 1.5pt 0; border-bottom: 0.5pt solid ${divider}; }
    .row > :last-child { flex: none; max-width: 70%; text-align: right; }
    figure { margin-top: 8pt; }
    figure > svg { display: block; width: 100%; }
    .legend { font-size: 7.5pt; text-align: center; }
    .legend span { margin: 0 3pt; white-space: nowrap; }
    .legend svg { width: 6pt; height: 6pt; }
    .notice { margin-top: 4pt; font-size: 7.5pt; }
    .stakes { display: flex; flex-wrap: wrap; }
    .stakes p { display: flex; justify-content: space-between; width: 22%; margin-right: 3%; padding: 1.5pt 0; border-bottom: 0.5pt solid ${divider}; }
    .formula { font-size: 8pt; }
  </style>`;
}
