import { calculateYield } from '../asphalt';

/** 120 kg/m², or 480 kg for each metre of length. */
const MAT = { length: 1000, width: 4, thickness: 0.05, density: 2400 };

test('compares the placed mass with the design', () => {
  expect(calculateYield(MAT, 52_800, 100)).toEqual({
    actualSpreadRate: expect.closeTo(132),
    actualThickness: expect.closeTo(0.055, 6),
    overrunPercent: expect.closeTo(10),
    massToFinish: expect.closeTo(475_200),
  });
});

test('an underrun is negative', () => {
  expect(calculateYield(MAT, 45_600, 100).overrunPercent).toBeCloseTo(-5);
});

test('no mass is left to place beyond the end of the mat', () => {
  expect(calculateYield(MAT, 500_000, 1010).massToFinish).toBe(0);
});
