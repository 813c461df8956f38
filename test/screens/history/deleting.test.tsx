import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectHistoryRows,
  getHistoryRows,
  openHistory,
  performRowAction,
  searchNotes,
} from '../../support/historyScreen';
import { getControl, pressControls, restartApp } from '../../support/renderApp';
import { createNotedRows } from '../../support/savedEntries';
import { readStoredRows, setDatabaseReadOnly } from '../../support/storedRows';
import { swipeOnlyRow } from '../../support/swipeRow';
import { performSystemBack } from '../../support/systemEvents';

let services;

describe('a swipe', () => {
  beforeEach(async () => {
    services = await openHistory(createNotedRows('Ramp A'));
  });

  /** The row ignores presses until its closing animation ends. */
  async function expectRowToOpen() {
    await waitFor(
      async () => {
        await fireEvent.press(getHistoryRows()[0]);
        expect(getControl('Open in calculator')).toBeOnTheScreen();
      },
      { timeout: 20_000 },
    );
  }

  test('deletes at once, with a light haptic', async () => {
    await swipeOnlyRow();
    expect(readStoredRows(services)).toEqual([]);
    expect(services.playHaptic.mock.calls).toEqual([['light']]);
  });

  test('that is short deletes nothing, and the row still opens', async () => {
    await swipeOnlyRow(30);
    await expectRowToOpen();
  });

  test('that cannot delete says so, and the row still opens', async () => {
    setDatabaseReadOnly(services, true);
    await swipeOnlyRow();
    expect(screen.getByText('Could not delete')).toBeOnTheScreen();
    await expectRowToOpen();
  });
});

describe('with three entries', () => {
  beforeEach(async () => {
    services = await openHistory(createNotedRows('Ramp A', 'Ramp B', 'Ramp C'));
  });

  test('a screen reader is offered a Delete action', () => {
    const { accessibilityActions } = getHistoryRows()[0].props;
    expect(accessibilityActions).toContainEqual({ name: 'delete', label: 'Delete' });
  });

  test('the Delete action deletes only its row', async () => {
    await performRowAction(1, 'delete');
    expectHistoryRows('Ramp C', 'Ramp A');
  });

  test('a deletion survives a restart', async () => {
    await performRowAction(1, 'delete');
    await restartApp(services);
    await pressControls('History');
    expectHistoryRows('Ramp C', 'Ramp A');
  });

  test('Undo restores the same id, note, timestamps and position', async () => {
    const originalRows = readStoredRows(services);
    await performRowAction(1, 'delete');
    await pressControls('Undo');
    expect(readStoredRows(services)).toEqual(originalRows);
  });

  test('Undo restores only the latest deletion', async () => {
    await performRowAction(0, 'delete');
    await performRowAction(0, 'delete');
    await pressControls('Undo');
    expectHistoryRows('Ramp B', 'Ramp A');
  });

  test('a double tap on Undo restores the entry once', async () => {
    await performRowAction(1, 'delete');
    const undoButton = getControl('Undo');
    // One act() scope delivers both presses before the toast unmounts.
    await act(async () => {
      await fireEvent.press(undoButton);
      await fireEvent.press(undoButton);
    });
    expectHistoryRows('Ramp C', 'Ramp B', 'Ramp A');
    expect(screen.queryByText('Could not undo')).toBeNull();
  });

  test('Undo is no longer offered once it is pressed', async () => {
    await performRowAction(1, 'delete');
    await pressControls('Undo');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('Clear all asks first, with a count that includes hidden entries', async () => {
    await searchNotes('Ramp A');
    await pressControls('Clear all');
    expect(screen.getByText(/deletes 3 calculations/)).toBeOnTheScreen();
    expect(readStoredRows(services)).toHaveLength(3);
  });

  test('Clear all also deletes hidden entries', async () => {
    await searchNotes('Ramp A');
    await pressControls('Clear all', 'Delete all');
    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
    expect(readStoredRows(services)).toEqual([]);
  });

  test('Cancel keeps every entry', async () => {
    await pressControls('Clear all', 'Cancel');
    expectHistoryRows('Ramp C', 'Ramp B', 'Ramp A');
  });

  test('Clear all withdraws a pending Undo', async () => {
    await performRowAction(0, 'delete');
    await pressControls('Clear all', 'Delete all');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('system back closes the Clear all dialog and stays in History', async () => {
    await pressControls('Clear all');
    await performSystemBack();
    expect(screen.queryByText('Clear all history?')).toBeNull();
    expectHistoryRows('Ramp C', 'Ramp B', 'Ramp A');
  });
});
