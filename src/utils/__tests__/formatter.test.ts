import type { Quantity } from '@/types/units';
import { IMPERIAL_FORMATTER, METRIC_FORMATTER } from '../../../test/support/draftBuilder';
import { GERMAN_LOCALE, US_LOCALE } from '../../../test/support/locales';
import { createFormatter } from '../formatter';
import { joinFigure } from '../text';

const FOOT = 0.3048;
const SHORT_TON = 907.18474;
const PCF = 16.018463373960138;

describe('formatResult', () => {
  test.each<[number, Quantity, string]>([
    [145 * SHORT_TON, 'mass', '145.00 tons'],
    [25, 'percent', '25.00%'],
    [Math.PI / 4, 'angle', '45.00°'],
    [12_000 * FOOT ** 2, 'area', '12,000 ft²'],
    [12.001 * FOOT, 'length', '12 ft'],
    [4, 'ratio', '1:4'],
    [1.5, 'slope', '1.50H:1V'],
    [1, 'trucks', '1 truck'],
    [2, 'trucks', '2 trucks'],
    [-25, 'percent', '−25.00%'],
    [-0, 'percent', '0.00%'],
    [1e22, 'count', '10,000,000,000,000,000,000,000'],
    [100 * FOOT, 'elevation', '100.00 ft'],
    [-0.001 * FOOT, 'elevation', '0.00 ft'],
  ])('formats %d as an imperial %s: %s', (siValue, quantity, expectedText) => {
    expect(joinFigure(IMPERIAL_FORMATTER.formatResult(siValue, quantity))).toBe(expectedText);
  });

  test.each<[number, Quantity, string]>([
    [17.5, 'volume', '17.50 m³'],
    [300, 'volume', '300 m³'],
    [42_000, 'mass', '42.00 t'],
    [100, 'elevation', '100.000 m'],
  ])('formats %d as a metric %s: %s', (siValue, quantity, expectedText) => {
    expect(joinFigure(METRIC_FORMATTER.formatResult(siValue, quantity))).toBe(expectedText);
  });

  test.each([
    [18.125, 2, '18.13'],
    [1.005, 2, '1.01'],
    [-1.005, 2, '−1.01'],
    [18.1249, 2, '18.12'],
    [2.5, 0, '3'],
    [999.995, 2, '1,000.00'],
    [8.33333, 4, '8.3333'],
    [0.4, 0, '0.4'],
    [0.004, 2, '0.004'],
    [-0.004, 2, '−0.004'],
    [1e-9, 2, '<0.000001'],
  ])('rounds %d at %i decimals to %s', (percent, decimals, expectedText) => {
    const formatter = createFormatter('metric', decimals, US_LOCALE);
    expect(formatter.formatResult(percent, 'percent').text).toBe(expectedText);
  });

  test('rounds up a tie that is the difference of two large values', () => {
    expect(METRIC_FORMATTER.formatResult(100_000.015 - 100_000, 'percent').text).toBe('0.02');
  });

  test('keeps survey decimals for an elevation at 0 decimals', () => {
    const formatter = createFormatter('imperial', 0, US_LOCALE);
    expect(formatter.formatResult(98.8 * FOOT, 'elevation').text).toBe('98.80');
  });

  test.each([
    [GERMAN_LOCALE, '1.234.567,50'],
    [{ ...GERMAN_LOCALE, groupSeparator: '\u202f' }, '1\u202f234\u202f567,50'],
  ])('uses the separators of the phone (%#)', (locale, expectedText) => {
    const formatter = createFormatter('metric', 2, locale);
    expect(formatter.formatResult(1_234_567.5, 'volume').text).toBe(expectedText);
  });
});

describe('formatInput', () => {
  test.each<[number, Quantity, string]>([
    [1000 * FOOT, 'length', '1,000 ft'],
    [2.125 * 0.0254, 'thickness', '2.125 in'],
    [1238.28 * FOOT, 'station', '12+38.28'],
    [50 * FOOT, 'station', '0+50'],
    [1299.999 * FOOT, 'station', '13+00'],
    [100 * FOOT, 'elevation', '100.00 ft'],
    [100.125 * FOOT, 'elevation', '100.125 ft'],
  ])('shows %d as the %s %s, whatever the decimal setting', (siValue, quantity, expectedText) => {
    const formatter = createFormatter('imperial', 0, US_LOCALE);
    expect(joinFigure(formatter.formatInput(siValue, quantity))).toBe(expectedText);
  });

  test.each([
    [2340, '2+340'],
    [5.5, '0+005.500'],
  ])('shows the chainage %d as %s', (distance, expectedText) => {
    expect(METRIC_FORMATTER.formatInput(distance, 'station').text).toBe(expectedText);
  });
});

describe('formatFieldText', () => {
  test.each<[number, Quantity, string]>([
    [145 * PCF, 'density', '2323'],
    [2400.5, 'density', '2400.5'],
    [12 * FOOT, 'length', '3.6576'],
    [10_000, 'length', '10000'],
    [1 / 3, 'length', '0.333333'],
    [1e-7, 'length', '0.0000001'],
    [0, 'percent', '0'],
  ])('writes %d in a metric %s field as %s', (siValue, quantity, expectedText) => {
    expect(METRIC_FORMATTER.formatFieldText(siValue, quantity)).toBe(expectedText);
  });

  test('writes the decimal mark of the phone and no grouping', () => {
    const formatter = createFormatter('metric', 2, GERMAN_LOCALE);
    expect(formatter.formatFieldText(1250.5, 'length')).toBe('1250,5');
  });
});

test.each([
  [25 / 3, '8.33'],
  [8.001, '8.001'],
  [8.999, '8.999'],
  [10.000000000000002, '10'],
])('formatUnroundedCount shows %d as %s', (count, expectedText) => {
  const formatter = createFormatter('imperial', 0, US_LOCALE);
  expect(formatter.formatUnroundedCount(count).text).toBe(expectedText);
});

test.each([
  ['USD', US_LOCALE, '$12,325.00'],
  ['EUR', US_LOCALE, '€12,325.00'],
  ['EUR', GERMAN_LOCALE, '12.325,00\u00a0€'],
])('formatMoney writes %s as the phone does (%#)', (currencyCode, locale, expectedText) => {
  const formatter = createFormatter('metric', 2, locale);
  expect(formatter.formatMoney(12_325, currencyCode).text).toBe(expectedText);
});

test('formatMoney shows the amount where the locale has its own digits', () => {
  const formatter = createFormatter('metric', 2, { ...US_LOCALE, languageTag: 'my-MM' });
  expect(formatter.formatMoney(12_325, 'MMK').text).toContain('12,325.00');
});
