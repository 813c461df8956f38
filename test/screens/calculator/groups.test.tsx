import { screen } from '@testing-library/react-native';
import { getControl } from '../../support/renderApp';
import {
  enterValues,
  expectHeading,
  expectMainResult,
  expectResults,
  expectText,
  FLEET,
  getFieldText,
  HAUL,
  LANE,
  openCalculator,
  tapControls,
  TO_METRIC,
  TRENCH,
} from './calculatorDriver';
import { getFocusedName } from './focusSimulator';

/** 6,000 ft³ at the default 140 pcf: 420 tons. */
const COURSE = { Length: '1000', Width: '12', 'Compacted depth': '6' };
/** 418.57 ft apart. */
const STATIONS = { 'Start station': '1238.28', 'End station': '16+56.85' };

async function openGroups(calculatorTitle: string, ...groupTitles: string[]) {
  await openCalculator(calculatorTitle);
  await tapControls(...groupTitles.map((title) => `Add ${title}`));
}

describe('Stations', () => {
  test.each([
    ['Asphalt', { ...STATIONS, Width: '12', 'Compacted thickness': '2' }, { Area: '5,022.84 ft²' }],
    ['Base Course', { ...STATIONS, Width: '12', 'Compacted depth': '6' }, { Area: '5,022.84 ft²' }],
    ['Trench', { ...STATIONS, 'Bottom width': '3', Depth: '6' }, { 'Bank volume': '7,534.26 ft³' }],
    ['Grade', { ...STATIONS, Rise: '1' }, { Run: '418.57 ft' }],
    // 26,400 ft is 5 mi, here in descending order.
    [
      'Truck & Fleet',
      { ...FLEET, 'Start station': '264+00', 'End station': '0' },
      { 'Travel time': '22 min' },
    ],
  ])('give the length in %s', async (title, inputs, expected) => {
    await openGroups(title, 'Stations');

    await enterValues(inputs);

    expectResults(expected);
  });

  test('1238.28 ft displays as 12+38.28', async () => {
    await openGroups('Asphalt', 'Stations');

    await enterValues({ 'Start station': '1238.28' });

    expectText('12+38.28');
  });

  test('2340 m displays as 2+340', async () => {
    await openGroups('Asphalt', 'Stations');
    await tapControls(TO_METRIC);

    await enterValues({ 'Start station': '2340' });

    expectText('2+340');
  });
});

describe('Asphalt', () => {
  test('Tons per load gives the loads and the distance of one load', async () => {
    await openCalculator('Asphalt');

    await enterValues({ ...LANE, 'Tons per load': '22' });

    expectText('6 loads + 13.00 tons');
    expectResults({ 'One load covers': '151.72 ft' });
  });

  test('Price gives the cost', async () => {
    await openGroups('Asphalt', 'Price');

    await enterValues({ ...LANE, 'Price per ton': '85' });

    expectResults({ Cost: '$12,325.00' });
  });

  test('Yield check gives the actual yield and the tons to finish', async () => {
    await openGroups('Asphalt', 'Yield check');

    await enterValues({
      Length: '2640',
      Width: '12',
      'Compacted thickness': '1.5',
      'Tons placed': '210',
      'Length paved': '1800',
    });

    expectResults({
      'Actual rate': '175 lb/yd²',
      'Actual thickness': '1.61 in',
      'Running over': '7.28%',
      'Tons to finish': '98.00 tons',
    });
  });

  test('Yield check says that it needs a single rectangle', async () => {
    await openGroups('Asphalt', 'Yield check', 'Taper');

    await enterValues({ ...LANE, 'End width': '6', 'Tons placed': '50', 'Length paved': '400' });

    expectText(/single rectangular area/);
  });

  test('Tack coat gives the volume to spray', async () => {
    await openGroups('Asphalt', 'Tack coat');

    await enterValues({ ...LANE, 'Applied rate': '0.06' });

    expectResults({ 'Tack needed': '80 gal' });
  });

  test('Paver gives the speed, the time and the loose depth', async () => {
    await openGroups('Asphalt', 'Paver');

    await enterValues({ ...LANE, 'Delivery rate': '200' });

    expectResults({
      'Paver speed': '22.99 ft/min',
      'Paving time': '0.73 h',
      'Loose mat depth': '2.50 in',
    });
  });
});

describe('Base Course', () => {
  test('Waste adds to the tonnage', async () => {
    await openGroups('Base Course', 'Waste');

    await enterValues({ Length: '2000', Width: '28', 'Compacted depth': '8', Waste: '6' });

    expectResults({ 'Net tonnage': '2,613.33 tons', Tonnage: '2,770.13 tons' });
  });

  test('Loads gives the loads and the distance of one load', async () => {
    await openGroups('Base Course', 'Loads');

    await enterValues({ ...COURSE, 'Tons per load': '22' });

    expectResults({
      'Full loads': '19 loads',
      'Part load': '2.00 tons',
      'One load covers': '52.38 ft',
    });
  });

  test('Price gives the cost', async () => {
    await openGroups('Base Course', 'Price');

    await enterValues({ ...COURSE, 'Price per ton': '18.5' });

    expectResults({ Cost: '$7,770.00' });
  });
});

describe('Truck & Fleet', () => {
  test('Quantity gives the loads and the shifts', async () => {
    await openGroups('Truck & Fleet', 'Quantity');

    await enterValues({ ...HAUL, 'Quantity to move': '625' });

    expectResults({ Loads: '53 loads', Shifts: '1 shift' });
  });

  test('Weight limit caps the volume of a load', async () => {
    await openGroups('Truck & Fleet', 'Quantity', 'Weight limit');

    await enterValues({
      ...HAUL,
      'Quantity to move': '625',
      Payload: '20',
      'Loose density': '3600',
    });

    expectResults({ Loads: '57 loads', 'Volume per load': '11.11 yd³' });
    expectText('Weight governs');
  });
});

describe('Trench', () => {
  test('End depth gives the volume of a deepening trench', async () => {
    await openGroups('Trench', 'End depth');
    await tapControls('Sloped');

    await enterValues({ ...TRENCH, Length: '300', 'Wall slope': '1.5', 'End depth': '12' });

    expectResults({ 'Bank volume': '1,700 yd³', 'Top width': '39 ft' });
  });

  test('Stone cover gives the volume and the weight of the stone', async () => {
    await openGroups('Trench', 'Stone cover');

    await enterValues({
      ...TRENCH,
      Length: '300',
      'Pipe outside dia.': '12',
      'Bedding under pipe': '6',
      'Cover over pipe': '12',
      'Stone density': '100',
    });

    // 300 × (3 × 2.5 − π / 4) is 2,014.38 ft³.
    expectResults({ 'Stone in all': '74.61 yd³', 'Stone weight': '100.72 tons' });
  });

  test('Plan the haul opens Truck & Fleet with the spoil as its quantity', async () => {
    await openCalculator('Trench');
    await enterValues(TRENCH);

    await tapControls('Plan the haul');
    await enterValues(HAUL);

    expectHeading('Truck & Fleet');
    expect(getFieldText('Quantity to move')).toBe('83.3333');
    expectResults({ Loads: '7 loads' });
  });
});

describe('Grade', () => {
  async function enterStakes(interval: string) {
    await openGroups('Grade', 'Stakes');
    await tapControls('Percent', 'Run', 'Falling');
    await enterValues({ Percent: '2', Run: '60', 'Start elevation': '100', Interval: interval });
  }

  test('Stakes gives a table that ends at the full run', async () => {
    await enterStakes('25');

    const stakeNames = screen.getAllByLabelText(/^Stake at/).map((row) => row.props['aria-label']);
    expect(stakeNames).toEqual([
      'Stake at 0 ft, elevation 100.00 ft',
      'Stake at 25 ft, elevation 99.50 ft',
      'Stake at 50 ft, elevation 99.00 ft',
      'Stake at 60 ft, elevation 98.80 ft',
    ]);
    expectResults({ 'End elevation': '98.80 ft' });
  });

  test('a long stake table opens in full', async () => {
    await enterStakes('4');

    await tapControls('Show all 16 stakes');

    expect(screen.getByLabelText('Stake at 60 ft, elevation 98.80 ft')).toBeOnTheScreen();
  });

  test('more than 500 stakes asks for a longer interval', async () => {
    await enterStakes('0.1');

    expectText(/longer interval/);
  });
});

describe('adding and removing a group', () => {
  test('adding a group focuses its first field', async () => {
    await openGroups('Asphalt', 'Tack coat');

    expect(getFocusedName()).toBe('Applied rate, gallons per square yard');
  });

  test('a removed group no longer affects the result, and its chip returns', async () => {
    await openGroups('Base Course', 'Waste');
    await enterValues({ ...COURSE, Waste: '10' });
    expectMainResult('462.00 tons');

    await tapControls('Remove Waste');

    expectMainResult('420.00 tons');
    expect(getControl('Add Waste')).toBeEnabled();
  });

  test('removing the group of the focused field hides the keypad row', async () => {
    await openGroups('Asphalt', 'Price');
    expect(getControl('Next')).toBeEnabled();

    await tapControls('Remove Price');

    expect(screen.queryByRole('button', { name: /Next|Done/ })).toBeNull();
  });
});
