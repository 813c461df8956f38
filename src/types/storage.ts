import type { Calculation, ModuleId } from './calculation';
import type { UnitSystem } from './locale';
import type { MaterialPreset, Settings } from './settings';

/** A history row as it is written. `inputs` and `outputs` are JSON text. */
export interface NewEntryRow {
  id: string;
  module: string;
  unitSystem: string;
  inputs: string;
  outputs: string;
  headline: string;
  note: string;
  createdAt: string;
  updatedAt: string;
}

/** A history row as it is read, before validation. */
export interface EntryRow extends NewEntryRow {
  /** The insertion order, which is independent of the phone's clock. */
  sequence: number;
}

/** A validated history entry. */
export interface CalcEntry extends Calculation {
  id: string;
  sequence: number;
  unitSystem: UnitSystem;
  note: string;
  createdAt: string;
}

export interface HistoryFilter {
  module: ModuleId | null;
  searchText: string;
}

export interface HistoryQuery extends HistoryFilter {
  limit: number;
  /** Restricts the result to rows inserted before this sequence. */
  beforeSequence?: number;
}

/** Every method is synchronous and atomic, and throws when storage fails. */
export interface HistoryStore {
  /** Inserts `row`, then deletes the oldest rows beyond `historyLimit`. */
  insertEntry(row: NewEntryRow, historyLimit: number): void;
  /** Returns matching rows, newest first. */
  listEntries(query: HistoryQuery): EntryRow[];
  findEntry(id: string): EntryRow | undefined;
  countEntries(): number;
  updateNote(id: string, note: string, updatedAt: string): void;
  /** Returns the deleted rows. */
  deleteEntries(ids: string[]): EntryRow[];
  /** Reinserts deleted rows unchanged, without trimming. */
  restoreEntries(rows: EntryRow[]): void;
  trimEntries(historyLimit: number): void;
  clearEntries(): void;
}

export interface SettingsRepository {
  /** Returns the stored settings; a missing or invalid value comes from `fallback`. */
  readSettings(fallback: Settings): Settings;
  writeSettings(settings: Settings): void;
}

export interface PresetRepository {
  listPresets(): MaterialPreset[];
  /** Inserts `preset`, or updates the row that has its id. */
  writePreset(preset: MaterialPreset): void;
  deletePreset(id: string): void;
}

export interface AppStorage {
  history: HistoryStore;
  settings: SettingsRepository;
  presets: PresetRepository;
  /** Commits all of the synchronous `writes`, or none if one throws. */
  runInTransaction(writes: () => void): void;
}
