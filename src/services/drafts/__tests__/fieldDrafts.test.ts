import type { Draft } from '@/types/draft';
import type { Formatter } from '@/utils/formatter';
import {
  buildDraft,
  getErrors,
  getResults,
  getVisibleField,
  IMPERIAL_FORMATTER,
  METRIC_FORMATTER,
  typeTexts,
} from '../../../../test/support/draftBuilder';
import { getFieldText } from '../fieldDrafts';

const LANE = buildDraft('asphalt', { length: '1 000', width: `12' 0"`, thickness: '2.0' });

function listTexts(draft: Draft, keys: string[], formatter: Formatter): string[] {
  return keys.map((key) => getFieldText(getVisibleField(draft, key), draft.fields[key], formatter));
}

describe('unit toggle', () => {
  const keys = ['length', 'width', 'thickness', 'density', 'loadMass'];

  test('the other system shows converted values', () => {
    expect(listTexts(LANE, keys, METRIC_FORMATTER)).toEqual([
      '304.8',
      '3.6576',
      '50.8',
      '2323',
      '',
    ]);
  });

  test('the original system shows the text as typed', () => {
    expect(listTexts(LANE, keys, IMPERIAL_FORMATTER)).toEqual([
      '1 000',
      `12' 0"`,
      '2.0',
      '145',
      '',
    ]);
  });

  test('editing one field in metric does not round the others', () => {
    const edited = typeTexts(LANE, { waste: '0' }, { unitSystem: 'metric' });
    expect(getResults(edited, METRIC_FORMATTER).Tonnage).toBe('131.54 t');
    expect(getResults(edited, IMPERIAL_FORMATTER).Tonnage).toBe('145.00 tons');
  });

  test.each([
    ['waste', '5,0'],
    ['length', '12abc'],
  ])('%s keeps the text %j, which has nothing to convert', (key, text) => {
    expect(listTexts(typeTexts(LANE, { [key]: text }), [key], METRIC_FORMATTER)).toEqual([text]);
  });
});

describe('magnitude limit', () => {
  test.each(['10000000', '10,000,000 mi'])('applies to the number as typed: %s', (length) => {
    expect(getErrors(typeTexts(LANE, { length }))).toEqual({});
  });

  test.each(['10000001', '20000000 mm'])('rejects %s', (length) => {
    expect(getErrors(typeTexts(LANE, { length }))).toEqual({
      length: 'That is too large. The limit is 10 million.',
    });
  });
});
