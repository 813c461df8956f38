import type { Database as Connection } from 'sql.js';
import { openSqliteStorage } from '@/repositories/openSqliteStorage';
import type { MaterialPreset, Settings } from '@/types/settings';
import type { AppStorage } from '@/types/storage';
import { createRow, listIds } from '../support/entryRows';
import { openTestDatabase } from '../support/sqlite';

const FALLBACK_SETTINGS: Settings = {
  unitSystem: 'imperial',
  decimals: 2,
  asphaltDensityPcf: 145,
  historyLimit: 500,
  appearance: 'system',
  keepScreenOn: false,
};

const EDITED_SETTINGS: Settings = {
  unitSystem: 'metric',
  decimals: 0,
  asphaltDensityPcf: 149.827105,
  historyLimit: 50,
  appearance: 'dark',
  keepScreenOn: true,
};

const USER_PRESET: MaterialPreset = {
  id: 'a-user-preset',
  module: 'base',
  name: 'Recycled concrete',
  density: 128.5,
  swellPct: null,
  builtIn: false,
};

let connection: Connection;
let storage: AppStorage;

async function openStorage(bytes?: Uint8Array): Promise<void> {
  const opened = await openTestDatabase(bytes);
  connection = opened.connection;
  storage = await openSqliteStorage(opened.database);
}

function reopenStorage(): Promise<void> {
  return openStorage(connection.export());
}

beforeEach(() => openStorage());

describe('settings', () => {
  test('a new database returns the fallback', () => {
    expect(storage.settings.readSettings(FALLBACK_SETTINGS)).toEqual(FALLBACK_SETTINGS);
  });

  test('the last write survives a restart', async () => {
    storage.settings.writeSettings(FALLBACK_SETTINGS);
    storage.settings.writeSettings(EDITED_SETTINGS);
    await reopenStorage();
    expect(storage.settings.readSettings(FALLBACK_SETTINGS)).toEqual(EDITED_SETTINGS);
  });

  test('only an invalid value comes from the fallback', () => {
    storage.settings.writeSettings(EDITED_SETTINGS);
    connection.run(`UPDATE Settings SET decimals = 9, appearance = 'sepia'`);
    expect(storage.settings.readSettings(FALLBACK_SETTINGS)).toEqual({
      ...EDITED_SETTINGS,
      decimals: 2,
      appearance: 'system',
    });
  });
});

describe('presets', () => {
  test('a new database has the built-in materials and soils', () => {
    const presets = storage.presets.listPresets();
    expect(presets.map(({ name, density, swellPct }) => [name, density, swellPct])).toEqual([
      ['Aggregate base', 140, null],
      ['Subbase', 135, null],
      ['Crushed stone', 125, null],
      ['Gravel', 130, null],
      ['Sand', 100, 12],
      ['Common earth', 126, 25],
      ['Clay', 115, 35],
      ['Rock', 174, 50],
    ]);
  });

  test('a restart neither duplicates a built-in preset nor resets an edited one', async () => {
    const [first, ...others] = storage.presets.listPresets();
    storage.presets.writePreset({ ...first, density: 138 });
    await reopenStorage();
    expect(storage.presets.listPresets()).toEqual([{ ...first, density: 138 }, ...others]);
  });

  test('a user preset follows the built-in ones', () => {
    storage.presets.writePreset(USER_PRESET);
    expect(storage.presets.listPresets().slice(8)).toEqual([USER_PRESET]);
  });

  test('deletePreset removes only its preset', () => {
    const builtInPresets = storage.presets.listPresets();
    storage.presets.writePreset(USER_PRESET);
    storage.presets.deletePreset(USER_PRESET.id);
    expect(storage.presets.listPresets()).toEqual(builtInPresets);
  });

  test('an invalid row is not listed', () => {
    storage.presets.writePreset({ ...USER_PRESET, density: -1 });
    expect(storage.presets.listPresets()).toHaveLength(8);
  });
});

describe('transactions', () => {
  test('a failed trim rolls back the insert', () => {
    storage.history.insertEntry(createRow('a'), 1);
    connection.run(
      `CREATE TRIGGER fail_delete BEFORE DELETE ON CalcEntry BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );
    expect(() => storage.history.insertEntry(createRow('b'), 1)).toThrow('full');
    expect(listIds(storage.history)).toEqual(['a']);
  });

  test('the next insert works after a failed one', () => {
    connection.run('PRAGMA query_only = ON');
    expect(() => storage.history.insertEntry(createRow('a'), 50)).toThrow();
    connection.run('PRAGMA query_only = OFF');
    storage.history.insertEntry(createRow('b'), 50);
    expect(listIds(storage.history)).toEqual(['b']);
  });

  test('runInTransaction commits writes that have their own transaction', async () => {
    storage.runInTransaction(() => storage.history.insertEntry(createRow('a'), 50));
    await reopenStorage();
    expect(listIds(storage.history)).toEqual(['a']);
  });

  test('runInTransaction rolls back every write when one throws', () => {
    storage.history.insertEntry(createRow('a'), 50);
    const writeAndFail = () => {
      storage.settings.writeSettings(EDITED_SETTINGS);
      storage.history.deleteEntries(['a']);
      throw new Error('Injected write failure');
    };
    expect(() => storage.runInTransaction(writeAndFail)).toThrow('Injected write failure');
    expect(storage.settings.readSettings(FALLBACK_SETTINGS)).toEqual(FALLBACK_SETTINGS);
    expect(listIds(storage.history)).toEqual(['a']);
  });
});

describe('query plans', () => {
  test.each([
    [null, 'lane', 'CalcEntry_search'],
    ['trench', 'lane', 'CalcEntry_search'],
    ['trench', '', 'CalcEntry_module'],
  ] as const)('module %s with search %j reads %s in order', (module, searchText, indexName) => {
    const prepare = jest.spyOn(connection, 'prepare');
    listIds(storage.history, { module, searchText });
    const [[query]] = prepare.mock.calls;
    const [plan] = connection.exec(`EXPLAIN QUERY PLAN ${query}`);
    expect(plan.values.map((step) => step.at(-1))).toEqual([expect.stringContaining(indexName)]);
  });
});
