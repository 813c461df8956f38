import { roundDown, subtractWithTolerance } from '@/utils/tolerance';

/** A rectangle or a taper, repeated `count` times. Lengths are in m. */
export interface AreaShape {
  length: number;
  startWidth: number;
  endWidth: number;
  count: number;
}

/** Returns the area in m²: length × (startWidth + endWidth) / 2 × count. */
export function calculateArea({ length, startWidth, endWidth, count }: AreaShape): number {
  return ((length * (startWidth + endWidth)) / 2) * count;
}

/** Returns the mass in kg of a compacted layer: area (m²) × thickness (m) × density (kg/m³). */
export function calculateLayerMass(area: number, thickness: number, density: number): number {
  return area * thickness * density;
}

/** Returns value × (1 + percent / 100), as waste, swell and roll-down all apply. */
export function addPercent(value: number, percent: number): number {
  return value * (1 + percent / 100);
}

/** Returns the whole loads in `mass` and the mass left over, all in kg. */
export function splitIntoLoads(
  mass: number,
  loadMass: number,
): { fullLoads: number; remainderMass: number } {
  const fullLoads = roundDown(mass / loadMass);
  return { fullLoads, remainderMass: subtractWithTolerance(mass, fullLoads * loadMass) };
}
