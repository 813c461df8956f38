import * as fc from 'fast-check';
import { getFieldText } from '@/services/drafts/fieldDrafts';
import type { Quantity } from '@/types/units';
import { parseMeasurement } from '@/utils/parseMeasurement';
import { listVisibleFields } from '../support/draftBuilder';
import { US_LOCALE } from '../support/locales';
import {
  formatterArbitrary,
  localeArbitrary,
  RUN_OPTIONS,
  unitSystemArbitrary,
  VALID_DRAFTS_BY_MODULE,
} from './arbitraries';

const PARSER_RUN_OPTIONS = { ...RUN_OPTIONS, numRuns: 2000 };

// prettier-ignore
const quantityArbitrary = fc.constantFrom<Quantity>(
  'length', 'thickness', 'station', 'mass', 'percent', 'slope', 'ratio', 'price', 'count',
);

const numberLikeText = fc.string({
  unit: fc.constantFrom(...`0123456789012345.,/ -+:'"½%$mxe`),
  maxLength: 10,
});

test('any text gives a finite value or a refusal, and never throws', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), numberLikeText);
  const property = fc.property(
    fc.tuple(text, quantityArbitrary, unitSystemArbitrary, localeArbitrary),
    (parameters) => {
      const result = parseMeasurement(...parameters);
      expect(result.status !== 'valid' || Number.isFinite(result.value)).toBe(true);
    },
  );
  fc.assert(property, PARSER_RUN_OPTIONS);
});

test('a stray character anywhere in a valid measurement makes it invalid', () => {
  const validText = fc.constantFrom('12', '3.5', '1,250.5', '1 1/2', `12' 6"`, '50 mm', '-0.25');
  const strayCharacter = fc.constantFrom(...'abqz#*=_()?!;&🚧');
  const property = fc.property(validText, strayCharacter, fc.nat(8), (text, character, index) => {
    const editedText = text.slice(0, index) + character + text.slice(index);
    expect(parseMeasurement(editedText, 'length', 'imperial', US_LOCALE).status).toBe('invalid');
  });
  fc.assert(property, PARSER_RUN_OPTIONS);
});

test('a valid plain number uses every digit of its text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789., '), maxLength: 9 });
  const getSignificantDigits = (digits: string) =>
    digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(text, localeArbitrary, (typedText, locale) => {
    const result = parseMeasurement(typedText, 'length', 'metric', locale);
    fc.pre(result.status === 'valid');
    const [mantissa] = result.value.toExponential().split('e');
    expect(getSignificantDigits(mantissa)).toBe(getSignificantDigits(typedText));
  });
  fc.assert(property, PARSER_RUN_OPTIONS);
});

test('both readings of an ambiguous number parse back, a thousand times apart', () => {
  const property = fc.property(
    fc.integer({ min: 1000, max: 999_999 }),
    localeArbitrary,
    (value, locale) => {
      const text = String(value).replace(/\d{3}$/, `${locale.groupSeparator}$&`);
      const { readings } = parseMeasurement(text, 'length', 'metric', locale);
      expect(
        readings.map((reading) => parseMeasurement(reading, 'length', 'metric', locale)),
      ).toMatchObject([{ value }, { value: value / 1000 }]);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test.each(VALID_DRAFTS_BY_MODULE)(
  'the text that the app writes in a %s field parses back to its value',
  (_module, draftArbitrary) => {
    const property = fc.property(draftArbitrary, formatterArbitrary, (draft, formatter) => {
      for (const field of listVisibleFields(draft)) {
        const fieldDraft = draft.fields[field.key];
        const value = fieldDraft?.value ?? fieldDraft?.parsed.value;
        if (value === undefined) continue;
        const text = getFieldText(field, { source: 'filled', value }, formatter);
        const parsed = parseMeasurement(
          text,
          field.quantity,
          formatter.unitSystem,
          formatter.locale,
        );
        // kg/m³ shows as an integer; any other unit shows 6 significant digits.
        const isDensity = field.quantity === 'density' || field.quantity === 'looseDensity';
        const maximumError = Math.max(Math.abs(value) * 1e-5, isDensity ? 0.5 : 0);
        expect(Math.abs(parsed.value - value)).toBeLessThanOrEqual(maximumError);
      }
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 100 });
  },
);
