import { addPercent, calculateArea, calculateLayerMass, splitIntoLoads } from '../layer';

test('the area of a taper uses its mean width, times the count', () => {
  expect(calculateArea({ length: 60, startWidth: 0, endWidth: 4, count: 3 })).toBe(360);
});

test('the mass of a layer is area × thickness × density', () => {
  expect(calculateLayerMass(350, 0.05, 2400)).toBeCloseTo(42_000);
});

test('addPercent adds a percentage of the value', () => {
  expect(addPercent(1000, 20)).toBeCloseTo(1200);
});

test.each([
  [145, 22, 6, 13],
  [10, 22, 0, 10],
  [0.3, 0.1, 3, 0],
])('%d kg in loads of %d kg is %d loads and %d kg', (mass, loadMass, fullLoads, remainderMass) => {
  expect(splitIntoLoads(mass, loadMass)).toEqual({ fullLoads, remainderMass });
});
