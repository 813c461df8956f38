import { calculateElevation, countStakes, invertGrade, solveGrade } from '../grade';

test.each([
  { rise: 1, run: 4 },
  { percent: 25, run: 4 },
  { percent: 25, rise: 1 },
  { ratio: 4, run: 4 },
  { ratio: 4, rise: 1 },
])('solves %j as a rise of 1 over 4', (known) => {
  expect(solveGrade(known)).toEqual({ gradient: 0.25, rise: 1, run: 4 });
});

test('percent and ratio give no distance', () => {
  expect(solveGrade({ percent: 25, ratio: 4 })).toEqual({ gradient: 0.25 });
});

test('throws when the known values give no gradient', () => {
  expect(() => solveGrade({ run: 4 })).toThrow('requires percent, ratio, or both rise and run');
});

test('2% is the ratio 1:50', () => {
  expect(invertGrade(2)).toBe(50);
});

test.each([
  [60, 25, 4],
  [10, 25, 2],
  [0.1 + 0.2, 0.1, 4],
])('a run of %d at an interval of %d has %d stakes', (run, interval, expectedCount) => {
  expect(countStakes(run, interval)).toBe(expectedCount);
});

test('a falling grade lowers the elevation', () => {
  expect(calculateElevation(100, -2, 60)).toBeCloseTo(98.8);
});

test('an elevation that reaches the datum is exactly 0', () => {
  expect(calculateElevation(0.3, -10, 3)).toBe(0);
});
