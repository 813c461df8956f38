import { buildReport } from '@/services/reports/buildReport';
import { formatReportText, formatResultRowText } from '@/services/reports/formatReportText';
import { formatCalculationCount } from '@/utils/formatCount';
import { mapInBatches } from '@/utils/mapInBatches';
import { calculateTotals } from './calculateTotals';
import type { ExportRequest } from './types';

const ENTRY_SEPARATOR = '\n\n———\n\n';

/** Returns each entry's Copy text. Several entries are preceded by their totals. */
export async function exportText({
  entries,
  formatter,
  onProgress,
}: ExportRequest): Promise<string> {
  const blocks = await mapInBatches(
    entries,
    (entry) => formatReportText(buildReport(entry, formatter), entry.note),
    onProgress,
  );
  const totals = entries.length > 1 ? calculateTotals(entries, formatter) : [];
  if (totals.length > 0) {
    const heading = `Totals of ${formatCalculationCount(entries.length, formatter.locale)}`;
    blocks.unshift([heading, ...totals.map(formatResultRowText)].join('\n'));
  }
  return blocks.join(ENTRY_SEPARATOR);
}
