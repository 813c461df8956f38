import { createStore, type StoreApi } from 'zustand';
import { MODULE_IDS } from '@/services/calculators';
import { createDraft, restoreDraft } from '@/services/drafts/createDraft';
import type { Calculation, ModuleId } from '@/types/calculation';
import type { Draft } from '@/types/draft';
import type { DraftDefaults } from '@/types/settings';

export interface DraftState {
  drafts: Record<ModuleId, Draft>;
  updateDraft(module: ModuleId, edit: (draft: Draft) => Draft): void;
  /** Restores the defaults, and returns false if the draft already held them. */
  resetDraft(module: ModuleId): boolean;
  loadCalculation(calculation: Calculation): void;
  /** Applies changed defaults to the drafts that the user has not edited. */
  refreshUneditedDrafts(): void;
}

export function createDraftStore(getDefaults: () => DraftDefaults): StoreApi<DraftState> {
  const editedModules = new Set<ModuleId>();
  const createDefaultDraft = (module: ModuleId): Draft => createDraft(module, getDefaults());

  function applyDefaults(module: ModuleId): void {
    store.setState(({ drafts }) => ({
      drafts: { ...drafts, [module]: createDefaultDraft(module) },
    }));
  }

  const store = createStore<DraftState>((set, get) => ({
    drafts: {
      asphalt: createDefaultDraft('asphalt'),
      base: createDefaultDraft('base'),
      truck: createDefaultDraft('truck'),
      trench: createDefaultDraft('trench'),
      grade: createDefaultDraft('grade'),
    },

    updateDraft: (module, edit) => {
      editedModules.add(module);
      set(({ drafts }) => ({ drafts: { ...drafts, [module]: edit(drafts[module]) } }));
    },

    resetDraft: (module) => {
      const isEdited = editedModules.delete(module);
      if (isEdited) applyDefaults(module);
      return isEdited;
    },

    loadCalculation: (calculation) =>
      get().updateDraft(calculation.module, () => restoreDraft(calculation, getDefaults())),

    refreshUneditedDrafts: () =>
      MODULE_IDS.filter((module) => !editedModules.has(module)).forEach(applyDefaults),
  }));
  return store;
}
