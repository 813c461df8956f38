import { screen } from '@testing-library/react-native';
import {
  addAreasUpTo,
  closeKeypad,
  enterValues,
  expectMainResult,
  expectResults,
  expectText,
  getFieldText,
  LANE,
  openCalculator,
  tapControls,
} from './calculatorDriver';
import { getFocusedName } from './focusSimulator';

/** A mainline of 31,680 ft², a taper of 1,080 ft² and three turnouts of 600 ft². */
const THREE_AREAS = {
  'Length, area 1': '2640',
  'Width, area 1': '12',
  'Length, area 2': '180',
  'Width, area 2': '0',
  'End width, area 2': '12',
  'Length, area 3': '30',
  'Width, area 3': '20',
  'Count, area 3': '3',
};

async function enterThreeAreas(title: string, layerInputs) {
  await openCalculator(title);
  await addAreasUpTo(3);
  await enterValues({ ...THREE_AREAS, ...layerInputs });
}

describe('Area', () => {
  test('Asphalt shows the quantity of each area under one total', async () => {
    await enterThreeAreas('Asphalt', { 'Compacted thickness': '2.5' });

    expectMainResult('522.00 tons');
    expectResults({
      Area: '34,560 ft²',
      'Area 1 needs': '478.50 tons',
      'Area 2 needs': '16.31 tons',
      'Area 3 needs': '27.19 tons',
    });
  });

  test('Base Course shows the quantity of each area under one total', async () => {
    await enterThreeAreas('Base Course', { 'Compacted depth': '6' });

    expectMainResult('1,209.60 tons');
    expectResults({
      Area: '34,560 ft²',
      'Area 1 needs': '1,108.80 tons',
      'Area 2 needs': '37.80 tons',
      'Area 3 needs': '63.00 tons',
    });
  });

  test('a new area takes the focus and keeps the result', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await tapControls('Add Area');

    expect(getFocusedName()).toBe('Length, area 2, feet');
    expectMainResult('145.00 tons');
  });

  test('adding an area to an empty calculator focuses area 1', async () => {
    await openCalculator('Asphalt');

    await tapControls('Add Area');

    expect(getFocusedName()).toBe('Length, area 1, feet');
  });

  test('removing areas does not reopen a closed keypad', async () => {
    await openCalculator('Asphalt');
    await tapControls('Add Area', 'Add Area');
    await closeKeypad();

    await tapControls('Remove Area 3', 'Remove Area 2', 'Remove Area 1');

    expect(getFocusedName()).toBeUndefined();
  });

  test('removing an area renumbers the later ones and lowers the total', async () => {
    await enterThreeAreas('Asphalt', { 'Compacted thickness': '2.5' });

    await tapControls('Remove Area 2');

    expect(getFieldText('Length, area 2')).toBe('30');
    expect(screen.queryByRole('heading', { name: 'Area 3' })).toBeNull();
    expectMainResult('505.69 tons');
  });

  test('Undo restores a removed area', async () => {
    await enterThreeAreas('Asphalt', { 'Compacted thickness': '2.5' });

    await tapControls('Remove Area 2', 'Undo');

    expectMainResult('522.00 tons');
  });

  test('Undo keeps what was typed after the removal', async () => {
    await enterThreeAreas('Asphalt', { 'Compacted thickness': '2.5' });
    await tapControls('Remove Area 2');
    await enterValues({ 'Count, area 2': '6' });

    await tapControls('Undo');

    expect(['Length, area 2', 'Count, area 3'].map(getFieldText)).toEqual(['180', '6']);
  });

  test('the limit of 50 areas replaces the chip with a message', async () => {
    await openCalculator('Asphalt');

    await addAreasUpTo(50);

    expectText('Area 50');
    expectText(/up to 50 areas/);
    expect(screen.queryByLabelText('Add Area')).toBeNull();
  });
});

describe('Taper', () => {
  test.each([
    ['Asphalt', { 'Compacted thickness': '2' }, '13.05 tons'],
    ['Base Course', { 'Compacted depth': '6' }, '37.80 tons'],
  ])('%s takes a single taper that starts at 0', async (title, layerInputs, expectedResult) => {
    await openCalculator(title);
    await tapControls('Add Taper');

    await enterValues({ Length: '180', Width: '0', 'End width': '12', ...layerInputs });

    expectResults({ Area: '1,080 ft²' });
    expectMainResult(expectedResult);
  });

  test('removing the only taper keeps its length and width', async () => {
    await openCalculator('Asphalt');
    await tapControls('Add Taper');
    await enterValues({ ...LANE, 'End width': '0' });
    expectMainResult('72.50 tons');

    await tapControls('Remove Area 1');

    expectMainResult('145.00 tons');
  });
});
