import { getControl, queryMainResult } from '../../support/renderApp';
import {
  enterValues,
  expectMainResult,
  expectResults,
  expectText,
  getFieldText,
  HAUL,
  LANE,
  openCalculator,
  replaceText,
  tapControls,
  TO_IMPERIAL,
  TO_METRIC,
  TRENCH,
} from './calculatorDriver';

const METRIC_LANE = { Length: '100', Width: '3.5', 'Compacted thickness': '50', Density: '2400' };

describe('acceptance checks', () => {
  test('2: 1000 ft × 12 ft × 2 in of asphalt at 145 pcf is 145.00 tons', async () => {
    await openCalculator('Asphalt');
    await enterValues({ ...LANE, Density: '145' });

    expectResults({ Area: '12,000 ft²', Tonnage: '145.00 tons' });
    expectMainResult('145.00 tons');
  });

  test('3: 100 m × 3.5 m × 50 mm of asphalt at 2400 kg/m³ is 42.00 t', async () => {
    await openCalculator('Asphalt');
    await tapControls(TO_METRIC);
    await enterValues(METRIC_LANE);

    expectResults({ Volume: '17.50 m³', Tonnage: '42.00 t' });
    expectMainResult('42.00 t');
  });

  test('4: 100 × 10 × 0.3 m of base is 300 m³ compacted and 375 m³ loose', async () => {
    await openCalculator('Base Course');
    await tapControls(TO_METRIC);
    await enterValues({
      Length: '100',
      Width: '10',
      'Compacted depth': '0.3',
      'Compaction factor': '1.25',
    });

    expectResults({ 'Compacted volume': '300 m³', 'Loose volume': '375 m³' });
  });

  test('5: 200 yd³/h in 12 yd³ trucks on a 30 min cycle needs 9 trucks', async () => {
    await openCalculator('Truck & Fleet');
    await enterValues(HAUL);

    expectResults({
      'Cycle time': '30 min',
      'Trips per truck': '2/h',
      'Trucks needed': '9 trucks',
    });
    expectMainResult('9 trucks');
  });

  test('6: a 100 × 3 × 6 ft trench at 25% swell is 83.33 yd³ loose', async () => {
    await openCalculator('Trench');
    await tapControls('Vertical');
    await enterValues({ ...TRENCH, Swell: '25' });

    expectResults({ 'Bank volume': ['1,800 ft³', '66.67 yd³'], 'Loose volume': '83.33 yd³' });
  });

  test('7: rise 1 and run 4 is 25.00%, 1:4 and 14.04°', async () => {
    await openCalculator('Grade');
    await enterValues({ Rise: '1', Run: '4' });

    expectResults({ Percent: '25.00%', Ratio: '1:4', Angle: '14.04°' });
  });

  test('8: a run of 0 shows an error and saves nothing', async () => {
    await openCalculator('Grade');
    await replaceText('Rise', '1');
    await replaceText('Run', '0');

    expectText('Run must be greater than 0');
    expect(queryMainResult()).toBeNull();
    expect(getControl('Save')).toBeDisabled();

    await tapControls('Save', 'Back', 'History');
    expectText('No calculations yet');
  });

  test('11: toggling to imperial converts the values and keeps the quantities', async () => {
    await openCalculator('Asphalt');
    await tapControls(TO_METRIC);
    await enterValues(METRIC_LANE);

    await tapControls(TO_IMPERIAL);

    const fieldTexts = Object.keys(METRIC_LANE).map(getFieldText);
    expect(fieldTexts).toEqual(['328.084', '11.4829', '1.9685', '149.827']);
    // 17.5 m³ / 0.3048³ is 618.007 ft³, and 42,000 kg / 907.18474 is 46.297 tons.
    expectResults({ Volume: ['618.01 ft³', '22.89 yd³'], Tonnage: '46.30 tons' });
  });
});
