import { screen } from '@testing-library/react-native';
import { expectHistoryRows } from '../../support/historyScreen';
import { fillFields, getField, pressControls, renderApp } from '../../support/renderApp';
import { createNotedRows } from '../../support/savedEntries';
import { createSeededServices } from '../../support/storedRows';

jest.mock('@/screens/Formulas/FormulasScreen', () => ({
  FormulasScreen: () => {
    throw new Error('Injected render error');
  },
}));

beforeEach(async () => {
  await renderApp(await createSeededServices(createNotedRows('Ramp B')));
  await pressControls('Asphalt');
  await fillFields({ Length: '750' });
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControls('Formulas');
});

test('a render error shows the recovery screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a render error keeps History', async () => {
  await pressControls('Back to Home', 'History');
  expectHistoryRows('Ramp B');
});

test('a render error keeps an unfinished draft', async () => {
  await pressControls('Back to Home', 'Asphalt');
  expect(getField('Length')).toHaveDisplayValue('750');
});
