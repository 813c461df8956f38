import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database as Connection } from 'sql.js';
import migrations from '@/db/migrations/migrations';
import { openSqliteStorage } from '@/repositories/openSqliteStorage';
import { restoreDraft } from '@/services/drafts/createDraft';
import { parseEntry } from '@/services/history/parseEntry';
import { buildReport, joinHeadline } from '@/services/reports/buildReport';
import { createFormatter } from '@/utils/formatter';
import { NewerDatabaseError } from '@/utils/NewerDatabaseError';
import { DRAFT_DEFAULTS, getCalculation } from '../support/draftBuilder';
import { listRows } from '../support/entryRows';
import { US_LOCALE } from '../support/locales';
import { openTestDatabase } from '../support/sqlite';

const FORMAT_1_DUMP = readFileSync(path.join(__dirname, '../fixtures/format-1.sql'), 'utf8');

async function loadFixture(): ReturnType<typeof openTestDatabase> {
  const opened = await openTestDatabase();
  opened.connection.exec(FORMAT_1_DUMP);
  return opened;
}

async function openFixture(): ReturnType<typeof openSqliteStorage> {
  return openSqliteStorage((await loadFixture()).database);
}

function selectEntryColumns(connection: Connection) {
  return connection.exec('SELECT sequence, id, note, createdAt, updatedAt FROM CalcEntry');
}

afterEach(() => jest.restoreAllMocks());

describe('a format 1 database', () => {
  test('keeps the identity, note and timestamps of every entry', async () => {
    const { connection, database } = await loadFixture();
    const originalColumns = selectEntryColumns(connection);
    await openSqliteStorage(database);
    expect(selectEntryColumns(connection)).toEqual(originalColumns);
  });

  test('every entry is readable and shows its result', async () => {
    const headlines = listRows((await openFixture()).history).map((row) => {
      const entry = parseEntry(row);
      const formatter = createFormatter(entry.unitSystem, 2, US_LOCALE);
      return joinHeadline(buildReport(entry, formatter).headline);
    });
    expect(headlines.reverse()).toEqual([
      '131.54 t',
      '298.58 tons',
      '522.00 tons',
      '2,613.33 tons',
      '2,770.13 tons',
      '9 trucks',
      '9 trucks',
      '66.67 yd³ bank',
      '1,700 yd³ bank',
      '488.89 yd³ bank',
      '25.00%',
      '−2.00%',
    ]);
  });

  test('every entry reopens in its calculator with the stored inputs', async () => {
    const entries = listRows((await openFixture()).history).map(parseEntry);
    const calculations = entries.map((entry) =>
      getCalculation(restoreDraft(entry, DRAFT_DEFAULTS)),
    );
    expect(calculations.map(({ inputs }) => inputs)).toEqual(entries.map(({ inputs }) => inputs));
  });

  test('a note with accents and emoji is still searchable', async () => {
    const rows = listRows((await openFixture()).history, { searchText: 'étape' });
    expect(rows.map(({ note }) => note)).toEqual(['ÉTAPE 2, côté nord 🚧']);
  });

  test('keeps the settings', async () => {
    expect((await openFixture()).settings.readSettings({})).toEqual({
      unitSystem: 'metric',
      decimals: 3,
      asphaltDensityPcf: 148,
      historyLimit: 1000,
      appearance: 'dark',
      keepScreenOn: true,
    });
  });

  test('keeps the preset of the user', async () => {
    const presets = (await openFixture()).presets.listPresets();
    expect(presets.filter(({ builtIn }) => !builtIn)).toMatchObject([
      { module: 'base', name: 'Béton recyclé', density: 128 },
    ]);
  });
});

describe('an unusable database is rejected and left unchanged', () => {
  test('after a migration that fails midway', async () => {
    const { entries } = migrations.journal;
    const lastEntry = entries.at(-1);
    const addedEntry = { ...lastEntry, idx: lastEntry.idx + 1, when: lastEntry.when + 1 };
    jest.replaceProperty(migrations.journal, 'entries', [...entries, addedEntry]);
    jest.replaceProperty(migrations, 'migrations', {
      ...migrations.migrations,
      [`m${String(addedEntry.idx).padStart(4, '0')}`]:
        'DELETE FROM CalcEntry;--> statement-breakpoint\nDROP TABLE Absent;',
    });
    const { connection, database } = await loadFixture();
    const originalBytes = connection.export();

    await expect(openSqliteStorage(database)).rejects.toThrow('DROP TABLE Absent');
    expect(Buffer.compare(connection.export(), originalBytes)).toBe(0);
  });

  test('when it comes from a newer version of the app', async () => {
    const { connection, database } = await loadFixture();
    connection.run(
      `INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9999999999999)`,
    );
    const originalBytes = connection.export();

    await expect(openSqliteStorage(database)).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(Buffer.compare(connection.export(), originalBytes)).toBe(0);
  });

  test('when the file is not a database', async () => {
    const bytes = Uint8Array.from(Buffer.from('This is not SQLite. '.repeat(100)));
    const { connection, database } = await openTestDatabase(bytes);
    // sql.js cannot export such a file, so the test verifies that no write was attempted.
    const prepare = jest.spyOn(connection, 'prepare');

    await expect(openSqliteStorage(database)).rejects.toThrow('not a database');
    expect(prepare.mock.calls).toEqual([[expect.stringMatching(/^SELECT/)]]);
  });
});
