import { roundDown, roundUp } from '@/utils/tolerance';

/** Distance is in m, speeds in m/s and times in s. */
export type HaulRoute = {
  haulDistance: number;
  loadedSpeed: number;
  emptySpeed: number;
  loadTime: number;
  dumpTime: number;
  spotTime: number;
  /** Percent, 1 to 100. */
  efficiency: number;
};

/** All in s. */
export type HaulCycle = {
  haulTime: number;
  returnTime: number;
  travelTime: number;
  cycleTime: number;
  effectiveCycleTime: number;
};

/** cycle = load + travel + dump + spot; effective cycle = cycle / (efficiency / 100). */
export function calculateCycle(route: HaulRoute): HaulCycle {
  const haulTime = route.haulDistance / route.loadedSpeed;
  const returnTime = route.haulDistance / route.emptySpeed;
  const travelTime = haulTime + returnTime;
  const cycleTime = route.loadTime + travelTime + route.dumpTime + route.spotTime;
  const effectiveCycleTime = cycleTime / (route.efficiency / 100);
  return { haulTime, returnTime, travelTime, cycleTime, effectiveCycleTime };
}

/** Returns the loose m³ in one load: the lesser of capacity and payload / looseDensity. */
export function calculateLoadVolume(
  capacity: number,
  payload: number,
  looseDensity: number,
): number {
  return Math.min(capacity, payload / looseDensity);
}

/** Returns ceil(productionRate / truckRate); both rates are in m³/s. */
export function calculateTrucksNeeded(productionRate: number, truckRate: number): number {
  return roundUp(productionRate / truckRate);
}

/** Returns floor(shiftTime / effectiveCycleTime); both times are in s. */
export function calculateTripsPerShift(shiftTime: number, effectiveCycleTime: number): number {
  return roundDown(shiftTime / effectiveCycleTime);
}

/** Returns the m³ hauled in a shift: min(productionRate, truckCount × truckRate) × shiftTime. */
export function calculateDailyVolume(
  productionRate: number,
  truckRate: number,
  truckCount: number,
  shiftTime: number,
): number {
  return Math.min(productionRate, truckCount * truckRate) * shiftTime;
}
