import { CALCULATORS } from '@/services/calculators';
import { getHeadline, getTitle, joinHeadline } from '@/services/reports/buildReport';
import type { ModuleId } from '@/types/calculation';
import type { DeviceLocale } from '@/types/locale';
import type { EntryRow } from '@/types/storage';
import { formatTime } from '@/utils/dates';
import { createFormatter } from '@/utils/formatter';
import { UNIT_SYSTEM_NAMES } from '@/utils/quantities';
import { parseEntry } from './parseEntry';

/** The text of one History row. An unreadable row has no module and no time. */
export interface EntrySummary {
  module?: ModuleId;
  title: string;
  time?: string;
  result: string;
  /** The note, or else a line of inputs. */
  detail: string;
}

export function summarizeEntry(
  row: EntryRow,
  decimals: number,
  locale: DeviceLocale,
): EntrySummary {
  const entry = parseEntry(row);
  if (!entry) {
    const detail = row.note || 'It is kept, but its details cannot be read.';
    return { title: 'Unreadable entry', result: row.headline, detail };
  }
  const formatter = createFormatter(entry.unitSystem, decimals, locale);
  return {
    module: entry.module,
    title: `${getTitle(entry)} · ${UNIT_SYSTEM_NAMES[entry.unitSystem]}`,
    time: formatTime(new Date(entry.createdAt), locale),
    result: joinHeadline(getHeadline(entry, formatter)),
    detail: entry.note.trim() || CALCULATORS[entry.module].report.getSummary(entry, formatter),
  };
}
