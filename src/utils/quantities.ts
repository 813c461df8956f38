import type { UnitSystem } from '@/types/locale';
import type { Quantity, Unit } from '@/types/units';
import { UNITS } from './units';

const QUANTITY_UNITS: Record<Quantity, [imperial: Unit, metric: Unit]> = {
  length: [UNITS.foot, UNITS.meter],
  thickness: [UNITS.inch, UNITS.millimeter],
  baseDepth: [UNITS.inch, UNITS.meter],
  haulDistance: [UNITS.mile, UNITS.kilometer],
  station: [UNITS.foot, UNITS.meter],
  elevation: [UNITS.foot, UNITS.meter],
  area: [UNITS.squareFoot, UNITS.squareMeter],
  areaInYards: [UNITS.squareYard, UNITS.squareMeter],
  volume: [UNITS.cubicYard, UNITS.cubicMeter],
  volumeInFeet: [UNITS.cubicFoot, UNITS.cubicMeter],
  liquidVolume: [UNITS.gallon, UNITS.liter],
  mass: [UNITS.shortTon, UNITS.tonne],
  density: [UNITS.poundPerCubicFoot, UNITS.kilogramPerCubicMeter],
  looseDensity: [UNITS.poundPerCubicYard, UNITS.kilogramPerCubicMeter],
  spreadRate: [UNITS.poundPerSquareYard, UNITS.kilogramPerSquareMeter],
  coverage: [UNITS.squareYardPerTon, UNITS.squareMeterPerTonne],
  tackRate: [UNITS.gallonPerSquareYard, UNITS.literPerSquareMeter],
  productionRate: [UNITS.cubicYardPerHour, UNITS.cubicMeterPerHour],
  deliveryRate: [UNITS.tonPerHour, UNITS.tonnePerHour],
  truckSpeed: [UNITS.milePerHour, UNITS.kilometerPerHour],
  paverSpeed: [UNITS.footPerMinute, UNITS.meterPerMinute],
  minutes: [UNITS.minute, UNITS.minute],
  hours: [UNITS.hour, UNITS.hour],
  tripRate: [UNITS.perHour, UNITS.perHour],
  percent: [UNITS.percent, UNITS.percent],
  angle: [UNITS.degree, UNITS.degree],
  slope: [UNITS.horizontalPerVertical, UNITS.horizontalPerVertical],
  ratio: [UNITS.oneToN, UNITS.oneToN],
  price: [UNITS.pricePerTon, UNITS.pricePerTonne],
  factor: [UNITS.times, UNITS.times],
  count: [UNITS.count, UNITS.count],
  trucks: [UNITS.truck, UNITS.truck],
  loads: [UNITS.load, UNITS.load],
  shifts: [UNITS.shift, UNITS.shift],
  tripsPerShift: [UNITS.perShift, UNITS.perShift],
};

export const UNIT_SYSTEM_NAMES: Record<UnitSystem, string> = {
  imperial: 'Imperial',
  metric: 'Metric',
};

/** Digits after the "+" of a station: 12+38 is 1,238 ft and 2+340 is 2,340 m. */
export const STATION_OFFSET_DIGITS: Record<UnitSystem, number> = { imperial: 2, metric: 3 };

export function getUnit(quantity: Quantity, unitSystem: UnitSystem): Unit {
  const [imperial, metric] = QUANTITY_UNITS[quantity];
  return unitSystem === 'imperial' ? imperial : metric;
}
