import { ASPHALT_JOB, PIPE_JOB, TRENCH_JOB, TRUCK_JOB } from '../../dev/scripts/jobs.mjs';
import { expect, expectTexts, test } from './fixtures.mjs';

const METRIC_ASPHALT_JOB = {
  Length: '100',
  Width: '3.5',
  'Compacted thickness': '50',
  Density: '2400',
};

test.beforeEach(({ app }) => app.launch());

test('1. a fresh install opens an empty History while offline', async ({ app, context }) => {
  await context.setOffline(true);
  await app.press('History');
  await expectTexts(app, 'No calculations yet');
});

test('2. asphalt tonnage in imperial', async ({ app }) => {
  await app.press('Asphalt');
  await app.fill({ ...ASPHALT_JOB, Density: '145' });
  await expectTexts(app, '12,000 ft²', '145.00 tons');
});

test('3. asphalt tonnage in metric', async ({ app }) => {
  await app.press('Imperial units', 'Asphalt');
  await app.fill(METRIC_ASPHALT_JOB);
  await expectTexts(app, '17.50 m³', '42.00 t');
});

test('4. base course volumes', async ({ app }) => {
  await app.press('Imperial units', 'Base Course');
  await app.fill({
    Length: '100',
    Width: '10',
    'Compacted depth': '0.3',
    'Compaction factor': '1.25',
  });
  await expectTexts(app, '300 m³', '375 m³');
});

test('5. trucks needed', async ({ app }) => {
  await app.press('Truck & Fleet');
  await app.fill(TRUCK_JOB);
  await expectTexts(app, '2/h', '9 trucks');
});

test('6. trench swell', async ({ app }) => {
  await app.press('Trench');
  await app.fill({ ...TRENCH_JOB, Swell: '25' });
  await expectTexts(app, '1,800 ft³', '66.67 yd³', '83.33 yd³');
});

test('7. grade from rise and run', async ({ app }) => {
  await app.press('Grade');
  await app.fill({ Rise: '1', Run: '4' });
  await expectTexts(app, '25.00%', '1:4', '14.04°');
});

test('8. a zero run shows an error and saves nothing', async ({ app }) => {
  await app.press('Grade');
  await app.fill({ Rise: '1', Run: '0' });
  await expectTexts(app, 'Run must be greater than 0');
  await app.press('Back', 'History');
  await expectTexts(app, 'No calculations yet');
});

test('9. leaving a calculator saves one entry', async ({ app }) => {
  await app.press('Asphalt');
  await app.fill(ASPHALT_JOB);
  await app.press('Back', 'History');
  await expect(app.getText('Asphalt · Imperial')).toHaveCount(1);
});

test('10. an entry restored by Undo survives a restart', async ({ app }) => {
  await app.press('Asphalt');
  await app.fill(ASPHALT_JOB);
  await app.press('Back', 'History');
  await app.swipeRow('145.00 tons');
  await expectTexts(app, 'No calculations yet');
  await app.press('Undo');
  await expectTexts(app, '145.00 tons');
  await app.launch();
  await app.press('History');
  await expectTexts(app, '145.00 tons');
});

test('11. a unit toggle converts the drafts', async ({ app }) => {
  await app.press('Imperial units', 'Asphalt');
  await app.fill(METRIC_ASPHALT_JOB);
  await app.press('Metric units');
  // 100 m / 0.3048 = 328.084 ft, and 42,000 kg / 907.18474 = 46.30 tons.
  await expect(app.getField('Length')).toHaveValue('328.084');
  await expect(app.getMainResult()).toHaveText('46.30 tons');
});

test('12. a saved trench reopens with its inputs and results', async ({ app }) => {
  const inputs = { ...TRENCH_JOB, ...PIPE_JOB, 'Wall slope': '1.5' };
  await app.press('Trench', 'Sloped');
  await app.fill(inputs);
  await app.press('Save');
  await app.launch();
  await app.press('History', '266.67 yd³ bank', 'Open in calculator');
  for (const [label, text] of Object.entries(inputs)) {
    await expect(app.getField(label)).toHaveValue(text);
  }
  await expectTexts(app, '266.67 yd³', '254.10 yd³');
});
