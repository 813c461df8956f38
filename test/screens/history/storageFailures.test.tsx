import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  enterAsphaltLane,
  expectHistoryRows,
  getHistoryRows,
  openDetail,
  openHistory,
  performRowAction,
  searchNotes,
} from '../../support/historyScreen';
import { InMemoryHistoryStore } from '../../support/InMemoryHistoryStore';
import {
  fillFields,
  getControl,
  getField,
  pressControls,
  queryMainResult,
  renderApp,
} from '../../support/renderApp';
import { SAMPLE_DRAFTS } from '../../support/sampleDrafts';
import { createNotedRows, createSavedRow } from '../../support/savedEntries';
import { createSeededServices, readStoredRows } from '../../support/storedRows';
import { changeAppState } from '../../support/systemEvents';
import { createTestServices } from '../../support/testServices';

const SAVE_FAILED_MESSAGE = 'Could not save to history';

let history;

beforeEach(() => {
  history = new InMemoryHistoryStore();
});

async function expectWorkingCalculator() {
  await enterAsphaltLane();
  expect(queryMainResult()).toHaveTextContent('145.00 tons');
}

describe('a failed save', () => {
  beforeEach(async () => {
    await renderApp(createTestServices({ history }));
    await enterAsphaltLane();
    history.failNextWrite();
  });

  test('shows a toast and keeps the result on screen', async () => {
    await pressControls('Save');
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(queryMainResult()).toHaveTextContent('145.00 tons');
  });

  test('shows the toast after the calculator has gone', async () => {
    await pressControls('Back');
    expect(queryMainResult()).toBeNull();
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('shows the toast on returning from the background', async () => {
    await changeAppState('background');
    await changeAppState('active');
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('is not retried silently', async () => {
    await pressControls('Back', 'History');
    expect(history.countEntries()).toBe(0);
  });

  test('does not stop the next save', async () => {
    await pressControls('Save', 'Save');
    expect(screen.getByText('Saved to history')).toBeOnTheScreen();
    expect(history.countEntries()).toBe(1);
  });
});

describe('a failed write in History', () => {
  beforeEach(() => openHistory(createNotedRows('Ramp B'), { history }));

  test('keeps the row that could not be deleted', async () => {
    history.failNextWrite();
    await performRowAction(0, 'delete');
    expect(screen.getByText('Could not delete')).toBeOnTheScreen();
    expectHistoryRows('Ramp B');
  });

  test('lets a failed Undo be tried again', async () => {
    await performRowAction(0, 'delete');
    history.failNextWrite();
    await pressControls('Undo', 'Try again');
    expectHistoryRows('Ramp B');
  });

  test('keeps the rows that could not be cleared', async () => {
    history.failNextWrite();
    await pressControls('Clear all', 'Delete all');
    expect(screen.getByText('Could not clear history')).toBeOnTheScreen();
    expectHistoryRows('Ramp B');
  });
});

describe('a failed note write', () => {
  beforeEach(async () => {
    await openDetail(createSavedRow(SAMPLE_DRAFTS.asphalt), { history });
    history.failNextWrite();
    await fillFields({ Note: 'Ramp B' });
  });

  test('shows a toast and keeps the typed text', () => {
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getField('Note')).toHaveDisplayValue('Ramp B');
  });

  test('is written on leaving the screen', async () => {
    await pressControls('Back');
    expectHistoryRows('Ramp B');
  });
});

describe('a failed read', () => {
  beforeEach(async () => {
    await renderApp(await createSeededServices(createNotedRows('Ramp B'), { history }));
    history.failNextRead();
    await pressControls('History');
  });

  test('is reported, not shown as an empty History', () => {
    expect(screen.getByText('Could not read history')).toBeOnTheScreen();
    expect(screen.queryByText('No calculations yet')).toBeNull();
  });

  test('is recovered by Try again', async () => {
    await pressControls('Try again');
    expectHistoryRows('Ramp B');
  });

  test('is reported during a search', async () => {
    await pressControls('Try again');
    history.failNextRead();
    await searchNotes('ramp');
    expect(screen.getByText('Could not read history')).toBeOnTheScreen();
  });

  test('is reported in History Detail', async () => {
    await pressControls('Try again');
    history.failNextRead();
    await fireEvent.press(getHistoryRows()[0]);
    expect(screen.getByText('Could not read this entry')).toBeOnTheScreen();
  });

  test('leaves the calculators working', async () => {
    await pressControls('Back');
    await expectWorkingCalculator();
  });
});

describe('a corrupt row', () => {
  let services;

  beforeEach(async () => {
    const corruptRow = createSavedRow(SAMPLE_DRAFTS.asphalt, { inputs: '{"length":' });
    services = await openHistory([...createNotedRows('Ramp B'), corruptRow]);
  });

  test('is listed as unreadable beside the other rows', () => {
    expectHistoryRows('Unreadable entry', 'Ramp B');
  });

  test('is explained in History Detail and kept', async () => {
    await fireEvent.press(getHistoryRows()[0]);
    expect(screen.getByText('This entry cannot be read')).toBeOnTheScreen();
    expect(readStoredRows(services)[1].inputs).toBe('{"length":');
  });

  test('can be deleted', async () => {
    await fireEvent.press(getHistoryRows()[0]);
    await pressControls('Delete');
    expectHistoryRows('Ramp B');
  });

  test('does not stop its calculator from saving', async () => {
    await pressControls('Back');
    await enterAsphaltLane();
    await pressControls('Save');
    expect(screen.getByText('Saved to history')).toBeOnTheScreen();
  });
});

describe('a database that cannot open', () => {
  let services;

  beforeEach(async () => {
    services = await createSeededServices(createNotedRows('Ramp B'));
    services.openStorage.mockRejectedValueOnce(new Error('Injected open failure'));
    await renderApp(services);
  });

  test('is reported in History', async () => {
    await pressControls('History');
    expect(screen.getByText('History could not be opened')).toBeOnTheScreen();
  });

  test('shows a loading state during a retry', async () => {
    services.openStorage.mockReturnValueOnce(new Promise(() => {}));
    await pressControls('History');
    await userEvent.press(getControl('Try again'));
    expect(screen.getByRole('progressbar', { name: 'Loading history' })).toBeOnTheScreen();
  });

  test('shows its entries after a successful retry', async () => {
    await pressControls('History');
    await userEvent.press(getControl('Try again'));
    expect(await screen.findByText('Ramp B')).toBeOnTheScreen();
  });

  test('leaves the calculators working', expectWorkingCalculator);

  test('makes Save report a failure', async () => {
    await enterAsphaltLane();
    await pressControls('Save');
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a database from a newer version', () => {
  let services;

  beforeEach(async () => {
    services = await createSeededServices(createNotedRows('Ramp B'));
    services
      .getConnection()
      .run(`INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9999999999999)`);
    await renderApp(services);
  });

  test('makes History ask for an update', async () => {
    await pressControls('History');
    expect(screen.getByText('Update Roadbed to see your history')).toBeOnTheScreen();
  });

  test('leaves the calculators working', expectWorkingCalculator);

  test('is not written to', async () => {
    const originalBytes = services.getConnection().export();
    await enterAsphaltLane();
    await pressControls('Save', 'Imperial units', 'Back');
    expect(Buffer.compare(services.getConnection().export(), originalBytes)).toBe(0);
  });
});
