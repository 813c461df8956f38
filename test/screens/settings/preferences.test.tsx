import { screen } from '@testing-library/react-native';
import { PALETTES } from '@/theme/palette';
import { enterAsphaltLane } from '../../support/historyScreen';
import { GERMAN_LOCALE } from '../../support/locales';
import {
  getControl,
  pressControls,
  queryMainResult,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { setDatabaseReadOnly } from '../../support/storedRows';
import { createTestServices } from '../../support/testServices';

const CHANGED_CHOICES = ['Metric', '4', 'Dark', 'Keep screen on', '5,000'];

test('a phone in a metric region starts in metric', async () => {
  await renderApp(createTestServices({ locale: GERMAN_LOCALE }));
  await pressControls('Settings');
  expect(getControl('Metric')).toBeChecked();
});

describe('on a US phone', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressControls('Settings');
  });

  test('a fresh install has the default settings', () => {
    for (const name of ['Imperial', '2', 'Phone', '500']) expect(getControl(name)).toBeChecked();
    expect(getControl('Keep screen on')).not.toBeChecked();
  });

  test.each(CHANGED_CHOICES)('the choice "%s" survives a restart', async (name) => {
    await pressControls(name);
    await restartApp(services);
    await pressControls('Settings');
    expect(getControl(name)).toBeChecked();
  });

  test.each(CHANGED_CHOICES)('a failed write of "%s" leaves the old value', async (name) => {
    setDatabaseReadOnly(services, true);
    await pressControls(name);
    expect(screen.getByText('Could not save this setting')).toBeOnTheScreen();
    expect(getControl(name)).not.toBeChecked();
  });

  test('a new default unit system applies at once', async () => {
    await pressControls('Metric', 'Back');
    expect(getControl('Metric units')).toBeOnTheScreen();
  });

  test.each([
    ['0', '1,235 tons'],
    ['4', '1,234.5678 tons'],
  ])('%s decimal places show the example %s', async (name, expectedText) => {
    await pressControls(name);
    expect(screen.getByText(`Results look like ${expectedText}`)).toBeOnTheScreen();
  });

  test('decimal places apply to results', async () => {
    await pressControls('3', 'Back');
    await enterAsphaltLane();
    expect(queryMainResult()).toHaveTextContent('145.000 tons');
  });

  test('Dark themes what the system draws', async () => {
    await pressControls('Dark');
    const { background } = PALETTES.dark.colors;
    expect(services.applyAppearance).toHaveBeenLastCalledWith('dark', background);
  });

  test('the screen is not kept on by default', async () => {
    await pressControls('Back', 'Asphalt');
    expect(services.keepScreenOn).not.toHaveBeenCalled();
  });

  test('Keep screen on holds only while a calculator is open', async () => {
    const releaseScreen = jest.fn();
    services.keepScreenOn.mockReturnValue(releaseScreen);
    await pressControls('Keep screen on', 'Back');
    expect(services.keepScreenOn).not.toHaveBeenCalled();

    await pressControls('Asphalt');
    expect(services.keepScreenOn).toHaveBeenCalledTimes(1);
    expect(releaseScreen).not.toHaveBeenCalled();

    await pressControls('Back');
    expect(releaseScreen).toHaveBeenCalledTimes(1);
  });
});
