import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectHistoryRows,
  getHistoryRows,
  openDetail,
  openHistory,
} from '../../support/historyScreen';
import { getControl, getField, pressControls, queryMainResult } from '../../support/renderApp';
import { SAMPLE_DRAFTS } from '../../support/sampleDrafts';
import { createNotedRows, createSavedRow } from '../../support/savedEntries';
import { readStoredRows } from '../../support/storedRows';
import { changeAppState, performSystemBack } from '../../support/systemEvents';

let services;

/** Changes the note and leaves the field focused. */
async function typeNote(note: string) {
  await fireEvent.changeText(getField('Note'), note);
}

describe('an asphalt entry', () => {
  beforeEach(async () => {
    services = await openDetail(createSavedRow(SAMPLE_DRAFTS.asphalt, { note: 'Ramp B' }));
  });

  test('shows its inputs and outputs', () => {
    for (const text of [/^1,?000 ft$/, '12 ft', '2 in', '145 pcf', '12,000 ft²', '2,000 ft³']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(queryMainResult()).toHaveTextContent('145.00 tons');
  });

  test('can be viewed in metric', async () => {
    await pressControls('Metric');
    expect(screen.getByText('304.8 m')).toBeOnTheScreen();
    expect(queryMainResult()).toHaveTextContent('131.54 t');
  });

  test('viewing it in metric changes neither the entry nor the app', async () => {
    await pressControls('Metric', 'Back');
    expectHistoryRows('145.00 tons, Asphalt · Imperial');
    await pressControls('Back');
    expect(getControl('Imperial units')).toBeOnTheScreen();
  });

  test('Copy includes the note, in the viewed units', async () => {
    await pressControls('Metric', 'Copy');
    expect(services.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/^Asphalt: 131\.54 metric tonnes\nRamp B\n/),
    );
  });

  test('a refused Copy says so', async () => {
    services.copyText.mockRejectedValueOnce(new Error('Injected clipboard failure'));
    await pressControls('Copy');
    expect(screen.getByText('Could not copy')).toBeOnTheScreen();
  });

  test('Delete returns to History without it', async () => {
    await pressControls('Delete');
    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
  });

  test('Undo after Delete restores it with the note being typed', async () => {
    await typeNote('Ramp C');
    await pressControls('Delete', 'Undo');
    expectHistoryRows('Ramp C');
  });

  test('a note edit survives system back', async () => {
    await typeNote('Ramp C');
    await performSystemBack();
    expectHistoryRows('Ramp C');
  });

  test('a note edit is stored when the app goes to the background', async () => {
    await typeNote('Ramp C');
    await changeAppState('background');
    expect(readStoredRows(services)[0].note).toBe('Ramp C');
  });

  test('a note edit is stored after a pause in typing', async () => {
    await typeNote('Ramp C');
    await waitFor(() => expect(readStoredRows(services)[0].note).toBe('Ramp C'), {
      timeout: 20_000,
    });
  });

  test.each([
    ['cuts a note at 200 characters', 'a'.repeat(250), 'a'.repeat(200)],
    ['never splits an emoji', `${'a'.repeat(199)}🚧`, 'a'.repeat(199)],
  ])('the note limit %s', async (_description, typedNote, expectedNote) => {
    await typeNote(typedNote);
    await pressControls('Back');
    expect(readStoredRows(services)[0].note).toBe(expectedNote);
  });
});

test('a note edit does not reorder the list', async () => {
  await openHistory(createNotedRows('Ramp A', 'Ramp B'));
  await fireEvent.press(getHistoryRows()[1]);
  await typeNote('Ramp C');
  await pressControls('Back');
  expectHistoryRows('Ramp B', 'Ramp C');
});

test('History and its detail show the stored outputs and recalculate nothing', async () => {
  const row = createSavedRow(SAMPLE_DRAFTS.asphalt);
  // The inputs give 145 tons; 90,718.474 kg is 100 tons.
  const outputs = JSON.stringify({ ...JSON.parse(row.outputs), mass: 90_718.474 });
  await openDetail({ ...row, outputs });
  expect(queryMainResult()).toHaveTextContent('100.00 tons');
  await pressControls('Back');
  expectHistoryRows('100.00 tons');
});
