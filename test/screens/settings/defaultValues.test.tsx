import { screen } from '@testing-library/react-native';
import { enterAsphaltLane, expectHistoryRows } from '../../support/historyScreen';
import {
  fillFields,
  getControl,
  getField,
  pressControls,
  queryMainResult,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { setDatabaseReadOnly } from '../../support/storedRows';
import { performSystemBack } from '../../support/systemEvents';

let services;

async function editDefault(controlName: string, textsByLabel: Record<string, string>) {
  await pressControls(controlName);
  await fillFields(textsByLabel);
  await pressControls('Save');
}

beforeEach(async () => {
  services = await renderApp();
});

describe('in Settings', () => {
  beforeEach(() => pressControls('Settings'));

  test.each([
    ['Asphalt', 'Density', 'Asphalt'],
    ['Aggregate base', 'Compacted density', 'Base Course'],
    ['Common earth', 'Swell', 'Trench'],
  ])('a new default for %s fills in %s after a restart', async (name, label, calculator) => {
    await editDefault(name, { [label]: '98' });
    await restartApp(services);
    await pressControls(calculator);
    expect(getField(label)).toHaveDisplayValue('98');
  });

  test('a new default applies at once to an unedited draft', async () => {
    await editDefault('Asphalt', { Density: '150' });
    await pressControls('Back');
    await enterAsphaltLane();
    // 2,000 ft³ at 150 pcf.
    expect(queryMainResult()).toHaveTextContent('150.00 tons');
  });

  test('a density typed in metric reads back as typed', async () => {
    await pressControls('Metric');
    await editDefault('Asphalt', { Density: '2400' });
    expect(getControl('Asphalt')).toHaveAccessibleName(/^Asphalt, 2,?400 kg\/m³$/);
  });

  test.each(['', '0', '-5', 'abc'])('the density "%s" is refused', async (text) => {
    await editDefault('Asphalt', { Density: text });
    await pressControls('Cancel');
    expect(getControl('Asphalt')).toHaveAccessibleName('Asphalt, 145 pcf');
  });

  test('system back closes the editor without saving and stays in Settings', async () => {
    await pressControls('Asphalt');
    await fillFields({ Density: '150' });
    await performSystemBack();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(getControl('Asphalt')).toHaveAccessibleName('Asphalt, 145 pcf');
  });

  test('a failed write says so and keeps both the typed text and the old value', async () => {
    setDatabaseReadOnly(services, true);
    await editDefault('Asphalt', { Density: '150' });
    expect(screen.getByText(/Could not save this setting/)).toBeOnTheScreen();
    expect(getField('Density')).toHaveDisplayValue('150');
    expect(getControl('Asphalt')).toHaveAccessibleName('Asphalt, 145 pcf');
  });

  test('Restore defaults restores the built-in densities and swell', async () => {
    await editDefault('Asphalt', { Density: '150' });
    await editDefault('Gravel', { 'Compacted density': '120' });
    await editDefault('Clay', { Swell: '40' });
    await pressControls('Restore defaults', 'Restore');
    for (const name of ['Asphalt, 145 pcf', 'Gravel, 130 pcf', 'Clay, 35%']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('cancelling Restore defaults changes nothing', async () => {
    await editDefault('Asphalt', { Density: '150' });
    await pressControls('Restore defaults', 'Cancel');
    expect(getControl('Asphalt')).toHaveAccessibleName('Asphalt, 150 pcf');
  });

  test('a failed Restore defaults says so and changes nothing', async () => {
    await editDefault('Asphalt', { Density: '150' });
    setDatabaseReadOnly(services, true);
    await pressControls('Restore defaults', 'Restore');
    expect(screen.getByText('Could not save this setting')).toBeOnTheScreen();
    expect(getControl('Asphalt')).toHaveAccessibleName('Asphalt, 150 pcf');
  });
});

describe('a default changed after a calculation', () => {
  beforeEach(async () => {
    await enterAsphaltLane();
    await pressControls('Back', 'Settings');
    await editDefault('Asphalt', { Density: '150' });
    await pressControls('Back');
  });

  test('leaves the edited draft alone', async () => {
    await pressControls('Asphalt');
    expect(getField('Density')).toHaveDisplayValue('145');
  });

  test('leaves the saved entry alone', async () => {
    await pressControls('History');
    expectHistoryRows('145.00 tons');
  });

  test('applies after Reset', async () => {
    await pressControls('Asphalt', 'Reset');
    expect(getField('Density')).toHaveDisplayValue('150');
  });
});
