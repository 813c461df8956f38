import { parse } from 'csv-parse/sync';
import { createFormatter } from '@/utils/formatter';
import { buildDraft, IMPERIAL_FORMATTER } from '../../../../test/support/draftBuilder';
import { GERMAN_LOCALE } from '../../../../test/support/locales';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { createEntry } from '../../../../test/support/savedEntries';
import { exportCsv } from '../exportCsv';

const GERMAN_FORMATTER = createFormatter('metric', 2, GERMAN_LOCALE);

function exportEntries(entries, formatter = IMPERIAL_FORMATTER) {
  return exportCsv({ entries, formatter, onProgress: () => {} });
}

async function readRecords(entries, formatter = IMPERIAL_FORMATTER) {
  const delimiter = formatter === GERMAN_FORMATTER ? ';' : ',';
  return parse(await exportEntries(entries, formatter), { bom: true, columns: true, delimiter });
}

function findRecord(records, name: string) {
  return records.find((record) => record.Name === name);
}

test('starts with a byte order mark, so that a spreadsheet reads accents and ²', async () => {
  expect(await exportEntries([createEntry(SAMPLE_DRAFTS.asphalt)])).toMatch(/^\ufeffEntry ID,/);
});

test('puts each fact in its own column', async () => {
  const createdAt = new Date(2026, 4, 4, 7, 30).toISOString();
  const entry = createEntry(SAMPLE_DRAFTS.asphalt, { id: 'a1', note: 'Étape 2', createdAt });
  expect(findRecord(await readRecords([entry]), 'Area')).toEqual({
    'Entry ID': 'a1',
    Time: '2026-05-04 07:30:00',
    Calculator: 'Asphalt',
    Note: 'Étape 2',
    Kind: 'Result',
    Name: 'Area',
    Value: '12000',
    Unit: 'ft²',
    Text: '',
  });
});

test('reads back every input and result, unrounded', async () => {
  const records = await readRecords([createEntry(SAMPLE_DRAFTS.asphalt)]);
  expect(records.map(({ Name, Value, Unit }) => [Name, Number(Value), Unit])).toEqual([
    ['Length', 1000, 'ft'],
    ['Width', 12, 'ft'],
    ['Compacted thickness', 2, 'in'],
    ['Density', 145, 'pcf'],
    ['Waste', 0, '%'],
    ['Area', 12_000, 'ft²'],
    ['Area (yd²)', expect.closeTo(12_000 / 9, 6), 'yd²'],
    ['Volume', 2000, 'ft³'],
    ['Volume (yd³)', expect.closeTo(2000 / 27, 6), 'yd³'],
    ['Spread rate', 217.5, 'lb/yd²'],
    ['Tonnage', 145, 'tons'],
  ]);
});

test.each(Object.keys(SAMPLE_DRAFTS))('%s has a number or a text in every row', async (name) => {
  const records = await readRecords([createEntry(SAMPLE_DRAFTS[name])]);
  const invalidRecords = records.filter(({ Value, Text }) =>
    Value === '' ? Text === '' : !Number.isFinite(Number(Value)),
  );
  expect(records).not.toHaveLength(0);
  expect(invalidRecords).toEqual([]);
});

test('uses semicolons and decimal commas in a decimal-comma locale', async () => {
  const records = await readRecords([createEntry(SAMPLE_DRAFTS.asphalt)], GERMAN_FORMATTER);
  expect(findRecord(records, 'Length')).toMatchObject({ Value: '304,8', Unit: 'm' });
});

test.each([
  [IMPERIAL_FORMATTER, ',-2.5,ft,'],
  [GERMAN_FORMATTER, ';-0,762;m;'],
])('writes a negative number as a bare number (%#)', async (formatter, expectedCells) => {
  const entry = createEntry(buildDraft('grade', { rise: '-2.5', run: '100' }));
  expect(await exportEntries([entry], formatter)).toContain(expectedCells);
});

describe.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1+1', "'-1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['<b>&"', '<b>&"'],
  ['a,b;c\nd', 'a,b;c\nd'],
])('the text %j stays one text cell', (text, expectedCell) => {
  test('as a note', async () => {
    const [record] = await readRecords([createEntry(SAMPLE_DRAFTS.asphalt, { note: text })]);
    expect(record.Note).toBe(expectedCell);
  });

  test('as a material name', async () => {
    const choices = { materialId: 'own', materialName: text };
    const draft = buildDraft('base', { length: '100', width: '10', depth: '12' }, { choices });
    const records = await readRecords([createEntry(draft)], GERMAN_FORMATTER);
    expect(findRecord(records, 'Material').Text).toBe(expectedCell);
  });
});

test('exports 5,000 entries', async () => {
  const entry = createEntry(SAMPLE_DRAFTS.grade);
  const entries = Array.from({ length: 5000 }, (_, index) => ({ ...entry, id: `id-${index}` }));
  const exportedIds = (await exportEntries(entries)).match(/^id-\d+/gm);
  expect([...new Set(exportedIds)]).toEqual(entries.map(({ id }) => id));
});
