import type { EntryRow, HistoryQuery, HistoryStore, NewEntryRow } from '@/types/storage';
import { normalizeNote } from '@/utils/notes';

/** A HistoryStore without a database, whose next read or write can be made to throw. */
export class InMemoryHistoryStore implements HistoryStore {
  /** Newest first. */
  private rows: EntryRow[] = [];
  private lastSequence = 0;
  private shouldFailRead = false;
  private shouldFailWrite = false;

  failNextRead(): void {
    this.shouldFailRead = true;
  }

  failNextWrite(): void {
    this.shouldFailWrite = true;
  }

  insertEntry(row: NewEntryRow, historyLimit: number): void {
    const sequence = this.lastSequence + 1;
    this.writeRows(this.mergeRows([{ ...row, sequence }]).slice(0, historyLimit));
    this.lastSequence = sequence;
  }

  listEntries({ module, searchText, limit, beforeSequence = Infinity }: HistoryQuery): EntryRow[] {
    const normalizedText = normalizeNote(searchText.trim());
    return this.readRows()
      .filter((row) => row.sequence < beforeSequence)
      .filter((row) => module === null || row.module === module)
      .filter((row) => normalizeNote(row.note).includes(normalizedText))
      .slice(0, limit);
  }

  findEntry(id: string): EntryRow | undefined {
    return this.readRows().find((row) => row.id === id);
  }

  countEntries(): number {
    return this.readRows().length;
  }

  updateNote(id: string, note: string, updatedAt: string): void {
    this.writeRows(this.rows.map((row) => (row.id === id ? { ...row, note, updatedAt } : row)));
  }

  deleteEntries(ids: string[]): EntryRow[] {
    const deletedRows = ids.flatMap((id) => this.rows.filter((row) => row.id === id));
    this.writeRows(this.rows.filter((row) => !ids.includes(row.id)));
    return deletedRows;
  }

  restoreEntries(rows: EntryRow[]): void {
    this.writeRows(this.mergeRows(rows));
  }

  trimEntries(historyLimit: number): void {
    this.writeRows(this.rows.slice(0, historyLimit));
  }

  clearEntries(): void {
    this.writeRows([]);
  }

  private mergeRows(addedRows: EntryRow[]): EntryRow[] {
    const rows = [...this.rows, ...addedRows];
    if (new Set(rows.map((row) => row.id)).size < rows.length) {
      throw new Error('addedRows contains an id that is already stored');
    }
    return rows.sort((first, second) => second.sequence - first.sequence);
  }

  /** Returns copies, as a database does. */
  private readRows(): EntryRow[] {
    if (this.shouldFailRead) {
      this.shouldFailRead = false;
      throw new Error('Injected read failure');
    }
    return this.rows.map((row) => ({ ...row }));
  }

  private writeRows(rows: EntryRow[]): void {
    if (this.shouldFailWrite) {
      this.shouldFailWrite = false;
      throw new Error('Injected write failure');
    }
    this.rows = rows;
  }
}
