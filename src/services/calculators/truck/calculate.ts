import {
  calculateCycle,
  calculateDailyVolume,
  calculateLoadVolume,
  calculateTripsPerShift,
  calculateTrucksNeeded,
  type HaulCycle,
  type HaulRoute,
} from '@/services/formulas/truck';
import { isGreater, roundUp, subtractWithTolerance } from '@/utils/tolerance';

export type TruckInputs = HaulRoute & {
  productionRate: number;
  capacity: number;
  shiftTime: number;
  trucksAvailable?: number;
  volumeToMove?: number;
  payload?: number;
  looseDensity?: number;
};

export type TruckOutputs = HaulCycle & {
  tripRate: number;
  tripsPerShift: number;
  /** The m³/s that one truck hauls. */
  truckRate: number;
  unroundedTrucks: number;
  trucksNeeded: number;
  dailyVolume: number;
  /** The m³ a shift that the fleet hauls less than the loader produces. */
  dailyShortfall: number;
  /** The m³/s that one loader can load; present only when it is below the production rate. */
  loaderCeiling?: number;
  /** Present only under a weight limit. */
  loadVolume?: number;
  loadCount?: number;
  unroundedShifts?: number;
  shiftCount?: number;
};

export function calculateTruck(inputs: TruckInputs): TruckOutputs {
  const { productionRate, capacity, shiftTime, loadTime, volumeToMove, payload, looseDensity } =
    inputs;
  const hasWeightLimit = payload !== undefined && looseDensity !== undefined;
  const loadVolume = hasWeightLimit
    ? calculateLoadVolume(capacity, payload, looseDensity)
    : capacity;
  const cycle = calculateCycle(inputs);
  const truckRate = loadVolume / cycle.effectiveCycleTime;
  const trucksNeeded = calculateTrucksNeeded(productionRate, truckRate);
  const truckCount = inputs.trucksAvailable ?? trucksNeeded;
  const dailyVolume = calculateDailyVolume(productionRate, truckRate, truckCount, shiftTime);

  const outputs: TruckOutputs = {
    ...cycle,
    tripRate: 1 / cycle.effectiveCycleTime,
    tripsPerShift: calculateTripsPerShift(shiftTime, cycle.effectiveCycleTime),
    truckRate,
    unroundedTrucks: productionRate / truckRate,
    trucksNeeded,
    dailyVolume,
    dailyShortfall: subtractWithTolerance(productionRate * shiftTime, dailyVolume),
  };
  if (hasWeightLimit) outputs.loadVolume = loadVolume;
  if (isGreater(productionRate * loadTime, loadVolume)) {
    outputs.loaderCeiling = loadVolume / loadTime;
  }
  if (volumeToMove !== undefined) {
    outputs.loadCount = roundUp(volumeToMove / loadVolume);
    outputs.unroundedShifts = volumeToMove / dailyVolume;
    outputs.shiftCount = roundUp(outputs.unroundedShifts);
  }
  return outputs;
}
