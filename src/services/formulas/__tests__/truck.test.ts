import {
  calculateCycle,
  calculateDailyVolume,
  calculateLoadVolume,
  calculateTripsPerShift,
  calculateTrucksNeeded,
} from '../truck';

test('the cycle adds both legs and the fixed times, then allows for efficiency', () => {
  const route = { haulDistance: 6000, loadedSpeed: 10, emptySpeed: 15, efficiency: 80 };
  expect(calculateCycle({ ...route, loadTime: 300, dumpTime: 120, spotTime: 60 })).toEqual({
    haulTime: 600,
    returnTime: 400,
    travelTime: 1000,
    cycleTime: 1480,
    effectiveCycleTime: 1850,
  });
});

test.each([
  [16_000, 8],
  [24_000, 10],
])('a 10 m³ truck with a %d kg payload carries %d m³ at 2,000 kg/m³', (payload, expected) => {
  expect(calculateLoadVolume(10, payload, 2000)).toBe(expected);
});

test.each([
  [200, 24, 9],
  [0.1 + 0.2, 0.1, 3],
])('a production of %d at %d a truck needs %d trucks', (productionRate, truckRate, expected) => {
  expect(calculateTrucksNeeded(productionRate, truckRate)).toBe(expected);
});

test('a shift counts only whole trips', () => {
  expect(calculateTripsPerShift(28_800, 1850)).toBe(15);
});

test.each([
  [7, 1344],
  [9, 1600],
])('the lesser of fleet and loader sets the daily volume of %d trucks', (truckCount, expected) => {
  expect(calculateDailyVolume(200, 24, truckCount, 8)).toBe(expected);
});
