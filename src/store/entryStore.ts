import { createStore, type StoreApi } from 'zustand';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { areInputsEqual, createEntryRow } from '@/services/history/entryRows';
import { parseEntry } from '@/services/history/parseEntry';
import type { Calculation, Inputs, ModuleId } from '@/types/calculation';
import type { DeviceLocale } from '@/types/locale';
import type { CalcEntry, EntryRow, HistoryStore } from '@/types/storage';
import { tryOperation } from '@/utils/tryOperation';
import { createFormatter } from '@/utils/formatter';
import type { DraftState } from './draftStore';
import type { SettingsState } from './settingsStore';

export type SaveOutcome =
  { status: 'saved' | 'unchanged'; entryId: string } | { status: 'noResult' | 'failed' };

/** Each write that returns a boolean returns false when storage fails. */
export interface EntryState {
  /** Increases after every write, so that readers know to reload. */
  revision: number;
  /** An automatic save skips an unchanged draft even if its entry has been deleted. */
  saveDraft(module: ModuleId, trigger: 'manual' | 'automatic'): SaveOutcome;
  /** Saves the calculator's draft, then replaces it. If that save fails, the draft stays. */
  openEntry(entry: CalcEntry): boolean;
  updateNote(id: string, note: string): boolean;
  deleteEntries(ids: string[]): boolean;
  /** Restores the latest deletion. Further calls do nothing. */
  undoDelete(): boolean;
  clearEntries(): boolean;
}

interface Dependencies {
  locale: DeviceLocale;
  createId(): string;
  getHistory(): HistoryStore;
  settingsStore: StoreApi<SettingsState>;
  draftStore: StoreApi<DraftState>;
}

interface SavedInputs {
  id: string;
  inputs: Inputs;
}

export function createEntryStore(dependencies: Dependencies): StoreApi<EntryState> {
  const { locale, createId, getHistory, settingsStore, draftStore } = dependencies;
  const lastSavedByModule = new Map<ModuleId, SavedInputs>();
  let deletedRows: EntryRow[] = [];

  /** Before the first save since launch, the newest stored entry is the last saved one. */
  function findLastSaved(module: ModuleId): SavedInputs | undefined {
    const lastSaved = lastSavedByModule.get(module);
    if (lastSaved) return lastSaved;
    const [newestRow] = getHistory().listEntries({ module, searchText: '', limit: 1 });
    return newestRow && parseEntry(newestRow);
  }

  function saveCalculation(calculation: Calculation, trigger: 'manual' | 'automatic'): SaveOutcome {
    const { module, inputs } = calculation;
    const lastSaved = findLastSaved(module);
    if (lastSaved && areInputsEqual(lastSaved.inputs, inputs)) {
      lastSavedByModule.set(module, lastSaved);
      const isUnchanged = trigger === 'automatic' || getHistory().findEntry(lastSaved.id);
      if (isUnchanged) return { status: 'unchanged', entryId: lastSaved.id };
    }

    const { unitSystem, settings } = settingsStore.getState();
    const formatter = createFormatter(unitSystem, settings.decimals, locale);
    const row = createEntryRow(createId(), calculation, formatter, new Date());
    getHistory().insertEntry(row, settings.historyLimit);
    lastSavedByModule.set(module, { id: row.id, inputs });
    return { status: 'saved', entryId: row.id };
  }

  return createStore<EntryState>((set, get) => {
    const incrementRevision = (): void => set(({ revision }) => ({ revision: revision + 1 }));

    function commitWrite(write: (history: HistoryStore) => void): boolean {
      const { succeeded } = tryOperation(() => write(getHistory()));
      if (succeeded) incrementRevision();
      return succeeded;
    }

    return {
      revision: 0,

      saveDraft: (module, trigger) => {
        const result = tryOperation((): SaveOutcome => {
          const { calculation } = evaluateDraft(draftStore.getState().drafts[module]);
          return calculation ? saveCalculation(calculation, trigger) : { status: 'noResult' };
        });
        if (!result.succeeded) return { status: 'failed' };
        if (result.value.status === 'saved') incrementRevision();
        return result.value;
      },

      openEntry: (entry) => {
        if (get().saveDraft(entry.module, 'automatic').status === 'failed') return false;
        draftStore.getState().loadCalculation(entry);
        settingsStore.getState().showUnitSystem(entry.unitSystem);
        // At the limit, the save above can trim this entry. It is then saved again on leaving.
        const lookup = tryOperation(() => getHistory().findEntry(entry.id));
        if (lookup.succeeded && lookup.value) lastSavedByModule.set(entry.module, entry);
        return true;
      },

      updateNote: (id, note) =>
        commitWrite((history) => history.updateNote(id, note, new Date().toISOString())),

      deleteEntries: (ids) =>
        commitWrite((history) => {
          deletedRows = history.deleteEntries(ids);
        }),

      undoDelete: () =>
        commitWrite((history) => {
          history.restoreEntries(deletedRows);
          deletedRows = [];
        }),

      clearEntries: () =>
        commitWrite((history) => {
          history.clearEntries();
          deletedRows = [];
        }),
    };
  });
}
