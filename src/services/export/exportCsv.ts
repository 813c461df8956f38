import { stringify } from 'csv-stringify/browser/esm/sync';
import { CALCULATORS } from '@/services/calculators';
import { buildReport } from '@/services/reports/buildReport';
import { createStakeRow, listStakes } from '@/services/reports/formatReportText';
import type { DecimalMark } from '@/types/locale';
import type { Figure, ReportRow } from '@/types/report';
import type { CalcEntry } from '@/types/storage';
import { formatSortableTime } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { mapInBatches } from '@/utils/mapInBatches';
import type { ExportRequest } from './types';

type Cell = string | number | undefined;

const HEADER = ['Entry ID', 'Time', 'Calculator', 'Note', 'Kind', 'Name', 'Value', 'Unit', 'Text'];

/** Makes a spreadsheet read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet whose decimal mark is a comma expects semicolons between columns. */
function stringifyRecords(records: Cell[][], decimalMark: DecimalMark): string {
  return stringify(records, {
    delimiter: decimalMark === ',' ? ';' : ',',
    record_delimiter: 'windows',
    // A note must stay in one cell whichever delimiter the reading program assumes.
    quoted_match: /[,;\t\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => ({
        value: String(value).replace('.', decimalMark),
        escape_formulas: false,
        quoted_match: [],
      }),
    },
  });
}

/** Returns the Value, Unit and Text cells. */
function getFigureCells({ value, unit, valueUnit, text }: Figure): Cell[] {
  return value === undefined ? [undefined, undefined, text] : [value, valueUnit ?? unit, undefined];
}

function listRecords(entry: CalcEntry, formatter: Formatter): Cell[][] {
  const { inputRows, resultRows, stakeTable } = buildReport(entry, formatter);
  const time = formatSortableTime(new Date(entry.createdAt));
  const entryCells = [entry.id, time, CALCULATORS[entry.module].title, entry.note];
  const stakeRows = listStakes(stakeTable).map(createStakeRow);

  // An alternate gets its own name, so that summing by name never adds unlike units.
  const createRowRecords = (kind: string, { label, figure, alternate }: ReportRow): Cell[][] => {
    const records = [[...entryCells, kind, label, ...getFigureCells(figure)]];
    if (!alternate) return records;
    const name = `${label} (${alternate.unit || 'unrounded'})`;
    return [...records, [...entryCells, kind, name, ...getFigureCells(alternate)]];
  };
  return [
    ...inputRows.flatMap((row) => createRowRecords('Input', row)),
    ...[...resultRows, ...stakeRows].flatMap((row) => createRowRecords('Result', row)),
  ];
}

/** Returns one CSV row for each input and result, with unrounded values. */
export async function exportCsv({
  entries,
  formatter,
  onProgress,
}: ExportRequest): Promise<string> {
  const { decimalMark } = formatter.locale;
  const blocks = await mapInBatches(
    entries,
    (entry) => stringifyRecords(listRecords(entry, formatter), decimalMark),
    onProgress,
  );
  return BYTE_ORDER_MARK + stringifyRecords([HEADER], decimalMark) + blocks.join('');
}
