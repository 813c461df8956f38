import type { PlatformServices } from '@/types/platform';
import { openSqliteStorage } from '@/repositories/openSqliteStorage';
import { US_LOCALE } from './locales';
import { openTestDatabase } from './sqlite';

let idCount = 0;

/**
 * Returns mock platform services over one real SQLite database. Rendering the app again with the
 * same services reopens that database from its bytes, as a restart does. `history` replaces the
 * SQLite history store.
 */
export function createTestServices({ locale = US_LOCALE, history } = {}) {
  let connection;

  async function openStorage() {
    const opened = await openTestDatabase(connection?.export());
    connection = opened.connection;
    const storage = await openSqliteStorage(opened.database);
    return history ? { ...storage, history } : storage;
  }

  const services = {
    appVersion: '1.2.3',
    getLocale: () => locale,
    openStorage: jest.fn(openStorage),
    createId: () => `id-${++idCount}`,
    copyText: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    keepScreenOn: jest.fn(() => jest.fn()),
    hideSplashScreen: jest.fn(),
    applyAppearance: jest.fn(),
    shareText: jest.fn(async () => {}),
    shareCsv: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
  } satisfies PlatformServices;
  return { ...services, getConnection: () => connection };
}
