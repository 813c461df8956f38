import type { DeviceLocale } from '@/types/locale';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  decimalMark: '.',
  groupSeparator: ',',
  currencyCode: 'USD',
  currencySymbol: '$',
  unitSystem: 'imperial',
  uses24HourClock: false,
};

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  decimalMark: ',',
  groupSeparator: '.',
  currencyCode: 'EUR',
  currencySymbol: '€',
  unitSystem: 'metric',
  uses24HourClock: true,
};
