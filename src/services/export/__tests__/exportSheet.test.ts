import { buildDraft, IMPERIAL_FORMATTER } from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { createEntry, LIFTS } from '../../../../test/support/savedEntries';
import { exportSheet, getPageLayout } from '../exportSheet';

function exportEntries(entries, title = '') {
  const request = { entries, formatter: IMPERIAL_FORMATTER, onProgress: () => {} };
  return exportSheet(request, title, new Date(2020, 4, 4));
}

function removeMarkup(sheet: string) {
  return sheet.replace(/<style.*?<\/style>|<[^>]*>/gs, '').replace(/\s+/g, ' ');
}

describe('a sheet of two lifts', () => {
  let sheet;

  beforeAll(async () => {
    const binder = createEntry(LIFTS.binder, { note: 'Binder lift' });
    const surface = createEntry(LIFTS.metricSurface, { unitSystem: 'metric' });
    sheet = await exportEntries([binder, surface], 'Route 9');
  });

  test.each([
    ['the title', 'Route 9'],
    ['the date', 'May 4, 2020'],
    ['the total', '835.20 tons'],
    ['a note', 'Binder lift'],
    ['an input', /Compacted thickness\s*3 in/],
    ['a result', '28,800 ft²'],
    ['the metric entry in the units of the sheet', '313.20 tons'],
    ['a formula', /= .*× density/],
  ])('has %s', (_description, expectedText) => {
    expect(removeMarkup(sheet)).toMatch(expectedText);
  });

  test('has a diagram', () => {
    expect(sheet).toContain('<svg');
  });
});

test('a blank title gives the default heading', async () => {
  const sheet = await exportEntries([createEntry(LIFTS.binder)], '  ');
  expect(removeMarkup(sheet)).toContain('Calculation sheet');
});

test('no calculator leaves an unformatted value on the sheet', async () => {
  const entries = Object.values(SAMPLE_DRAFTS).map((draft) => createEntry(draft));
  expect(await exportEntries(entries)).not.toMatch(/undefined|NaN|\[object/);
});

describe.each([
  ['=1+1', '=1+1'],
  ['<b>&"', '&lt;b&gt;&amp;&quot;'],
])('the text %s', (text, expectedMarkup) => {
  const choices = { materialId: 'own', materialName: text };
  const pad = buildDraft('base', { length: '100', width: '10', depth: '12' }, { choices });

  test.each([
    ['title', () => exportEntries([createEntry(LIFTS.binder)], text)],
    ['note', () => exportEntries([createEntry(LIFTS.binder, { note: text })])],
    ['material name', () => exportEntries([createEntry(pad)])],
  ])('stays text as a %s', async (_description, createSheet) => {
    const sheet = await createSheet();
    expect(sheet).toContain(expectedMarkup);
    expect(sheet).not.toContain('<b>&"');
  });
});

test.each([
  ['US', 'Letter', { width: 612, height: 792 }],
  ['CA', 'Letter', { width: 612, height: 792 }],
  ['DE', 'A4', { width: 595, height: 842 }],
  ['AU', 'A4', { width: 595, height: 842 }],
])('the region %s prints on %s', (regionCode, _paperName, expectedSize) => {
  expect(getPageLayout(regionCode)).toMatchObject(expectedSize);
});
