import { createStore, type StoreApi } from 'zustand';
import { BUILT_IN_PRESETS, DEFAULT_ASPHALT_DENSITY_PCF } from '@/services/presets';
import type { DeviceLocale, UnitSystem } from '@/types/locale';
import type { MaterialPreset, Settings } from '@/types/settings';
import type { AppStorage } from '@/types/storage';
import { tryOperation } from '@/utils/tryOperation';

/** Each write returns false, and leaves the state unchanged, when storage fails. */
export interface SettingsState {
  settings: Settings;
  presets: MaterialPreset[];
  /** The system on screen. Opening an entry can make it differ from the stored default. */
  unitSystem: UnitSystem;
  loadSettings(storage: AppStorage): void;
  /** Lowering `historyLimit` also trims the history, in the same transaction. */
  updateSettings(changes: Partial<Settings>): boolean;
  /** Changes the system on screen and leaves the stored default alone. */
  showUnitSystem(unitSystem: UnitSystem): void;
  writePreset(preset: MaterialPreset): boolean;
  deletePreset(id: string): boolean;
  /** Restores the asphalt density and the built-in presets. The user's own presets stay. */
  restoreDefaultValues(): boolean;
}

function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    unitSystem: locale.unitSystem,
    decimals: 2,
    asphaltDensityPcf: DEFAULT_ASPHALT_DENSITY_PCF,
    historyLimit: 500,
    appearance: 'system',
    keepScreenOn: false,
  };
}

export function createSettingsStore(
  locale: DeviceLocale,
  getStorage: () => AppStorage,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => {
    function readStoredState(storage: AppStorage): Pick<SettingsState, 'settings' | 'presets'> {
      return {
        settings: storage.settings.readSettings(get().settings),
        presets: storage.presets.listPresets(),
      };
    }

    function commitWrites(writes: (storage: AppStorage) => void): boolean {
      const result = tryOperation(() => {
        const storage = getStorage();
        storage.runInTransaction(() => writes(storage));
        return readStoredState(storage);
      });
      if (result.succeeded) set(result.value);
      return result.succeeded;
    }

    return {
      settings: createDefaultSettings(locale),
      presets: BUILT_IN_PRESETS,
      unitSystem: locale.unitSystem,

      loadSettings: (storage) => {
        const storedState = readStoredState(storage);
        set({ ...storedState, unitSystem: storedState.settings.unitSystem });
      },

      updateSettings: (changes) =>
        commitWrites((storage) => {
          storage.settings.writeSettings({ ...get().settings, ...changes });
          if (changes.historyLimit !== undefined) storage.history.trimEntries(changes.historyLimit);
        }),

      showUnitSystem: (unitSystem) => set({ unitSystem }),

      writePreset: (preset) => commitWrites((storage) => storage.presets.writePreset(preset)),

      deletePreset: (id) => commitWrites((storage) => storage.presets.deletePreset(id)),

      restoreDefaultValues: () =>
        commitWrites((storage) => {
          const asphaltDensityPcf = DEFAULT_ASPHALT_DENSITY_PCF;
          storage.settings.writeSettings({ ...get().settings, asphaltDensityPcf });
          BUILT_IN_PRESETS.forEach((preset) => storage.presets.writePreset(preset));
        }),
    };
  });
}
