import { drizzle } from 'drizzle-orm/expo-sqlite';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { openSqliteStorage } from '@/repositories/openSqliteStorage';
import type { AppStorage } from '@/types/storage';
import { getDeviceLocale } from './deviceLocale';
import { playHaptic } from './haptics';
import type { PlatformServices } from '@/types/platform';
import { shareCsv, sharePdf, shareText } from './sharing';

const DATABASE_NAME = 'roadbed.db';

async function openStorage(): Promise<AppStorage> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  const storage = await openSqliteStorage(drizzle(connection));
  // Set last, so that a database which the app refuses is not written to.
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return storage;
}

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
}

function keepScreenOn(): () => void {
  const tag = randomUUID();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}

export const nativeServices: PlatformServices = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLocale: getDeviceLocale,
  openStorage,
  createId: randomUUID,
  copyText,
  playHaptic,
  keepScreenOn,
  hideSplashScreen: SplashScreen.hide,
  applyAppearance: (appearance, backgroundColor) => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
  shareText,
  shareCsv,
  sharePdf,
};
