import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { ASPHALT_JOB } from '../../dev/scripts/jobs.mjs';
import { expect, test } from './fixtures.mjs';

const HOSTILE_NOTE = '=1+1 <b>&" étape';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.press('Asphalt');
  await app.fill(ASPHALT_JOB);
  await app.press('Save', 'Add note');
  await app.fill({ Note: HOSTILE_NOTE });
});

test('Copy puts the result on the clipboard', async ({ app, page }) => {
  await app.press('Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('145.00 US tons');
});

test('the spreadsheet reads back with its note as text', async ({ app, page }) => {
  const download = page.waitForEvent('download');
  await app.press('Share', 'Spreadsheet (CSV)');
  const records = parse(await readFile(await (await download).path()), {
    bom: true,
    columns: true,
  });
  expect(records).toContainEqual(
    expect.objectContaining({
      Name: 'Tonnage',
      Value: '145',
      Unit: 'tons',
      Note: `'${HOSTILE_NOTE}`,
    }),
  );
});

test('the sheet shows its note as text', async ({ app, page }) => {
  const sheet = page.waitForEvent('popup');
  await app.press('Share', 'PDF sheet');
  await expect((await sheet).getByText(HOSTILE_NOTE, { exact: true })).toBeVisible();
});
