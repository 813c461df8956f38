import { createStore, type StoreApi } from 'zustand';
import type { PlatformServices } from '@/types/platform';
import type { AppStorage } from '@/types/storage';
import { NewerDatabaseError } from '@/utils/NewerDatabaseError';

export interface StorageState {
  status: 'opening' | 'open' | 'failed' | 'newerVersion';
  /** Opens the database, or retries after a failure. It never rejects. */
  openStorage(): Promise<void>;
  /** Throws unless `status` is 'open', like any other failed read or write. */
  getStorage(): AppStorage;
}

/** `loadStoredState` runs before the status becomes 'open'; if it throws, the open fails. */
export function createStorageStore(
  services: PlatformServices,
  loadStoredState: (storage: AppStorage) => void,
): StoreApi<StorageState> {
  let storage: AppStorage | undefined;

  return createStore<StorageState>((set, get) => ({
    status: 'opening',

    openStorage: async () => {
      set({ status: 'opening' });
      try {
        const openedStorage = await services.openStorage();
        loadStoredState(openedStorage);
        storage = openedStorage;
        set({ status: 'open' });
      } catch (error) {
        set({ status: error instanceof NewerDatabaseError ? 'newerVersion' : 'failed' });
      }
    },

    getStorage: () => {
      if (!storage) throw new Error(`Storage is unavailable: status is "${get().status}"`);
      return storage;
    },
  }));
}
