import { fireEvent, screen } from '@testing-library/react-native';
import { expectHistoryRows, getHistoryRows } from '../../support/historyScreen';
import {
  fillFields,
  getControl,
  getField,
  pressControls,
  renderApp,
  restartApp,
} from '../../support/renderApp';

let services;

async function savePreset(controlName: string, textsByLabel: Record<string, string>) {
  await pressControls(controlName);
  await fillFields(textsByLabel);
  await pressControls('Save');
}

beforeEach(async () => {
  services = await renderApp();
  await pressControls('Settings');
});

describe.each([
  { noun: 'material', label: 'Compacted density', calculator: 'Base Course' },
  { noun: 'soil', label: 'Swell', calculator: 'Trench' },
])('an added $noun', ({ noun, label, calculator }) => {
  beforeEach(() => savePreset(`Add ${noun}`, { Name: 'Pit run', [label]: '88' }));

  test('is in the picker after a restart and fills in its value', async () => {
    await restartApp(services);
    await pressControls(calculator, 'Pit run');
    expect(getField(label)).toHaveDisplayValue('88');
  });

  test('can be renamed and given another value', async () => {
    await savePreset('Pit run', { Name: 'Shale', [label]: '92' });
    await pressControls('Back', calculator, 'Shale');
    expect(getField(label)).toHaveDisplayValue('92');
    expect(screen.queryByText('Pit run')).toBeNull();
  });

  test('leaves the picker when it is deleted', async () => {
    await pressControls('Pit run', 'Delete', 'Back', calculator);
    expect(screen.queryByRole('radio', { name: 'Pit run' })).toBeNull();
  });

  test('returns on Undo', async () => {
    await pressControls('Pit run', 'Delete', 'Undo');
    expect(getControl('Pit run')).toHaveAccessibleName(/88/);
  });

  test('survives Restore defaults', async () => {
    await pressControls('Restore defaults', 'Restore');
    expect(getControl('Pit run')).toHaveAccessibleName(/88/);
  });
});

test.each([
  ['  ', 'Enter a name'],
  ['gravel', 'That name is already in use'],
  ['a'.repeat(41), 'Keep the name to 40 characters'],
])('the name "%s" is refused', async (name, expectedMessage) => {
  await savePreset('Add material', { Name: name, 'Compacted density': '88' });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a built-in material cannot be deleted', async () => {
  await pressControls('Gravel');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an entry keeps the name and density of a deleted material', async () => {
  await savePreset('Add material', { Name: 'Pit run', 'Compacted density': '120' });
  await pressControls('Back', 'Base Course', 'Pit run');
  await fillFields({ Length: '100', Width: '10', 'Compacted depth': '12' });
  await pressControls('Back', 'Settings', 'Pit run', 'Delete');
  await restartApp(services);

  await pressControls('History');
  // 1,000 ft³ at 120 pcf.
  expectHistoryRows('60.00 tons, Base Course · Pit run');
  await fireEvent.press(getHistoryRows()[0]);
  await pressControls('Open in calculator');

  expect(getControl('Pit run')).toBeChecked();
  expect(getField('Compacted density')).toHaveDisplayValue('120');
});
