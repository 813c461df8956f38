import { GERMAN_LOCALE } from '../../support/locales';
import {
  enterValues,
  expectMainResult,
  expectText,
  getFieldText,
  openCalculator,
  tapControls,
  tapField,
  TO_METRIC,
  typeKeys,
} from './calculatorDriver';

/** A source of "derived" is hand arithmetic from the formulas. */
const REFERENCE_CASES = [
  {
    name: 'asphalt-tie',
    source: 'inchcalculator.com/asphalt-calculator (3.625 tons)',
    calculator: 'Asphalt',
    inputs: { Length: '20', Width: '10', 'Compacted thickness': '3' },
    expected: ['50 ft³', '3.63 tons'],
  },
  {
    name: 'asphalt-waste',
    source: 'calcdomain.com/asphalt.html',
    calculator: 'Asphalt',
    inputs: { Length: '1000', Width: '12', 'Compacted thickness': '2', Waste: '5' },
    expected: ['152.25 tons'],
  },
  {
    name: 'asphalt-decimal-comma',
    source: 'acceptance check 3 typed with a comma',
    calculator: 'Asphalt',
    controls: [TO_METRIC],
    inputs: { Length: '100', Width: '3,5', 'Compacted thickness': '50', Density: '2400' },
    expected: ['42.00 t'],
  },
  {
    name: 'asphalt-german-locale',
    source: 'acceptance check 3 on a German phone',
    calculator: 'Asphalt',
    locale: GERMAN_LOCALE,
    inputs: { Length: '100', Width: '3.5', 'Compacted thickness': '50', Density: '2400' },
    expected: ['42,00 t'],
  },
  {
    name: 'base-road-base',
    source: "published engineer's answer, justanswer.com",
    calculator: 'Base Course',
    inputs: { Length: '100', Width: '10', 'Compacted depth': '6', 'Compacted density': '135' },
    expected: ['500 ft³', '33.75 tons'],
  },
  {
    name: 'base-factor-keeps-mass',
    source: 'derived',
    calculator: 'Base Course',
    controls: [TO_METRIC],
    inputs: {
      Length: '100',
      Width: '10',
      'Compacted depth': '0.3',
      'Compacted density': '2200',
      'Compaction factor': '1.4',
    },
    expected: ['420 m³', '660.00 t'],
  },
  {
    name: 'truck-cycle',
    source:
      'spoilstack.com/tools/truck-cycle-time-calculator (cycle, trips, count); daily volume derived',
    calculator: 'Truck & Fleet',
    inputs: {
      'Production rate': '144',
      'Truck capacity': '12',
      'Haul distance': '5',
      'Loaded speed': '30',
      'Empty speed': '40',
      'Load time': '5',
      'Dump time': '3',
      'Spot and wait time': '1',
      Efficiency: '100',
    },
    expected: ['26.50 min', '2.26/h', '6 trucks', '1,152 yd³'],
  },
  {
    name: 'truck-exact-count',
    source: 'derived',
    calculator: 'Truck & Fleet',
    inputs: {
      'Production rate': '200',
      'Truck capacity': '10',
      'Haul distance': '5',
      'Loaded speed': '30',
      'Empty speed': '30',
      'Load time': '3',
      'Dump time': '5',
      'Spot and wait time': '2',
      Efficiency: '100',
    },
    expected: ['10 trucks', 'Balanced'],
  },
  {
    name: 'truck-limited',
    source: 'derived',
    calculator: 'Truck & Fleet',
    inputs: {
      'Production rate': '200',
      'Truck capacity': '12',
      'Haul distance': '5',
      'Loaded speed': '25',
      'Empty speed': '30',
      'Load time': '3',
      'Dump time': '3',
      'Spot and wait time': '2',
      Efficiency: '100',
      'Trucks available': '7',
    },
    expected: ['1,344 yd³', 'Truck-limited'],
  },
  {
    name: 'trench-swell',
    source: 'material-calc.com/en/trench-volume-calculator (29.6, 38.5)',
    calculator: 'Trench',
    inputs: { Length: '100', 'Bottom width': '2', Depth: '4', Swell: '30' },
    expected: ['29.63 yd³', '38.52 yd³'],
  },
  {
    name: 'trench-sloped-pipe',
    source: 'derived',
    calculator: 'Trench',
    controls: ['Sloped'],
    inputs: {
      Length: '100',
      'Bottom width': '3',
      Depth: '6',
      'Wall slope': '1.5',
      'Pipe outside dia.': '12',
      'Bedding under pipe': '6',
    },
    expected: ['266.67 yd³', '9.66 yd³', '15.21 yd³', '254.10 yd³', '22.65 yd³'],
  },
  {
    name: 'trench-benched',
    source: 'derived',
    calculator: 'Trench',
    controls: ['Benched'],
    inputs: {
      Length: '100',
      'Bottom width': '3',
      Depth: '12',
      'Bench count': '3',
      'Bench width': '4',
      'Bench height': '4',
    },
    expected: ['488.89 yd³', '19 ft'],
  },
  {
    name: 'trench-pipe-equals-width',
    source: 'derived',
    calculator: 'Trench',
    inputs: { Length: '100', 'Bottom width': '3', Depth: '6', 'Pipe outside dia.': '36' },
    expected: ['Pipe does not fit trench'],
  },
  {
    name: 'grade-ramp',
    source: 'calcipedia.org rise-over-run calculator',
    calculator: 'Grade',
    inputs: { Rise: '1', Run: '12' },
    expected: ['8.33%', '1:12', '4.76°', '12.04 ft'],
  },
  {
    name: 'grade-steeper-than-45-degrees',
    source: 'derived',
    calculator: 'Grade',
    controls: [TO_METRIC],
    inputs: { Rise: '20', Run: '10' },
    expected: ['200.00%', '63.43°'],
  },
];

describe('reference cases', () => {
  test.each(REFERENCE_CASES)(
    '$name',
    async ({ calculator, locale, controls = [], inputs, expected }) => {
      await openCalculator(calculator, { locale });
      await tapControls(...controls);
      await enterValues(inputs);

      for (const text of expected) expectText(text);
    },
  );

  // Derived. A field that normalizes its text drops the zero of "2.0" and reads 2.4 or 24.
  test('asphalt-trailing-zero-keystroke', async () => {
    await openCalculator('Asphalt');
    await enterValues({ Length: '1000', Width: '12' });
    await tapField('Compacted thickness');
    await typeKeys('2.04');

    expect(getFieldText('Compacted thickness')).toBe('2.04');
    expectMainResult('147.90 tons');
  });
});
