import { screen } from '@testing-library/react-native';
import { performRowAction } from '../../support/historyScreen';
import { fillFields, getControl, pressControls, renderApp } from '../../support/renderApp';
import { createNumberedRows } from '../../support/savedEntries';
import { createSeededServices, readStoredRows } from '../../support/storedRows';
import { changeAppState } from '../../support/systemEvents';

let services;

function readNotes() {
  return readStoredRows(services).map((row) => row.note);
}

async function enterGrade() {
  await pressControls('Grade');
  await fillFields({ Rise: '1', Run: '4' });
}

beforeEach(async () => {
  // These times are ahead of the clock, as they are after the clock is set back.
  const createdAt = '2999-01-01T00:00:00.000Z';
  const rows = createNumberedRows(53).map((row) => ({ ...row, createdAt }));
  services = await renderApp(await createSeededServices(rows));
  await pressControls('Settings');
});

test('the limit is a choice of five values', () => {
  const choices = screen.getAllByRole('radio', { name: /^[\d,]{2,}$/ });
  const names = choices.map(({ props }) => props.accessibilityLabel);
  expect(names).toEqual(['50', '100', '500', '1,000', '5,000']);
});

test('a limit above the entry count applies without a question', async () => {
  await pressControls('100');
  expect(getControl('100')).toBeChecked();
  expect(readNotes()).toHaveLength(53);
});

test('a limit below the entry count asks first and states the number to delete', async () => {
  await pressControls('50');
  expect(screen.getByText(/deletes 3 calculations/)).toBeOnTheScreen();
  expect(readNotes()).toHaveLength(53);
});

test('Cancel keeps the limit and the entries', async () => {
  await pressControls('50', 'Cancel');
  expect(getControl('500')).toBeChecked();
  expect(readNotes()).toHaveLength(53);
});

test('confirming deletes the oldest entries', async () => {
  await pressControls('50', 'Delete 3');
  expect(readNotes()).toEqual(Array.from({ length: 50 }, (_, index) => `Load ${index + 4}`));
});

test('a failed trim leaves the old limit stored', async () => {
  const connection = services.getConnection();
  connection.run(`CREATE TRIGGER failDelete BEFORE DELETE ON CalcEntry
    BEGIN SELECT RAISE(ABORT, 'Injected delete failure'); END`);
  await pressControls('50', 'Delete 3');
  expect(getControl('500')).toBeChecked();
  expect(connection.exec('SELECT 1 FROM Settings WHERE historyLimit = 50')).toEqual([]);
});

test('a save at the limit deletes the oldest entry, even after a clock change', async () => {
  await pressControls('50', 'Delete 3', 'Back');
  await enterGrade();
  await pressControls('Save');
  const rows = readStoredRows(services);
  expect(rows).toHaveLength(50);
  expect([rows[0].note, rows.at(-1).module]).toEqual(['Load 5', 'grade']);
});

test('Undo does not trim, although History has filled up since the deletion', async () => {
  await pressControls('50', 'Delete 3', 'Back', 'History');
  await performRowAction(0, 'delete');
  await pressControls('Back');
  await enterGrade();
  await changeAppState('background');
  await pressControls('Undo');
  expect(readNotes()).toHaveLength(51);
});
