import { findUnit } from '../findUnit';
import { UNITS } from '../units';

/** The size of each unit in SI units, to 7 significant digits, as in NIST SP 811 Appendix B. */
const KNOWN_FACTORS = {
  inch: 0.0254,
  foot: 0.3048,
  yard: 0.9144,
  mile: 1609.344,
  millimeter: 0.001,
  centimeter: 0.01,
  meter: 1,
  kilometer: 1000,
  squareFoot: 0.09290304,
  squareYard: 0.8361274,
  squareMeter: 1,
  cubicFoot: 0.02831685,
  cubicYard: 0.7645549,
  cubicMeter: 1,
  gallon: 0.003785412,
  liter: 0.001,
  pound: 0.4535924,
  kilogram: 1,
  shortTon: 907.1847,
  tonne: 1000,
  poundPerCubicFoot: 16.01846,
  poundPerCubicYard: 0.5932764,
  kilogramPerCubicMeter: 1,
  tonnePerCubicMeter: 1000,
  poundPerSquareYard: 0.542492,
  kilogramPerSquareMeter: 1,
  squareYardPerTon: 0.0009216726,
  squareMeterPerTonne: 0.001,
  gallonPerSquareYard: 0.004527315,
  literPerSquareMeter: 0.001,
  cubicYardPerHour: 0.0002123763,
  cubicMeterPerHour: 0.0002777778,
  tonPerHour: 0.2519958,
  tonnePerHour: 0.2777778,
  milePerHour: 0.44704,
  kilometerPerHour: 0.2777778,
  footPerMinute: 0.00508,
  meterPerMinute: 0.01666667,
  second: 1,
  minute: 60,
  hour: 3600,
  perHour: 0.0002777778,
  percent: 1,
  degree: 0.01745329,
  horizontalPerVertical: 1,
  oneToN: 1,
  pricePerTon: 0.001102311,
  pricePerTonne: 0.001,
  times: 1,
  count: 1,
  truck: 1,
  load: 1,
  shift: 1,
  perShift: 1,
};

test.each(Object.entries(KNOWN_FACTORS))('one %s is %d in SI units', (unitKey, expectedFactor) => {
  expect(UNITS[unitKey].siFactor / expectedFactor).toBeCloseTo(1, 6);
});

test('KNOWN_FACTORS covers every unit in UNITS', () => {
  expect(Object.keys(KNOWN_FACTORS).sort()).toEqual(Object.keys(UNITS).sort());
});

test.each([
  ['foot', 0.3048],
  ['pound', 0.45359237],
  ['shortTon', 907.18474],
  ['gallon', 0.003785411784],
])('the %s factor is exactly %d', (unitKey, expectedFactor) => {
  expect(UNITS[unitKey].siFactor / expectedFactor).toBeCloseTo(1, 14);
});

test('every spelling resolves to its own unit', () => {
  const conflictingSpellings = Object.values(UNITS).flatMap((unit) =>
    [unit.symbol, unit.spokenName, ...unit.aliases].filter(
      (spelling) => spelling !== '' && findUnit(spelling, unit.dimension) !== unit,
    ),
  );
  expect(conflictingSpellings).toEqual([]);
});
