import { getControl } from '../../support/renderApp';
import {
  closeKeypad,
  enterValues,
  openCalculator,
  tapControls,
  TO_METRIC,
  TRENCH,
} from '../calculator/calculatorDriver';
import { expectControls, listFieldNames } from './controlQueries';

const CALCULATOR_BUTTONS = ['Back', TO_METRIC, 'Formulas', 'Reset', 'Copy', 'Save'];

/** Opens each group, and returns the names of the buttons that remove them. */
async function openGroups(...titles: string[]) {
  await tapControls(...titles.map((title) => `Add ${title}`));
  await closeKeypad();
  return titles.map((title) => `Remove ${title}`);
}

describe('calculators with every group open', () => {
  test('Asphalt', async () => {
    await openCalculator('Asphalt');
    await tapControls('Add Taper');
    const removeNames = await openGroups('Stations', 'Yield check', 'Tack coat', 'Paver', 'Price');

    expectControls({
      button: [...CALCULATOR_BUTTONS, ...removeNames, 'Add Area', 'Remove Area 1'],
    });
    expect(listFieldNames()).toEqual([
      'Start station, feet',
      'End station, feet',
      'Width, area 1, feet',
      'End width, area 1, feet',
      'Count, area 1',
      'Compacted thickness, inches',
      'Density, pounds per cubic foot',
      'Waste, percent',
      'Tons per load, tons',
      'Tons placed, tons',
      'Length paved, feet',
      'Applied rate, gallons per square yard',
      'Delivery rate, tons per hour',
      'Roll-down, percent',
      'Price per ton',
    ]);
  });

  test('Base Course, in metric', async () => {
    await openCalculator('Base Course');
    const removeNames = await openGroups('Waste', 'Loads', 'Price');

    expectControls({
      button: [...CALCULATOR_BUTTONS, ...removeNames, 'Add Area', 'Add Taper', 'Add Stations'],
      radio: ['Aggregate base', 'Subbase', 'Crushed stone', 'Gravel', 'Custom'],
    });
    await tapControls(TO_METRIC);
    expect(listFieldNames()).toEqual([
      'Length, meters',
      'Width, meters',
      'Compacted depth, meters',
      'Compacted density, kilograms per cubic meter',
      'Compaction factor, times',
      'Spread rate, kilograms per square meter',
      'Waste, percent',
      'Tonnes per load, tonnes',
      'Price per tonne',
    ]);
  });

  test('Truck & Fleet', async () => {
    await openCalculator('Truck & Fleet');
    const removeNames = await openGroups('Quantity', 'Weight limit');

    expectControls({ button: [...CALCULATOR_BUTTONS, ...removeNames, 'Add Stations'] });
    expect(listFieldNames()).toEqual([
      'Production rate, cubic yards per hour',
      'Truck capacity, cubic yards',
      'Haul distance, one way, miles',
      'Loaded speed, miles per hour',
      'Empty speed, miles per hour',
      'Load time, minutes',
      'Dump time, minutes',
      'Spot and wait time, minutes',
      'Efficiency, percent',
      'Shift, hours',
      'Trucks available',
      'Quantity to move, cubic yards',
      'Payload, tons',
      'Loose density, pounds per cubic yard',
    ]);
  });

  test('Trench', async () => {
    await openCalculator('Trench');
    await tapControls('Sloped');
    const removeNames = await openGroups('End depth', 'Stone cover');

    expectControls({
      button: [...CALCULATOR_BUTTONS, ...removeNames, 'Add Stations', 'Plan the haul'],
      radio: [
        'Vertical',
        'Sloped',
        'Benched',
        'Sand',
        'Common earth',
        'Clay',
        'Rock',
        /^Type A/,
        /^Type B/,
        /^Type C/,
      ],
    });
    expect(listFieldNames()).toEqual([
      'Length, feet',
      'Bottom width, feet',
      'Depth, feet',
      'Wall slope, horizontal to 1 vertical',
      'Pipe outside dia., inches',
      'Bedding under pipe, inches',
      'Swell, percent',
      'End depth, feet',
      'Cover over pipe, inches',
      'Stone density, pounds per cubic foot',
    ]);
  });

  test('Grade', async () => {
    await openCalculator('Grade');
    const removeNames = await openGroups('Stakes');

    expectControls({
      button: [...CALCULATOR_BUTTONS, ...removeNames, 'Add Stations'],
      checkbox: ['Percent', 'Ratio', 'Rise', 'Run', 'Cross slope', 'Crown', 'Batter', 'Ramp'],
      radio: ['Rising', 'Falling'],
    });
    expect(listFieldNames()).toEqual([
      'Rise, feet',
      'Run, feet',
      'Start elevation, feet',
      'Interval, feet',
    ]);
  });
});

test('the row above the keypad', async () => {
  await openCalculator('Asphalt');

  expectControls({
    button: [
      'Feet mark',
      'Inch mark',
      'One quarter',
      'One half',
      'Three quarters',
      'Next',
      ...CALCULATOR_BUTTONS,
    ],
  });
});

describe('states', () => {
  test('Copy, Save and Plan the haul are disabled until there is a result', async () => {
    const names = ['Copy', 'Save', 'Plan the haul'];
    await openCalculator('Trench');
    for (const name of names) expect(getControl(name)).toBeDisabled();

    await enterValues(TRENCH);

    for (const name of names) expect(getControl(name)).toBeEnabled();
  });

  test('only the selected radio of a group is checked', async () => {
    await openCalculator('Trench');

    await tapControls('Benched');

    expect(getControl('Benched')).toBeChecked();
    expect(getControl('Vertical')).not.toBeChecked();
  });
});
