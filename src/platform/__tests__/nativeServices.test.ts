import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';
import { openSqliteStorage } from '@/repositories/openSqliteStorage';
import { nativeServices } from '../nativeServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('@/repositories/openSqliteStorage', () => ({ openSqliteStorage: jest.fn() }));

test('an accepted copy resolves', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(true);
  await nativeServices.copyText('145.00 tons');
  expect(setStringAsync).toHaveBeenLastCalledWith('145.00 tons');
});

test('a refused copy rejects', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);
  await expect(nativeServices.copyText('145.00 tons')).rejects.toThrow();
});

test('releasing one keepScreenOn leaves another active', () => {
  const releaseFirst = nativeServices.keepScreenOn();
  nativeServices.keepScreenOn();
  releaseFirst();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the appearance "%s" sets the color scheme "%s"', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  nativeServices.applyAppearance(appearance, '#000000');
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

describe('openStorage', () => {
  let connection;

  beforeEach(() => {
    connection = { execAsync: jest.fn() };
    jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  });

  test('puts an accepted database in WAL mode', async () => {
    await nativeServices.openStorage();
    expect(connection.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
  });

  test('does not write to a refused database', async () => {
    jest.mocked(openSqliteStorage).mockRejectedValueOnce(new Error('Injected open failure'));
    await expect(nativeServices.openStorage()).rejects.toThrow('Injected open failure');
    expect(connection.execAsync).not.toHaveBeenCalled();
  });
});
