import { PIPE_JOB, TRUCK_JOB } from '../../dev/scripts/jobs.mjs';
import { expect, expectTexts, test } from './fixtures.mjs';

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ app }) => app.launch());

/** Types each text into the focused field and presses Next, as a thumb on the keypad does. */
async function typeInSequence(app, ...texts) {
  for (const [index, text] of texts.entries()) {
    if (index > 0) await app.press('Next');
    // react-native-web selects a focused field's text from a timer, which must fire first.
    await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await app.page.keyboard.type(text);
  }
}

test('a paving foreman totals a mainline, a taper and three turnouts', async ({ app }) => {
  await app.press('Asphalt');
  await typeInSequence(app, '2640', '12', '2.5');
  await app.press('Add Area');
  await typeInSequence(app, '180', '0', '12');
  await app.press('Add Area');
  await typeInSequence(app, '30', '20');
  await app.fill({ 'Count, area 3': '3', 'Tons per load': '22' });
  await expect(app.getMainResult()).toHaveText('522.00 tons');
  await expectTexts(app, '23 loads + 16.00 tons');
});

test('a paving foreman enters a tape measurement with the keypad row', async ({ app }) => {
  await app.press('Asphalt');
  await typeInSequence(app, '1000', '12');
  await app.press('Feet mark');
  await app.page.keyboard.type('6');
  await app.press('Inch mark', 'Next');
  await typeInSequence(app, '2');
  await expect(app.getMainResult()).toHaveText('151.04 tons');
});

test('a grading superintendent stakes a falling ditch', async ({ app }) => {
  await app.press('Grade', 'Percent', 'Falling');
  await typeInSequence(app, '2', '60');
  await app.press('Add Stakes');
  await typeInSequence(app, '100', '25');
  await expectTexts(app, '100.00 ft', '99.50 ft', '99.00 ft', '98.80 ft');
});

test('a pipe crew plans the haul of a deepening trench', async ({ app }) => {
  await app.press('Trench', 'Sloped', 'Type C');
  await typeInSequence(app, '300', '3', '6');
  await app.press('Add End depth');
  await typeInSequence(app, '12');
  await app.fill(PIPE_JOB);
  await app.press('Done', 'Plan the haul');
  await app.fill(TRUCK_JOB);
  // 1,700 yd³ × 1.25 = 2,125 yd³, and 2,125 / 12 = 177.08.
  await expectTexts(app, '178 loads');
});

test('fast typing is neither reordered nor dropped', async ({ app }) => {
  await app.press('Asphalt');
  await app.fill({ Width: '12', 'Compacted thickness': '2' });
  await app.getField('Length').focus();
  await typeInSequence(app, '1234567.890123');
  await expect(app.getField('Length')).toHaveValue('1234567.890123');
});
