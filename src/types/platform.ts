import type { DeviceLocale } from './locale';
import type { Appearance } from './settings';
import type { AppStorage } from './storage';

export type HapticEffect = 'light' | 'success';

/** In points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export interface PlatformServices {
  appVersion: string;
  getLocale(): DeviceLocale;
  openStorage(): Promise<AppStorage>;
  createId(): string;
  /** Rejects when the clipboard refuses the text. */
  copyText(text: string): Promise<void>;
  playHaptic(effect: HapticEffect): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenOn(): () => void;
  hideSplashScreen(): void;
  /** Themes what the system draws: the keypad, the share sheet and the window background. */
  applyAppearance(appearance: Appearance, backgroundColor: string): void;
  /** The share methods resolve when the user shares or cancels, and reject on a failure. */
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Opens no share sheet if `signal` aborts while the PDF is being printed. */
  sharePdf(fileName: string, html: string, page: PageLayout, signal: AbortSignal): Promise<void>;
}
