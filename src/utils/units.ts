import type { Dimension, Unit } from '@/types/units';

export const FOOT = 0.3048;
export const INCH = 0.0254;
const MINUTE = 60;
export const HOUR = 3600;
const YARD = 3 * FOOT;
const MILE = 5280 * FOOT;
const POUND = 0.45359237;
const SHORT_TON = 2000 * POUND;
const US_GALLON = 0.003785411784;
export const PCF = POUND / FOOT ** 3;

function defineUnit(
  dimension: Dimension,
  symbol: string,
  spokenName: string,
  siFactor: number,
  aliases: string[] = [],
): Unit {
  return { dimension, symbol, spokenName, siFactor, aliases };
}

function defineCountUnit(symbol: string, singularSymbol: string): Unit {
  return { ...defineUnit('number', symbol, symbol, 1, [singularSymbol]), singularSymbol };
}

// prettier-ignore
export const UNITS = {
  inch: defineUnit('length', 'in', 'inches', INCH, ['"', 'inch']),
  foot: defineUnit('length', 'ft', 'feet', FOOT, ["'", 'foot', 'lf']),
  yard: defineUnit('length', 'yd', 'yards', YARD, ['yard', 'yds']),
  mile: defineUnit('length', 'mi', 'miles', MILE, ['mile']),
  millimeter: defineUnit('length', 'mm', 'millimeters', 0.001, ['millimetres']),
  centimeter: defineUnit('length', 'cm', 'centimeters', 0.01, ['centimetres']),
  meter: defineUnit('length', 'm', 'meters', 1, ['meter', 'metre', 'metres']),
  kilometer: defineUnit('length', 'km', 'kilometers', 1000, ['kilometres']),

  squareFoot: defineUnit('area', 'ft²', 'square feet', FOOT ** 2, ['sq ft', 'sf']),
  squareYard: defineUnit('area', 'yd²', 'square yards', YARD ** 2, ['sq yd', 'sy']),
  squareMeter: defineUnit('area', 'm²', 'square meters', 1, ['sq m']),

  cubicFoot: defineUnit('volume', 'ft³', 'cubic feet', FOOT ** 3, ['cu ft', 'cf']),
  cubicYard: defineUnit('volume', 'yd³', 'cubic yards', YARD ** 3, ['cu yd', 'cy', 'lcy', 'yd', 'yds', 'yards']),
  cubicMeter: defineUnit('volume', 'm³', 'cubic meters', 1, ['cu m']),
  gallon: defineUnit('volume', 'gal', 'US gallons', US_GALLON, ['gallons']),
  liter: defineUnit('volume', 'L', 'liters', 0.001, ['litres']),

  pound: defineUnit('mass', 'lb', 'pounds', POUND, ['lbs']),
  kilogram: defineUnit('mass', 'kg', 'kilograms', 1),
  shortTon: { ...defineUnit('mass', 'tons', 'tons', SHORT_TON, ['ton', 'tn']), singularSymbol: 'ton' },
  tonne: defineUnit('mass', 't', 'tonnes', 1000, ['tonne']),

  poundPerCubicFoot: defineUnit('density', 'pcf', 'pounds per cubic foot', PCF, ['lb/ft³', 'lbs/ft³', 'lb/cf']),
  poundPerCubicYard: defineUnit('density', 'lb/yd³', 'pounds per cubic yard', POUND / YARD ** 3, ['lbs/yd³', 'lb/cy']),
  kilogramPerCubicMeter: defineUnit('density', 'kg/m³', 'kilograms per cubic meter', 1),
  tonnePerCubicMeter: defineUnit('density', 't/m³', 'tonnes per cubic meter', 1000, ['g/cm³']),

  poundPerSquareYard: defineUnit('massPerArea', 'lb/yd²', 'pounds per square yard', POUND / YARD ** 2, ['lbs/yd²', 'lb/sy']),
  kilogramPerSquareMeter: defineUnit('massPerArea', 'kg/m²', 'kilograms per square meter', 1),
  squareYardPerTon: defineUnit('areaPerMass', 'yd²', 'square yards', YARD ** 2 / SHORT_TON),
  squareMeterPerTonne: defineUnit('areaPerMass', 'm²', 'square meters', 1 / 1000),
  gallonPerSquareYard: defineUnit('volumePerArea', 'gal/yd²', 'gallons per square yard', US_GALLON / YARD ** 2, ['gal/sy']),
  literPerSquareMeter: defineUnit('volumePerArea', 'L/m²', 'liters per square meter', 0.001),

  cubicYardPerHour: defineUnit('volumeRate', 'yd³/h', 'cubic yards per hour', YARD ** 3 / HOUR, ['yd³/hr', 'cy/h', 'cy/hr']),
  cubicMeterPerHour: defineUnit('volumeRate', 'm³/h', 'cubic meters per hour', 1 / HOUR, ['m³/hr']),
  tonPerHour: defineUnit('massRate', 'tons/h', 'tons per hour', SHORT_TON / HOUR, ['tons/hr', 'ton/h']),
  tonnePerHour: defineUnit('massRate', 't/h', 'tonnes per hour', 1000 / HOUR, ['t/hr']),

  milePerHour: defineUnit('speed', 'mph', 'miles per hour', MILE / HOUR, ['mi/h']),
  kilometerPerHour: defineUnit('speed', 'km/h', 'kilometers per hour', 1000 / HOUR, ['kph', 'kmh']),
  footPerMinute: defineUnit('speed', 'ft/min', 'feet per minute', FOOT / MINUTE, ['fpm']),
  meterPerMinute: defineUnit('speed', 'm/min', 'meters per minute', 1 / MINUTE),

  second: defineUnit('time', 's', 'seconds', 1, ['sec']),
  minute: defineUnit('time', 'min', 'minutes', MINUTE, ['mins', 'minute']),
  hour: defineUnit('time', 'h', 'hours', HOUR, ['hr', 'hrs', 'hour']),
  perHour: defineUnit('frequency', '/h', 'per hour', 1 / HOUR),

  percent: defineUnit('percent', '%', 'percent', 1),
  degree: defineUnit('angle', '°', 'degrees', Math.PI / 180, ['deg']),
  horizontalPerVertical: defineUnit('slope', 'H:1V', 'horizontal to 1 vertical', 1, [':1']),
  oneToN: { ...defineUnit('ratio', '', '1 to N', 1), prefix: '1:' },
  pricePerTon: defineUnit('price', '/ton', 'per ton', 1 / SHORT_TON),
  pricePerTonne: defineUnit('price', '/t', 'per tonne', 1 / 1000, ['/tonne']),

  times: defineUnit('number', '×', 'times', 1, ['x']),
  count: defineUnit('number', '', '', 1),
  truck: defineCountUnit('trucks', 'truck'),
  load: defineCountUnit('loads', 'load'),
  shift: defineCountUnit('shifts', 'shift'),
  perShift: defineUnit('number', 'a shift', 'a shift', 1),
} satisfies Record<string, Unit>;
