import { getCalendars, getLocales } from 'expo-localization';
import { GERMAN_LOCALE, US_LOCALE } from '../../../test/support/locales';
import { getDeviceLocale } from '../deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const UNREPORTED_SETTINGS = {
  languageTag: 'en-US',
  regionCode: null,
  decimalSeparator: null,
  digitGroupingSeparator: null,
  currencyCode: null,
  currencySymbol: null,
  measurementSystem: null,
};

function readLocale(reportedSettings, uses24hourClock = null) {
  jest.mocked(getLocales).mockReturnValue([{ ...UNREPORTED_SETTINGS, ...reportedSettings }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
  return getDeviceLocale();
}

test('maps every setting of a German phone', () => {
  const reportedSettings = {
    languageTag: 'de-DE',
    regionCode: 'DE',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
    currencyCode: 'EUR',
    currencySymbol: '€',
    measurementSystem: 'metric',
  };
  expect(readLocale(reportedSettings, true)).toEqual(GERMAN_LOCALE);
});

test('unreported settings take the US values', () => {
  expect(readLocale({})).toEqual(US_LOCALE);
});

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
])('the measurement system "%s" is %s', (measurementSystem, expectedSystem) => {
  expect(readLocale({ measurementSystem }).unitSystem).toBe(expectedSystem);
});

test('an unreported group separator differs from the decimal mark', () => {
  expect(readLocale({ decimalSeparator: ',' }).groupSeparator).toBe('.');
});
