import type { PlatformServices } from '@/types/platform';
import type { AppStorage } from '@/types/storage';
import { NewerDatabaseError } from '@/utils/NewerDatabaseError';

function throwFault(): never {
  throw new Error('Fault injected by the "fault" query parameter');
}

const rejectWithFault = async (): Promise<never> => throwFault();
const waitIndefinitely = (): Promise<never> => new Promise(() => {});

function injectStorageFault(storage: AppStorage, fault: string | null): AppStorage {
  const { history } = storage;
  switch (fault) {
    case 'read':
      return { ...storage, history: { ...history, listEntries: throwFault } };
    case 'write':
      return {
        ...storage,
        runInTransaction: throwFault,
        history: { ...history, insertEntry: throwFault, deleteEntries: throwFault },
      };
    case 'corrupt': {
      const [row] = history.deleteEntries(
        history.listEntries({ module: null, searchText: '', limit: 1 }).map(({ id }) => id),
      );
      if (row) history.restoreEntries([{ ...row, outputs: '{' }]);
      return storage;
    }
    default:
      return storage;
  }
}

/** Returns `services` with one stand-in failing, so that each failure state can be seen. */
export function injectFault(services: PlatformServices, fault: string | null): PlatformServices {
  let openCount = 0;
  switch (fault) {
    case 'open':
      // The retry never finishes, which shows the loading state.
      return {
        ...services,
        openStorage: () => (++openCount > 1 ? waitIndefinitely() : rejectWithFault()),
      };
    case 'newer':
      return { ...services, openStorage: () => Promise.reject(new NewerDatabaseError()) };
    case 'copy':
      return { ...services, copyText: rejectWithFault };
    case 'share':
      return { ...services, shareText: rejectWithFault, shareCsv: waitIndefinitely };
    case 'render':
      // The About page reads the version while it renders.
      return Object.defineProperty({ ...services }, 'appVersion', { get: throwFault });
    default:
      return {
        ...services,
        openStorage: async () => injectStorageFault(await services.openStorage(), fault),
      };
  }
}
