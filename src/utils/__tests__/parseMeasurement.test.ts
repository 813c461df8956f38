import type { DeviceLocale } from '@/types/locale';
import type { Quantity } from '@/types/units';
import { GERMAN_LOCALE, US_LOCALE } from '../../../test/support/locales';
import { parseMeasurement } from '../parseMeasurement';

const FOOT = 0.3048;
const INCH = 0.0254;

function parseImperial(text: string, quantity: Quantity = 'length') {
  return parseMeasurement(text, quantity, 'imperial', US_LOCALE);
}

function parseMetric(text: string, quantity: Quantity = 'length', locale = US_LOCALE) {
  return parseMeasurement(text, quantity, 'metric', locale);
}

function matchValue(expectedValue: number) {
  return expect.objectContaining({ status: 'valid', value: expect.closeTo(expectedValue, 9) });
}

describe.each([US_LOCALE, GERMAN_LOCALE])('numbers on a $languageTag phone', (locale) => {
  test.each([
    ['3,5', 3.5],
    ['3.5', 3.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['  3.5 ', 3.5],
    ['007', 7],
    ['+5', 5],
    ['-5', -5],
    ['−5', -5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,000,000', 1e6],
    ['1.000.000', 1e6],
    ['1,00,000', 1e5],
    ['1 000', 1000],
    ['1\u00a0000', 1000],
    ['1\u202f000,5', 1000.5],
    ['0,250', 0.25],
    ['0.250', 0.25],
    ['1250,500', 1250.5],
    ['1,2505', 1.2505],
    ['١٢٫٥', 12.5],
    ['۱۲۳', 123],
    ['१२.५', 12.5],
    ['１２．５', 12.5],
    ['\u200f12\u200e', 12],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseMetric(text, 'length', locale)).toEqual(matchValue(expectedValue));
  });

  // prettier-ignore
  test.each([
    '12abc', 'abc', '4:1', '0x10', '1e3', '12+50', '1.2.3', '1,2,3', '1,000 000', '12 5', '1..5',
    '--5', '5-', '12-6', '3x4', '10²', 'NaN', 'Infinity', '1/0', '0/0', '$5', '3 m 5', '1\n2',
  ])('rejects %j', (text) => {
    expect(parseMetric(text, 'length', locale).status).toBe('invalid');
  });
});

test.each(['', '   ', '\u00a0', '\u200b'])('%j is blank', (text) => {
  expect(parseImperial(text)).toEqual({ status: 'blank' });
});

test('a negative zero is a plain zero', () => {
  expect(parseImperial('-0')).toMatchObject({ value: 0 });
});

test('refuses a 100,000-character paste', () => {
  expect(parseImperial('1'.repeat(100_000))).toEqual({
    status: 'invalid',
    message: 'That is too long to be a number',
    isIncomplete: false,
  });
});

describe('three digits after one mark', () => {
  test.each<[string, DeviceLocale, string[]]>([
    ['1,250', US_LOCALE, ['1250', '1.25']],
    ['1,000', US_LOCALE, ['1000', '1']],
    ['999,125', US_LOCALE, ['999125', '999.125']],
    ['-1,250', US_LOCALE, ['-1250', '-1.25']],
    ['2,640 ft', US_LOCALE, ['2640 ft', '2.64 ft']],
    ['1.250', GERMAN_LOCALE, ['1250', '1,25']],
  ])('%j has two readings when the mark is not the phone’s', (text, locale, readings) => {
    expect(parseMetric(text, 'length', locale)).toEqual({ status: 'ambiguous', readings });
  });

  test.each<[string, DeviceLocale]>([
    ['1.250', US_LOCALE],
    ['1,250', GERMAN_LOCALE],
  ])('%j is a decimal when the mark is the phone’s', (text, locale) => {
    expect(parseMetric(text, 'length', locale)).toEqual(matchValue(1.25));
  });
});

describe('feet, inches and fractions', () => {
  test.each([
    [`12' 6"`, 12.5],
    [`12'6"`, 12.5],
    [`12'6`, 12.5],
    [`12'-6"`, 12.5],
    [`12' - 6"`, 12.5],
    [`12' 6''`, 12.5],
    ['12’ 6”', 12.5],
    ['12 ft 6 in', 12.5],
    ['12ft6in', 12.5],
    ['12 FT. 6 IN.', 12.5],
    ['12 feet 6 inches', 12.5],
    ['12′-6½″', 12 + 6.5 / 12],
    [`12' 6 1/2"`, 12 + 6.5 / 12],
    [`12' 6-1/2"`, 12 + 6.5 / 12],
    [`12' 6.5"`, 12 + 6.5 / 12],
    [`12' ¾"`, 12 + 0.75 / 12],
    [`12' 0"`, 12],
    [`12'`, 12],
    ['12½′', 12.5],
    ['6"', 0.5],
    ['18"', 1.5],
    [`-1' 6"`, -1.5],
  ])('reads %s in a feet field as %d ft', (text, expectedFeet) => {
    expect(parseImperial(text)).toEqual(matchValue(expectedFeet * FOOT));
  });

  test.each([
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1½', 1.5],
    ['1 ½"', 1.5],
    ['¼', 0.25],
    ['2⅜', 2.375],
    ['11/16', 0.6875],
    [`1' 6"`, 18],
  ])('reads %s in an inch field as %d in', (text, expectedInches) => {
    expect(parseImperial(text, 'thickness')).toEqual(matchValue(expectedInches * INCH));
  });

  test.each([`12' 14"`, `1'000`, '11/2', `12' 61/2"`, `6" 12'`, `12' 6'`, '½½', '1.5 1/2'])(
    'rejects %s',
    (text) => {
      expect(parseImperial(text).status).toBe('invalid');
    },
  );
});

describe('a unit in the text', () => {
  test.each<[string, Quantity, number]>([
    ['3.5 m', 'length', 3.5],
    ['50mm', 'thickness', 0.05],
    ['5 CM', 'thickness', 0.05],
    ['2 mi', 'haulDistance', 3218.688],
    ['100 LF', 'length', 30.48],
    ['25%', 'percent', 25],
    ['2400 kg/m3', 'density', 2400],
    ['2.4 t/m³', 'density', 2400],
    ['10 yards', 'length', 9.144],
    ['10 yards', 'volume', 7.64554857984],
    ['10 cu. yd.', 'volume', 7.64554857984],
    ['90 sec', 'minutes', 90],
    ['1.5H:1V', 'slope', 1.5],
    ['¾:1', 'slope', 0.75],
    ['1:4', 'ratio', 4],
    ['1 in 12', 'ratio', 12],
    ['$90.718474', 'price', 0.1],
  ])('converts %j in a %s field', (text, quantity, expectedValue) => {
    expect(parseImperial(text, quantity)).toEqual(matchValue(expectedValue));
  });

  test.each<[string, Quantity, string]>([
    ['5 kg', 'length', '“kg” is a weight, but this field takes a length'],
    ['12 ft2', 'length', '“ft2” is an area, but this field takes a length'],
    ['25%', 'thickness', '“%” is a percentage, but this field takes a length'],
    [`12' 6"`, 'mass', '“ft” is a length, but this field takes a weight'],
  ])('names the unit of %j in a %s field', (text, quantity, message) => {
    expect(parseImperial(text, quantity)).toMatchObject({ status: 'invalid', message });
  });

  test.each<[string, Quantity]>([
    ['1:4', 'slope'],
    ['2:.1', 'slope'],
    ['4:1', 'ratio'],
    ['1/4', 'ratio'],
    ['1:30', 'minutes'],
  ])('does not guess at %j in a %s field', (text, quantity) => {
    expect(parseImperial(text, quantity).status).toBe('invalid');
  });

  test('reports the magnitude in the typed unit', () => {
    expect(parseImperial('2 mi')).toMatchObject({ typedMagnitude: 2 });
  });
});

describe('stations', () => {
  test.each(['1238.28', '12+38.28', '12 + 38,28', 'STA 12+38.28'])('reads %j in feet', (text) => {
    expect(parseImperial(text, 'station')).toEqual(matchValue(1238.28 * FOOT));
  });

  test.each(['2340', '2+340', 'Ch. 2+340.000'])('reads %j in metres', (text) => {
    expect(parseMetric(text, 'station')).toEqual(matchValue(2340));
  });

  test('rejects metric chainage in an imperial field', () => {
    expect(parseImperial('2+340', 'station')).toMatchObject({
      message: 'A station has 2 digits after the +, as in 12+38',
    });
  });
});

describe('text on the way to a valid value', () => {
  test.each<[string, Quantity]>([
    ['.5', 'length'],
    ['-0.3', 'length'],
    ['1,000,000.5', 'length'],
    ['1 000 000', 'length'],
    ['1 11/16"', 'thickness'],
    [`12'-6 1/2"`, 'length'],
    [`12' .5"`, 'length'],
    ['12+38.28', 'station'],
    ['1:12', 'ratio'],
  ])('no prefix of %j is an immediate error', (text, quantity) => {
    const failingPrefixes = [...text]
      .map((_, index) => text.slice(0, index + 1))
      .filter((prefix) => {
        const result = parseImperial(prefix, quantity);
        return result.status === 'invalid' && !result.isIncomplete;
      });
    expect(failingPrefixes).toEqual([]);
  });

  test.each(['12abc', '1.2.3', '4:1', '1..'])('%j is an immediate error', (text) => {
    expect(parseImperial(text)).toMatchObject({ status: 'invalid', isIncomplete: false });
  });
});
