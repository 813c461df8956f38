import * as fc from 'fast-check';
import type { ModuleId } from '@/types/calculation';
import { buildDraft, type DraftOptions, getCalculation } from '../support/draftBuilder';
import { RUN_OPTIONS, unitSystemArbitrary } from './arbitraries';

const COUNT_RUN_OPTIONS = { ...RUN_OPTIONS, numRuns: 1000 };

/** Round values, as crews type them, make many quotients exact integers. */
function createMultiple(step: number, maximum: number): fc.Arbitrary<bigint> {
  return fc.integer({ min: 1, max: maximum / step }).map((factor) => BigInt(factor * step));
}

function divideRoundingUp(dividend: bigint, divisor: bigint): number {
  return Number((dividend + divisor - 1n) / divisor);
}

function calculateOutputs(module: ModuleId, values: Record<string, bigint>, options: DraftOptions) {
  const texts = Object.fromEntries(Object.entries(values).map(([key, value]) => [key, `${value}`]));
  return getCalculation(buildDraft(module, texts, options)).outputs;
}

const HAUL_ARBITRARIES = {
  productionRate: createMultiple(60, 600),
  capacity: createMultiple(2, 24),
  haulDistance: createMultiple(1, 20),
  loadedSpeed: createMultiple(10, 60),
  emptySpeed: createMultiple(10, 60),
  loadTime: createMultiple(1, 8),
  dumpTime: createMultiple(1, 8),
  efficiency: fc.constantFrom(50n, 75n, 83n, 100n),
  shiftTime: createMultiple(2, 12),
};

test('trucks needed and trips per shift equal exact integer arithmetic', () => {
  const property = fc.property(
    fc.record(HAUL_ARBITRARIES),
    unitSystemArbitrary,
    (haul, unitSystem) => {
      const { loadedSpeed, emptySpeed } = haul;
      // The effective cycle in hours is cycleNumerator / cycleDenominator.
      const fixedPart = (haul.loadTime + haul.dumpTime) * loadedSpeed * emptySpeed;
      const travelPart = 60n * haul.haulDistance * (loadedSpeed + emptySpeed);
      const cycleNumerator = 100n * (fixedPart + travelPart);
      const cycleDenominator = 60n * loadedSpeed * emptySpeed * haul.efficiency;

      expect(calculateOutputs('truck', haul, { unitSystem })).toMatchObject({
        trucksNeeded: divideRoundingUp(
          haul.productionRate * cycleNumerator,
          haul.capacity * cycleDenominator,
        ),
        tripsPerShift: Number((haul.shiftTime * cycleDenominator) / cycleNumerator),
      });
    },
  );
  fc.assert(property, COUNT_RUN_OPTIONS);
});

test('the loads of a haul under a weight limit equal exact integer arithmetic', () => {
  const haulArbitrary = fc.record({
    ...HAUL_ARBITRARIES,
    volumeToMove: createMultiple(100, 5000),
    payload: createMultiple(2, 30),
    looseDensity: createMultiple(200, 4000),
  });
  const property = fc.property(haulArbitrary, (haul) => {
    const loadsByVolume = divideRoundingUp(haul.volumeToMove, haul.capacity);
    const loadsByWeight = divideRoundingUp(
      haul.volumeToMove * haul.looseDensity,
      haul.payload * 2000n,
    );
    const outputs = calculateOutputs('truck', haul, { groupIds: ['quantity', 'weightLimit'] });
    expect(outputs.loadCount).toBe(Math.max(loadsByVolume, loadsByWeight));
  });
  fc.assert(property, COUNT_RUN_OPTIONS);
});

test('the full loads of asphalt equal exact integer arithmetic', () => {
  const matArbitrary = fc.record({
    length: createMultiple(1000, 20_000),
    width: createMultiple(4, 36),
    thickness: createMultiple(1, 6),
    density: createMultiple(10, 160),
    loadMass: createMultiple(5, 30),
  });
  const property = fc.property(matArbitrary, (mat) => {
    // Both masses are in twelfths of a pound, because the thickness is in inches.
    const totalMass = mat.length * mat.width * mat.thickness * mat.density;
    const loadMass = mat.loadMass * 2000n * 12n;
    const { fullLoads, remainderMass } = calculateOutputs('asphalt', mat, {});
    expect(fullLoads).toBe(Number(totalMass / loadMass));
    expect(remainderMass === 0).toBe(totalMass % loadMass === 0n);
  });
  fc.assert(property, COUNT_RUN_OPTIONS);
});
