import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as Connection } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { openSqliteStorage } from '@/repositories/openSqliteStorage';
import type { DeviceLocale } from '@/types/locale';
import type { AppStorage } from '@/types/storage';
import { insertSampleEntries } from './sampleEntries';

const CACHE_NAME = 'roadbed-preview';
const STORAGE_KEY = 'roadbed-preview-database';

async function openConnection(bytes?: Uint8Array): Promise<Connection> {
  const { Database } = await initSqlJs();
  return new Database(bytes);
}

/** Opens sql.js from localStorage, and writes it back after each write. */
export async function openPersistentStorage(): Promise<AppStorage> {
  const storedText = localStorage.getItem(STORAGE_KEY) ?? '';
  const connection = await openConnection(
    Uint8Array.from(storedText, (character) => character.charCodeAt(0)),
  );
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveDatabase(): void {
    const characters = Array.from(connection.export(), (byte) => String.fromCharCode(byte));
    localStorage.setItem(STORAGE_KEY, characters.join(''));
  }

  // The export waits for the next task, when the write's transaction has ended.
  function logQuery(query: string): void {
    if (/^select/i.test(query)) return;
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveDatabase, 0);
  }

  return openSqliteStorage(drizzle(connection, { logger: { logQuery } }));
}

async function createSampleDatabase(entryCount: number, locale: DeviceLocale): Promise<Response> {
  const connection = await openConnection();
  insertSampleEntries(await openSqliteStorage(drizzle(connection)), entryCount, locale);
  return new Response(new Uint8Array(connection.export()));
}

/**
 * Opens a throwaway copy of a sample database. The file is cached for the day, so that a reload
 * measures opening it and not generating it.
 */
export async function openSampleStorage(
  entryCount: number,
  locale: DeviceLocale,
): Promise<AppStorage> {
  const cache = await caches.open(CACHE_NAME);
  const path = `/samples/${new Date().toDateString()}/${entryCount}`;
  let file = await cache.match(path);
  if (!file) {
    file = await createSampleDatabase(entryCount, locale);
    await cache.put(path, file.clone());
  }
  return openSqliteStorage(drizzle(await openConnection(new Uint8Array(await file.arrayBuffer()))));
}
