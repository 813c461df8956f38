import type { EntryRow } from '@/types/storage';
import { getCalculation, IMPERIAL_FORMATTER } from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { createEntryRow } from '../entryRows';
import { parseEntry } from '../parseEntry';

const SAVED_AT = new Date('2026-05-04T07:30:00.000Z');

function createSampleRow(name: string, inputChanges = {}, outputChanges = {}): EntryRow {
  const calculation = getCalculation(SAMPLE_DRAFTS[name]);
  return {
    ...createEntryRow('entry-1', calculation, IMPERIAL_FORMATTER, SAVED_AT),
    sequence: 1,
    inputs: JSON.stringify({ ...calculation.inputs, ...inputChanges }),
    outputs: JSON.stringify({ ...calculation.outputs, ...outputChanges }),
  };
}

test.each(Object.keys(SAMPLE_DRAFTS))('reads a saved %s entry', (name) => {
  expect(parseEntry(createSampleRow(name))).toEqual({
    ...getCalculation(SAMPLE_DRAFTS[name]),
    id: 'entry-1',
    sequence: 1,
    unitSystem: 'imperial',
    note: '',
    createdAt: '2026-05-04T07:30:00.000Z',
  });
});

test('reads an entry with an unknown extra input and output', () => {
  expect(parseEntry(createSampleRow('asphalt', { crew: 4 }, { rollerCount: 2 }))).toBeDefined();
});

test.each([
  { inputs: '{"length":' },
  { inputs: '' },
  { inputs: 'null' },
  { inputs: '[]' },
  { inputs: '{}' },
  { outputs: '{}' },
  { module: 'concrete' },
  { module: 'trench' },
  { unitSystem: 'nautical' },
  { createdAt: 'yesterday' },
])('a row with the column %j is unreadable', (columns) => {
  expect(parseEntry({ ...createSampleRow('asphalt'), ...columns })).toBeUndefined();
});

test.each([
  ['asphalt', { length: '304.8' }],
  ['asphalt', { length: null }],
  ['asphalt', { thickness: undefined }],
  ['asphalt', { width: -1 }],
  ['asphaltWithAreas', { count3: 0 }],
  ['asphaltWithGroups', { length: undefined }],
  ['asphaltWithGroups', { currency: 'dollars' }],
  ['base', { materialName: undefined }],
  ['trench', { wallType: 'shored' }],
  ['trenchWithBenches', { benchCount: 1e9 }],
  ['grade', { knownPair: 'rise' }],
  ['grade', { direction: 'sideways' }],
])('a %s row with the input %j is unreadable', (name, inputChanges) => {
  expect(parseEntry(createSampleRow(name, inputChanges))).toBeUndefined();
});

test.each([{ mass: undefined }, { mass: null }, { mass: '145' }])(
  'a row with the output %j is unreadable',
  (outputChanges) => {
    expect(parseEntry(createSampleRow('asphalt', {}, outputChanges))).toBeUndefined();
  },
);
