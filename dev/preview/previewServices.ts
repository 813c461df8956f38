import type { PlatformServices } from '@/types/platform';
import type { DeviceLocale } from '@/types/locale';
import { getCurrencySymbol } from '@/utils/currency';
import appConfig from '../../app.json';
import { injectFault } from './injectFault';
import type { PreviewOptions } from './previewOptions';
import { openPersistentStorage, openSampleStorage } from './previewStorage';

const CURRENCIES_BY_REGION: Record<string, string> = { US: 'USD', CA: 'CAD', GB: 'GBP', AU: 'AUD' };

function getBrowserLocale(): DeviceLocale {
  const languageTag = navigator.language;
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? 'US';
  const parts = new Intl.NumberFormat(languageTag).formatToParts(10000.5);
  const currencyCode = CURRENCIES_BY_REGION[regionCode] ?? 'EUR';
  return {
    languageTag,
    regionCode,
    decimalMark: parts.find(({ type }) => type === 'decimal')?.value === ',' ? ',' : '.',
    groupSeparator: parts.find(({ type }) => type === 'group')?.value ?? ',',
    currencyCode,
    currencySymbol: getCurrencySymbol(currencyCode, languageTag),
    unitSystem: regionCode === 'US' ? 'imperial' : 'metric',
    uses24HourClock: regionCode !== 'US',
  };
}

function createFileUrl(content: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }));
}

async function downloadFile(fileName: string, content: string): Promise<void> {
  const href = createFileUrl(content, 'text/plain');
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Browser stand-ins for the phone's services. */
export function createPreviewServices({ sampleCount, fault }: PreviewOptions): PlatformServices {
  const locale = getBrowserLocale();
  const services: PlatformServices = {
    appVersion: appConfig.expo.version,
    getLocale: () => locale,
    openStorage: () =>
      sampleCount === null ? openPersistentStorage() : openSampleStorage(sampleCount, locale),
    createId: () => crypto.randomUUID(),
    copyText: (text) => navigator.clipboard.writeText(text),
    playHaptic: () => {},
    keepScreenOn: () => () => {},
    hideSplashScreen: () => performance.mark('splash-hidden'),
    applyAppearance: (_appearance, backgroundColor) => {
      document.body.style.backgroundColor = backgroundColor;
    },
    shareText: (text) => downloadFile('Roadbed message.txt', text),
    shareCsv: downloadFile,
    sharePdf: async (_fileName, html) => void window.open(createFileUrl(html, 'text/html')),
  };
  return injectFault(services, fault);
}
