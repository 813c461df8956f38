import {
  calculateAreaToHeight,
  calculateBackfillVolume,
  calculateBankVolume,
  calculatePipeZoneVolumes,
  calculateWidthAtHeight,
  type TrenchSection,
} from '../trench';

const SLOPED: TrenchSection = { wall: 'sloped', bottomWidth: 3, slope: 1.5 };
const BENCHED: TrenchSection = { wall: 'benched', bottomWidth: 3, benchWidth: 4, tierHeight: 4 };

test.each([
  [SLOPED, 6, 21],
  [BENCHED, 0, 3],
  [BENCHED, 4, 3],
  [BENCHED, 5, 11],
  [BENCHED, 12, 19],
])('the width of %j at height %d is %d', (section, height, expectedWidth) => {
  expect(calculateWidthAtHeight(section, height)).toBe(expectedWidth);
});

test.each([
  [SLOPED, 6, 72],
  [BENCHED, 0, 0],
  [BENCHED, 5, 23],
  [BENCHED, 12, 132],
])('the area of %j up to height %d is %d', (section, height, expectedArea) => {
  expect(calculateAreaToHeight(section, height)).toBe(expectedArea);
});

test('the bank volume of a changing depth is prismoidal', () => {
  // 300 × (3 × 9 + 1.5 × (36 + 72 + 144) / 3)
  expect(calculateBankVolume(SLOPED, 300, 6, 12)).toBeCloseTo(45_900);
});

test('the pipe zone splits at the centre of the pipe', () => {
  const zone = { pipeDiameter: 1, beddingDepth: 0.5, coverDepth: 0.5 };
  expect(calculatePipeZoneVolumes(SLOPED, 100, zone)).toEqual({
    pipeVolume: expect.closeTo(78.54),
    beddingVolume: expect.closeTo(300 - 39.27),
    wallBeddingVolume: expect.closeTo(450 - 39.27),
    coverVolume: expect.closeTo(1200 - 450 - 39.27),
  });
});

test('backfill is the bank volume less pipe, bedding and cover', () => {
  const zone = { pipeVolume: 10, beddingVolume: 20, wallBeddingVolume: 25, coverVolume: 30 };
  expect(calculateBackfillVolume(100, zone)).toBe(40);
});
