import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/types/locale';

/** Reads the phone's regional settings. A setting that it does not report takes the US value. */
export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const decimalMark = locale.decimalSeparator === ',' ? ',' : '.';
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode ?? 'US',
    decimalMark,
    groupSeparator: locale.digitGroupingSeparator ?? (decimalMark === '.' ? ',' : '.'),
    currencyCode: locale.currencyCode ?? 'USD',
    currencySymbol: locale.currencySymbol ?? '$',
    // The UK reports its own system for miles, but its road work is metric.
    unitSystem: (locale.measurementSystem ?? 'us') === 'us' ? 'imperial' : 'metric',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}
