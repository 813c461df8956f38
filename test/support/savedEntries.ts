import { createEntryRow } from '@/services/history/entryRows';
import { parseEntry } from '@/services/history/parseEntry';
import type { Draft } from '@/types/draft';
import type { CalcEntry, NewEntryRow } from '@/types/storage';
import { buildDraft, getCalculation, IMPERIAL_FORMATTER } from './draftBuilder';
import { SAMPLE_DRAFTS } from './sampleDrafts';

/** Drafts whose tonnage at the default densities is worked out by hand. */
export const LIFTS = {
  /** 2,400 ft × 12 ft × 3 in × 145 pcf = 522.00 tons. */
  binder: buildDraft('asphalt', { length: '2400', width: '12', thickness: '3' }),
  /** 2,880 ft × 12 ft × 1.5 in × 145 pcf = 313.20 tons, typed in metres and millimetres. */
  metricSurface: buildDraft(
    'asphalt',
    { length: '877.824', width: '3.6576', thickness: '38.1' },
    { unitSystem: 'metric' },
  ),
};

let rowCount = 0;

/** Returns the row that saving `draft` now would write, with `overrides` applied. */
export function createSavedRow(draft: Draft, overrides: Partial<NewEntryRow> = {}): NewEntryRow {
  const id = `saved-${++rowCount}`;
  const row = createEntryRow(id, getCalculation(draft), IMPERIAL_FORMATTER, new Date());
  return { ...row, ...overrides };
}

/** Returns a row of 145.00 tons of asphalt for each of `notes`. */
export function createNotedRows(...notes: string[]): NewEntryRow[] {
  return notes.map((note) => createSavedRow(SAMPLE_DRAFTS.asphalt, { note }));
}

/** Returns rows of 145.00 tons of asphalt with the notes "Load 1" to "Load `count`". */
export function createNumberedRows(count: number): NewEntryRow[] {
  return createNotedRows(...Array.from({ length: count }, (_, index) => `Load ${index + 1}`));
}

export function createEntry(draft: Draft, overrides: Partial<NewEntryRow> = {}): CalcEntry {
  return parseEntry({ ...createSavedRow(draft, overrides), sequence: rowCount });
}
