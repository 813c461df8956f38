import { subtractWithTolerance } from '@/utils/tolerance';
import { calculateLayerMass } from './layer';

/** A rectangular mat. Lengths are in m and density in kg/m³. */
export interface Mat {
  length: number;
  width: number;
  thickness: number;
  density: number;
}

export type MatYield = {
  /** kg/m²: placedMass / (pavedLength × width). */
  actualSpreadRate: number;
  /** m: actualSpreadRate / density. */
  actualThickness: number;
  /** (placedMass / planned mass − 1) × 100; negative when under. */
  overrunPercent: number;
  /** kg: (length − pavedLength) × placedMass / pavedLength, and at least 0. */
  massToFinish: number;
};

/** Compares `placedMass` (kg) over `pavedLength` (m) with the design of `mat`, without waste. */
export function calculateYield(mat: Mat, placedMass: number, pavedLength: number): MatYield {
  const pavedArea = pavedLength * mat.width;
  const plannedMass = calculateLayerMass(pavedArea, mat.thickness, mat.density);
  const remainingLength = Math.max(subtractWithTolerance(mat.length, pavedLength), 0);
  const actualSpreadRate = placedMass / pavedArea;
  return {
    actualSpreadRate,
    actualThickness: actualSpreadRate / mat.density,
    overrunPercent: (subtractWithTolerance(placedMass, plannedMass) / plannedMass) * 100,
    massToFinish: (remainingLength * placedMass) / pavedLength,
  };
}
