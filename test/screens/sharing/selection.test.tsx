import { fireEvent, screen } from '@testing-library/react-native';
import { setChoices } from '@/services/drafts/fieldDrafts';
import {
  expectHistoryRows,
  getHistoryRows,
  openHistory,
  performRowAction,
  searchNotes,
} from '../../support/historyScreen';
import { InMemoryHistoryStore } from '../../support/InMemoryHistoryStore';
import { getControl, pressControls } from '../../support/renderApp';
import { SAMPLE_DRAFTS } from '../../support/sampleDrafts';
import {
  createNotedRows,
  createNumberedRows,
  createSavedRow,
  LIFTS,
} from '../../support/savedEntries';
import { readStoredRows, setDatabaseReadOnly } from '../../support/storedRows';
import { performSystemBack } from '../../support/systemEvents';
import { finishBatches, pressAndFinish, selectAllEntries, startBatches } from './selectionDriver';

describe('with three entries', () => {
  let services;

  beforeEach(async () => {
    const trenchRow = createSavedRow(SAMPLE_DRAFTS.trench, { note: 'Ramp drain' });
    services = await openHistory([...createNotedRows('Ramp A', 'Main line'), trenchRow]);
  });

  test('Select starts with nothing to delete or share', async () => {
    await pressControls('Select');
    expect(screen.getByText('0 selected')).toBeOnTheScreen();
    expect(getControl('Delete')).toBeDisabled();
    expect(getControl('Share')).toBeDisabled();
  });

  test('a long press selects its row', async () => {
    await fireEvent(getHistoryRows()[1], 'longPress');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Main line/);
  });

  test('a screen reader can select a row', async () => {
    await performRowAction(1, 'longpress');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Main line/);
  });

  test('a press on a selected row deselects it', async () => {
    await selectAllEntries(3);
    await fireEvent.press(getHistoryRows()[0]);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('Select none replaces Select all once everything is selected', async () => {
    await selectAllEntries(3);
    await pressControls('Select none');
    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  test('Select all under a second filter adds to the selection', async () => {
    await pressControls('Asphalt');
    await selectAllEntries(2);
    await pressControls('Trench');
    await pressAndFinish('Select all');
    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  test('Select all takes only what the filter and the search match', async () => {
    await pressControls('Asphalt');
    await searchNotes('ramp');
    await selectAllEntries(1);
    await pressControls('Delete');
    expect(readStoredRows(services).map((row) => row.note)).toEqual(['Main line', 'Ramp drain']);
  });

  test('Cancel selection leaves selection', async () => {
    await selectAllEntries(3);
    await pressControls('Cancel selection');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('system back leaves selection before it leaves History', async () => {
    await selectAllEntries(3);
    await performSystemBack();
    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
    await performSystemBack();
    expect(getControl('Settings')).toBeOnTheScreen();
  });

  test('Delete removes the selected entries together', async () => {
    await searchNotes('ramp');
    await selectAllEntries(2);
    await pressControls('Delete', 'Clear search');
    expect(screen.getByText('2 calculations deleted')).toBeOnTheScreen();
    expectHistoryRows('Main line');
  });

  test('Undo restores the deleted selection unchanged', async () => {
    const originalRows = readStoredRows(services);
    await selectAllEntries(3);
    await pressControls('Delete', 'Undo');
    expect(readStoredRows(services)).toEqual(originalRows);
  });

  test('a failed Delete keeps the selection', async () => {
    await selectAllEntries(3);
    setDatabaseReadOnly(services, true);
    await pressControls('Delete');
    expect(screen.getByText('Could not delete')).toBeOnTheScreen();
    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });
});

test('Select all includes entries beyond the loaded page', async () => {
  await openHistory(createNumberedRows(120));
  await selectAllEntries(120);
  expect(screen.getByText('17,400.00 tons')).toBeOnTheScreen();
});

describe('while Select all reads 200 entries', () => {
  beforeEach(async () => {
    await openHistory(createNumberedRows(200));
    await pressControls('Select');
    await startBatches('Select all');
  });

  afterEach(() => jest.useRealTimers());

  test('it shows progress', () => {
    const progressBar = screen.getByRole('progressbar', { name: 'Selecting…' });
    expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  });

  test('Cancel selection discards its result', async () => {
    await pressControls('Cancel selection');
    await finishBatches();
    expect(screen.queryByText(/selected$/)).toBeNull();
  });
});

test('a failed read during Select all says so', async () => {
  const history = new InMemoryHistoryStore();
  await openHistory(createNotedRows('Ramp A'), { history });
  await pressControls('Select');
  history.failNextRead();
  await pressControls('Select all');
  expect(screen.getByText('Could not read history')).toBeOnTheScreen();
});

describe('totals', () => {
  const createLiftRows = () => [
    createSavedRow(LIFTS.binder),
    createSavedRow(LIFTS.metricSurface, { unitSystem: 'metric' }),
  ];

  test('522.00 tons and 313.20 tons saved in metric total 835.20 tons', async () => {
    await openHistory(createLiftRows());
    await selectAllEntries(2);
    expect(screen.getByText('835.20 tons')).toBeOnTheScreen();
  });

  test('are in the current unit system', async () => {
    await openHistory(createLiftRows());
    await pressControls('Back', 'Imperial units', 'History');
    await selectAllEntries(2);
    // 835.2 tons × 0.90718474.
    expect(screen.getByText('757.68 t')).toBeOnTheScreen();
  });

  test('leave out an unreadable entry and say so', async () => {
    await openHistory([...createLiftRows(), createSavedRow(LIFTS.binder, { outputs: '{' })]);
    await selectAllEntries(3);
    expect(screen.getByText('835.20 tons')).toBeOnTheScreen();
    expect(screen.getByText(/Unreadable entries are left out/)).toBeOnTheScreen();
  });

  test('that do not fit the footer open in a dialog', async () => {
    const pricedRow = createSavedRow(SAMPLE_DRAFTS.asphaltWithGroups);
    const gravelDraft = setChoices(SAMPLE_DRAFTS.base, {
      materialId: 'gravel',
      materialName: 'Gravel',
    });
    const otherDrafts = [SAMPLE_DRAFTS.base, gravelDraft, SAMPLE_DRAFTS.trench];
    await openHistory([pricedRow, ...otherDrafts.map((draft) => createSavedRow(draft))]);
    await selectAllEntries(4);
    expect(screen.queryByText(/^Cost in/)).toBeNull();
    await fireEvent.press(screen.getByRole('button', { name: /^Show all/ }));
    expect(screen.getAllByText(/^Cost in/)[0]).toBeOnTheScreen();
  });

  test('say that a grade has nothing to total', async () => {
    await openHistory([createSavedRow(SAMPLE_DRAFTS.grade)]);
    await selectAllEntries(1);
    expect(screen.getByText(/nothing to total/)).toBeOnTheScreen();
  });
});
