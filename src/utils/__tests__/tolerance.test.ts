import {
  isClose,
  isGreater,
  isWithin,
  roundDown,
  roundUp,
  subtractWithTolerance,
} from '../tolerance';

test.each([
  [0.1 + 0.2, 0.3, true],
  [0, 0, true],
  [1e12, 1e12 + 100, true],
  [1, 1 + 1e-8, false],
  [1e-12, 2e-12, false],
  [1e-12, 0, false],
])('isClose(%d, %d) is %s', (first, second, expected) => {
  expect(isClose(first, second)).toBe(expected);
});

test.each([
  [3 * 0.3048, 36 * 0.0254, false],
  [1.000001, 1, true],
  [1, 2, false],
])('isGreater(%d, %d) is %s', (value, limit, expected) => {
  expect(isGreater(value, limit)).toBe(expected);
});

test.each([
  [1, true],
  [2, true],
  [2 + 1e-12, true],
  [0.999, false],
  [2.001, false],
])('isWithin(%d, 1 to 2) is %s', (value, expected) => {
  expect(isWithin(value, { minimum: 1, maximum: 2 })).toBe(expected);
});

test.each([
  [10.000000000000002, 10],
  [10.000001, 11],
  [1e-12, 1],
  [0, 0],
])('roundUp(%d) is %d', (value, expected) => {
  expect(roundUp(value)).toBe(expected);
});

test.each([
  [15.999999999999998, 16],
  [15.99999, 15],
])('roundDown(%d) is %d', (value, expected) => {
  expect(roundDown(value)).toBe(expected);
});

test.each([
  [0.1 + 0.2, 0.3, 0],
  [3, 5, -2],
])('subtractWithTolerance(%d, %d) is %d', (minuend, subtrahend, expected) => {
  expect(subtractWithTolerance(minuend, subtrahend)).toBe(expected);
});
