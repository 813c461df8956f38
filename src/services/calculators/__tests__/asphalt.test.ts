import { createFormatter } from '@/utils/formatter';
import {
  buildDraft,
  type DraftOptions,
  type FieldTexts,
  getErrors,
  getReport,
  getResults,
  getRowTexts,
  METRIC_FORMATTER,
} from '../../../../test/support/draftBuilder';
import { US_LOCALE } from '../../../../test/support/locales';

/** Returns 1,000 ft × 12 ft × 2 in at the default density, changed by `texts`. */
function buildLane(texts: FieldTexts = {}, options?: DraftOptions) {
  return buildDraft('asphalt', { length: '1000', width: '12', thickness: '2', ...texts }, options);
}

describe('tonnage', () => {
  test('a plain lane shows area, volume, spread rate and tonnage', () => {
    expect(getResults(buildLane())).toEqual({
      Area: '12,000 ft² | 1,333.33 yd²',
      Volume: '2,000 ft³ | 74.07 yd³',
      'Spread rate': '217.50 lb/yd²',
      Tonnage: '145.00 tons',
    });
  });

  test('metric shows one unit for each result', () => {
    const texts = { length: '200', width: '4', thickness: '40', density: '2350' };
    expect(getResults(buildLane(texts, { unitSystem: 'metric' }), METRIC_FORMATTER)).toEqual({
      Area: '800 m²',
      Volume: '32 m³',
      'Spread rate': '94 kg/m²',
      Tonnage: '75.20 t',
    });
  });

  test.each([
    [{ width: `12' 6"` }, '151.04 tons'],
    [{ thickness: '1 1/2' }, '108.75 tons'],
    [{ length: '100', width: '10', thickness: '3' }, '18.13 tons'],
    [{ waste: '' }, '145.00 tons'],
  ])('%j gives %s', (texts, expectedTonnage) => {
    expect(getResults(buildLane(texts)).Tonnage).toBe(expectedTonnage);
  });

  test('waste adds a net tonnage and leaves the volume alone', () => {
    expect(getResults(buildLane({ waste: '10' }))).toMatchObject({
      Volume: '2,000 ft³ | 74.07 yd³',
      'Net tonnage': '145.00 tons',
      Tonnage: '159.50 tons',
    });
  });
});

describe('areas', () => {
  // prettier-ignore
  const THREE_AREAS = {
    length: '2640', width: '12', thickness: '2.5',
    length2: '180', width2: '0', endWidth2: '12',
    length3: '30', width3: '20', count3: '3',
  };

  test('each area shows its own quantity under one total', () => {
    expect(getResults(buildLane(THREE_AREAS, { areaCount: 3 }))).toMatchObject({
      'Area 1 needs': '478.50 tons | 31,680 ft²',
      'Area 2 needs': '16.31 tons | 1,080 ft²',
      'Area 3 needs': '27.19 tons | 1,800 ft²',
      Area: '34,560 ft² | 3,840 yd²',
      Tonnage: '522.00 tons',
    });
  });

  test('a single taper may end at 0', () => {
    expect(getResults(buildLane({ endWidth: '0' }, { areaCount: 1 })).Tonnage).toBe('72.50 tons');
  });

  test('a taper may not be 0 at both ends', () => {
    expect(getErrors(buildLane({ width: '0', endWidth: '0' }, { areaCount: 1 }))).toEqual({
      endWidth: 'Width or end width must be greater than 0',
    });
  });

  test('several widths give no distance for a load', () => {
    const draft = buildLane({ ...THREE_AREAS, loadMass: '22' }, { areaCount: 3 });
    expect(getResults(draft)).not.toHaveProperty('One load covers');
  });
});

describe('stations', () => {
  function buildStationedLane(startStation: string, endStation: string) {
    const texts = { startStation, endStation, width: '10', thickness: '3' };
    return buildDraft('asphalt', texts, { groupIds: ['stations'] });
  }

  test.each([
    ['12+38.28', '16+56.85'],
    ['1656.85', '1238.28'],
  ])('%s to %s is 418.57 ft', (start, end) => {
    expect(getResults(buildStationedLane(start, end))['Between stations']).toBe('418.57 ft');
  });

  test('the inputs read in station notation', () => {
    expect(getRowTexts(getReport(buildStationedLane('1238.28', '1600')).inputRows)).toMatchObject({
      'Start station': '12+38.28',
      'End station': '16+00',
    });
  });

  test('a tie rounds up at any station', () => {
    const tonnages = Array.from({ length: 20 }, (_, index) => {
      const draft = buildStationedLane(`${9000 + index}+00`, `${9001 + index}+00`);
      return getResults(draft).Tonnage;
    });
    expect([...new Set(tonnages)]).toEqual(['18.13 tons']);
  });

  test('equal stations are an error', () => {
    expect(getErrors(buildStationedLane('12+00', '1200'))).toEqual({
      endStation: 'The end station must differ from the start station',
    });
  });
});

describe('loads', () => {
  test.each([
    ['22', '6 loads + 13.00 tons'],
    ['14.5', '10 loads'],
    ['100', '1 load + 45.00 tons'],
  ])('145 tons at %s a load is "%s"', (loadMass, expectedDetail) => {
    expect(getReport(buildLane({ loadMass })).headline.detail).toBe(expectedDetail);
  });

  test('a single width gives the distance that one load covers', () => {
    expect(getResults(buildLane({ loadMass: '22' }))['One load covers']).toBe('151.72 ft');
  });

  test('a part load never rounds to a full one', () => {
    // 145 − 6 × 20.75 = 20.5, and both 20.5 and 20.75 round to 21.
    const formatter = createFormatter('imperial', 0, US_LOCALE);
    const { headline } = getReport(buildLane({ loadMass: '20.75' }), formatter);
    expect(headline.detail).toBe('6 loads + 20.5 tons');
  });

  test('the loads include waste', () => {
    const { headline } = getReport(buildLane({ loadMass: '22', waste: '10' }));
    expect(headline.detail).toBe('7 loads + 5.50 tons');
  });
});

describe('yield check', () => {
  const YIELD = { length: '2640', thickness: '1.5', placedMass: '210', pavedLength: '1800' };
  const groupIds = ['yield'];

  test.each(['0', '10'])('compares with the tonnage without its %s percent waste', (waste) => {
    expect(getResults(buildLane({ ...YIELD, waste }, { groupIds }))).toMatchObject({
      'Actual rate': '175 lb/yd²',
      'Actual thickness': '1.61 in',
      'Running over': '7.28%',
      'Tons to finish': '98.00 tons',
    });
  });

  test('180 tons against a plan of 195.75 is running under', () => {
    const draft = buildLane({ ...YIELD, placedMass: '180' }, { groupIds });
    expect(getResults(draft)['Running under']).toBe('8.05%');
  });

  test.each([{ endWidth: '6' }, { count: '2' }])('does not apply with %j', (texts) => {
    const draft = buildLane({ ...YIELD, ...texts }, { groupIds, areaCount: 1 });
    expect(getResults(draft)).not.toHaveProperty('Actual rate');
    expect(getReport(draft).notices).toMatchObject([
      { message: 'The yield check works on a single rectangular area.' },
    ]);
  });

  test('warns when the length paved exceeds the length', () => {
    const draft = buildLane({ ...YIELD, pavedLength: '2700' }, { groupIds });
    expect(getReport(draft).notices).toMatchObject([{ tone: 'warning' }]);
  });
});

test('the tack rate gives the volume to spray', () => {
  const draft = buildLane({ tackRate: '0.06' }, { groupIds: ['tack'] });
  expect(getResults(draft)['Tack needed']).toBe('80 gal');
});

test('the delivery rate gives paver speed, paving time and loose depth', () => {
  expect(getResults(buildLane({ deliveryRate: '200' }, { groupIds: ['paver'] }))).toMatchObject({
    'Paver speed': '22.99 ft/min',
    'Paving time': '0.73 h',
    'Loose mat depth': '2.50 in',
  });
});

test('a taper has no paver speed, and says why', () => {
  const options = { groupIds: ['paver'], areaCount: 1 };
  expect(
    getReport(buildLane({ deliveryRate: '200', endWidth: '6' }, options)).notices,
  ).toMatchObject([{ message: 'Paver speed needs a single width.' }]);
});

test('the cost includes waste and is the same in either unit system', () => {
  const draft = buildLane({ waste: '10', price: '85' }, { groupIds: ['price'] });
  expect(getResults(draft).Cost).toBe('$13,557.50');
  expect(getResults(draft, METRIC_FORMATTER).Cost).toBe('$13,557.50');
});
