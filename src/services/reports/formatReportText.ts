import type { Notice, Report, ReportRow, Stake, StakeTable } from '@/types/report';
import { joinFigure } from '@/utils/text';
import { joinHeadline } from './buildReport';

/** Says which ton is meant, because a plant can sell by either. */
function spellOutMassUnits(text: string): string {
  return text.replace(/(\d) (tons?)\b/g, '$1 US $2').replace(/(\d) t\b/g, '$1 metric tonnes');
}

function formatRowText({ label, figure, alternate }: ReportRow): string {
  const alternateText = alternate ? ` (${joinFigure(alternate)})` : '';
  // A figure without a unit can be a name that the user typed.
  const figureText = figure.unit === '' ? figure.text : spellOutMassUnits(joinFigure(figure));
  return `${label}: ${figureText}${alternateText}`;
}

/** Keeps the caption, which states the condition under which the figure holds. */
export function formatResultRowText(row: ReportRow): string {
  return row.caption ? `${formatRowText(row)}, ${row.caption}` : formatRowText(row);
}

export function formatNoticeText({ title, message }: Notice): string {
  return title ? `${title}. ${message}` : message;
}

export function listStakes(table: StakeTable | undefined): Stake[] {
  return table ? Array.from({ length: table.rowCount }, (_, index) => table.getRow(index)) : [];
}

export function createStakeRow({ distance, elevation }: Stake): ReportRow {
  return { label: `Stake at ${joinFigure(distance)}`, figure: elevation };
}

/** Returns the plain text of Copy and of Share as text. */
export function formatReportText(report: Report, note = ''): string {
  const { title, headline, inputRows, resultRows, notices, stakeTable, footnote } = report;
  const detailText = headline.detail ? ` (${headline.detail})` : '';
  const blocks = [
    [`${title}: ${spellOutMassUnits(joinHeadline(headline) + detailText)}`, note],
    inputRows.map(formatRowText),
    resultRows.map(formatResultRowText),
    listStakes(stakeTable).map(createStakeRow).map(formatRowText),
    [...notices.map(formatNoticeText), footnote ?? ''],
  ];
  return blocks
    .map((lines) => lines.filter((line) => line !== '').join('\n'))
    .filter((block) => block !== '')
    .join('\n\n');
}
