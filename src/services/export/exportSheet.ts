import type { PageLayout } from '@/types/platform';
import { CALCULATORS } from '@/services/calculators';
import { listUsedFormulas } from '@/services/reference';
import type { FormulaEntry } from '@/services/reference/types';
import { buildReport, joinHeadline } from '@/services/reports/buildReport';
import { formatNoticeText, listStakes } from '@/services/reports/formatReportText';
import type { ReportRow, StakeTable } from '@/types/report';
import type { CalcEntry } from '@/types/storage';
import { formatDate, formatTime } from '@/utils/dates';
import { formatCalculationCount } from '@/utils/formatCount';
import type { Formatter } from '@/utils/formatter';
import { mapInBatches } from '@/utils/mapInBatches';
import { joinFigure } from '@/utils/text';
import { calculateTotals } from './calculateTotals';
import { html, type Html } from './html';
import { renderDrawing } from './renderDrawing';
import { renderSheetStyles } from './renderSheetStyles';
import type { ExportRequest } from './types';

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const LETTER_PAGE: PageLayout = { width: 612, height: 792, margin: 42 };
const A4_PAGE: PageLayout = { width: 595, height: 842, margin: 42 };

const UNIT_STATEMENTS = {
  imperial: 'Imperial units, US tons of 2,000 lb',
  metric: 'Metric units, tonnes (t) of 1,000 kg',
};

export function getPageLayout(regionCode: string): PageLayout {
  return LETTER_REGIONS.includes(regionCode) ? LETTER_PAGE : A4_PAGE;
}

function renderRow({ label, caption, figure, alternate }: ReportRow): Html {
  return html`<div class="row">
    <span>${label} <small>${caption}</small></span>
    <span
      ><small>${alternate && `${joinFigure(alternate)} ·`}</small>
      <b>${joinFigure(figure)}</b></span
    >
  </div>`;
}

function renderTable(heading: string, rows: ReportRow[]): Html {
  return html`<h3>${heading}</h3>
    ${rows.map(renderRow)}`;
}

function renderStakes(table: StakeTable): Html {
  const stakes = listStakes(table).map(
    ({ distance, elevation }) =>
      html`<p>${joinFigure(distance)} <b>${joinFigure(elevation)}</b></p>`,
  );
  return html`<h3>Stakes: distance and elevation</h3>
    <div class="stakes">${stakes}</div>`;
}

function renderFormula({ title, equations }: FormulaEntry): Html {
  return html`<p class="formula"><b>${title}:</b> ${equations.join('; ')}</p>`;
}

function renderEntry(entry: CalcEntry, entryNumber: number, formatter: Formatter): Html {
  const { locale } = formatter;
  const report = buildReport(entry, formatter);
  const savedAt = new Date(entry.createdAt);
  const drawings = CALCULATORS[entry.module].getDrawings(entry, formatter);
  const notices = report.notices.map(formatNoticeText).concat(report.footnote ?? []);
  return html`<section class="entry">
    <div class="heading">
      <div>
        <h2>${entryNumber}. ${report.title}</h2>
        <p class="secondary">${formatDate(savedAt, locale)}, ${formatTime(savedAt, locale)}</p>
      </div>
      <div>
        <p class="headline">${joinHeadline(report.headline)}</p>
        <p class="secondary">${report.headline.detail}</p>
      </div>
    </div>
    <p class="note">${entry.note}</p>
    <div class="columns">
      <div class="inputs">${renderTable('Inputs', report.inputRows)}</div>
      <div class="results">${renderTable('Results', report.resultRows)}</div>
      <div class="drawings">
        ${drawings.map(renderDrawing)}
        ${notices.map((notice) => html`<p class="notice secondary">${notice}</p>`)}
      </div>
    </div>
    ${report.stakeTable && renderStakes(report.stakeTable)}
    <h3>Formulas</h3>
    ${listUsedFormulas(entry).map(renderFormula)}
  </section>`;
}

/** Returns the calculation sheet as a self-contained HTML document, ready to print. */
export async function exportSheet(
  request: ExportRequest,
  title: string,
  date: Date,
): Promise<string> {
  const { entries, formatter, onProgress } = request;
  const { locale, unitSystem } = formatter;
  const heading = title.trim() || 'Calculation sheet';
  const totals = calculateTotals(entries, formatter);
  const sections = await mapInBatches(
    [...entries.entries()],
    ([index, entry]) => renderEntry(entry, index + 1, formatter),
    onProgress,
  );
  const headerItems = [
    formatDate(date, locale),
    formatCalculationCount(entries.length, locale),
    UNIT_STATEMENTS[unitSystem],
    'Prepared with Roadbed',
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
        ${renderSheetStyles(getPageLayout(locale.regionCode))}
      </head>
      <body>
        <h1>${heading}</h1>
        <p class="secondary">${headerItems.join(' · ')}</p>
        <div class="totals">${totals.length > 0 ? renderTable('Totals', totals) : undefined}</div>
        ${sections}
      </body>
    </html>`.markup;
}
