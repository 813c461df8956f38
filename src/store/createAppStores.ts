import type { StoreApi } from 'zustand';
import type { PlatformServices } from '@/types/platform';
import type { DeviceLocale } from '@/types/locale';
import type { AppStorage, HistoryStore } from '@/types/storage';
import { createDraftStore, type DraftState } from './draftStore';
import { createEntryStore, type EntryState } from './entryStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStorageStore, type StorageState } from './storageStore';

/** The state of one launch of the app. */
export interface AppStores {
  services: PlatformServices;
  locale: DeviceLocale;
  /** Throws while the database is not open. */
  getHistory(): HistoryStore;
  storageStore: StoreApi<StorageState>;
  settingsStore: StoreApi<SettingsState>;
  draftStore: StoreApi<DraftState>;
  entryStore: StoreApi<EntryState>;
}

export function createAppStores(services: PlatformServices): AppStores {
  const locale = services.getLocale();
  const getStorage = (): AppStorage => storageStore.getState().getStorage();
  const getHistory = (): HistoryStore => getStorage().history;

  const settingsStore = createSettingsStore(locale, getStorage);
  const storageStore = createStorageStore(services, settingsStore.getState().loadSettings);
  const draftStore = createDraftStore(() => {
    const { settings, presets } = settingsStore.getState();
    const { asphaltDensityPcf } = settings;
    return { asphaltDensityPcf, presets, currencyCode: locale.currencyCode };
  });
  const { createId } = services;
  const entryStore = createEntryStore({ locale, createId, getHistory, settingsStore, draftStore });

  settingsStore.subscribe(draftStore.getState().refreshUneditedDrafts);
  return { services, locale, getHistory, storageStore, settingsStore, draftStore, entryStore };
}
