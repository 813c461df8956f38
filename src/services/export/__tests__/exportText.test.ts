import { IMPERIAL_FORMATTER } from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { createEntry, LIFTS } from '../../../../test/support/savedEntries';
import { exportText } from '../exportText';

function exportDrafts(...drafts) {
  const entries = drafts.map((draft) => createEntry(draft));
  return exportText({ entries, formatter: IMPERIAL_FORMATTER, onProgress: () => {} });
}

test('several entries start with their totals', async () => {
  const text = await exportDrafts(LIFTS.binder, LIFTS.metricSurface);
  expect(text).toMatch(/^Totals of 2 calculations\nAsphalt: 835\.20 US tons\n/);
});

test('one entry starts with its own result', async () => {
  expect(await exportDrafts(LIFTS.binder)).toMatch(/^Asphalt: 522\.00 US tons\n/);
});

test('entries with nothing to total have no totals heading', async () => {
  expect(await exportDrafts(SAMPLE_DRAFTS.grade, SAMPLE_DRAFTS.truck)).not.toContain('Totals');
});
