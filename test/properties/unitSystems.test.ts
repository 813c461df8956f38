import * as fc from 'fast-check';
import type { ModuleId } from '@/types/calculation';
import type { UnitSystem } from '@/types/locale';
import { buildDraft, type DraftOptions, getCalculation } from '../support/draftBuilder';
import { RUN_OPTIONS } from './arbitraries';

// Metric units in one imperial unit, from the definitions of the foot and the pound.
const METERS_PER_FOOT = 0.3048;
const MILLIMETERS_PER_INCH = 25.4;
const KILOMETERS_PER_MILE = 1.609344;
const CUBIC_METERS_PER_YARD = 0.764554857984;
const TONNES_PER_TON = 0.90718474;
const DENSITY_FACTOR = 0.45359237 / 0.028316846592;

/** A range of imperial values, and the factor that gives the same value in the metric field. */
type FieldRange = [minimum: number, maximum: number, metricFactor: number];

const CASES: [ModuleId, DraftOptions, Record<string, FieldRange>][] = [
  [
    'asphalt',
    { groupIds: ['tack', 'paver', 'price'] },
    {
      length: [1, 50_000, METERS_PER_FOOT],
      width: [1, 60, METERS_PER_FOOT],
      thickness: [1, 12, MILLIMETERS_PER_INCH],
      density: [100, 170, DENSITY_FACTOR],
      loadMass: [5, 30, TONNES_PER_TON],
      tackRate: [1, 2, 3.785411784 / 0.83612736],
      deliveryRate: [50, 400, TONNES_PER_TON],
      price: [40, 200, 1 / TONNES_PER_TON],
    },
  ],
  [
    'base',
    {},
    {
      length: [1, 50_000, METERS_PER_FOOT],
      width: [1, 60, METERS_PER_FOOT],
      depth: [1, 36, 0.0254],
      density: [100, 170, DENSITY_FACTOR],
      spreadRate: [50, 900, 0.45359237 / 0.83612736],
    },
  ],
  [
    'truck',
    { groupIds: ['quantity', 'weightLimit'] },
    {
      productionRate: [10, 900, CUBIC_METERS_PER_YARD],
      capacity: [4, 40, CUBIC_METERS_PER_YARD],
      haulDistance: [0, 40, KILOMETERS_PER_MILE],
      loadedSpeed: [5, 60, KILOMETERS_PER_MILE],
      emptySpeed: [5, 60, KILOMETERS_PER_MILE],
      loadTime: [1, 10, 1],
      dumpTime: [0, 10, 1],
      volumeToMove: [1, 90_000, CUBIC_METERS_PER_YARD],
      payload: [5, 40, TONNES_PER_TON],
      looseDensity: [1800, 4000, DENSITY_FACTOR / 27],
    },
  ],
  [
    'trench',
    { choices: { wallType: 'sloped' }, groupIds: ['endDepth', 'stoneCover'] },
    {
      length: [1, 5000, METERS_PER_FOOT],
      bottomWidth: [3, 10, METERS_PER_FOOT],
      depth: [5, 20, METERS_PER_FOOT],
      endDepth: [5, 20, METERS_PER_FOOT],
      wallSlope: [0, 3, 1],
      pipeDiameter: [0, 35, MILLIMETERS_PER_INCH],
      beddingDepth: [0, 12, MILLIMETERS_PER_INCH],
      coverDepth: [0, 12, MILLIMETERS_PER_INCH],
    },
  ],
  [
    'grade',
    { groupIds: ['stakes'] },
    {
      rise: [-50, 50, METERS_PER_FOOT],
      run: [1, 2000, METERS_PER_FOOT],
      startElevation: [-100, 9000, METERS_PER_FOOT],
      stakeInterval: [5, 100, METERS_PER_FOOT],
    },
  ],
];

function mapValues(record: object, mapValue: (value: any, key: string) => unknown) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

test.each(CASES)('%s gives the same physical result in both systems', (module, options, ranges) => {
  function calculateOutputs(imperialValues: Record<string, number>, unitSystem: UnitSystem) {
    const texts = mapValues(imperialValues, (value, key) =>
      String(unitSystem === 'metric' ? value * ranges[key][2] : value),
    );
    return getCalculation(buildDraft(module, texts, { ...options, unitSystem })).outputs;
  }

  const valuesArbitrary = fc.record(mapValues(ranges, ([min, max]) => fc.integer({ min, max })));
  const property = fc.property(valuesArbitrary, (values) => {
    const imperialOutputs = calculateOutputs(values, 'imperial');
    const expectedOutputs = mapValues(imperialOutputs, (value) => expect.closeTo(value, 5));
    expect(calculateOutputs(values, 'metric')).toEqual(expectedOutputs);
  });
  fc.assert(property, RUN_OPTIONS);
});
