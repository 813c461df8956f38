import { roundUp, subtractWithTolerance } from '@/utils/tolerance';

/** Any two of these describe a grade. All are magnitudes, and `rise` and `run` are in m. */
export type KnownGrade = {
  percent?: number;
  ratio?: number;
  rise?: number;
  run?: number;
};

/** `gradient` is rise / run. The distances are absent when only percent or ratio is known. */
export interface SolvedGrade {
  gradient: number;
  rise?: number;
  run?: number;
}

/** Converts a percent to the N of 1:N, or N to a percent: both are 100 / value. */
export function invertGrade(value: number): number {
  return 100 / value;
}

function calculateGradient({ percent, ratio, rise, run }: KnownGrade): number {
  if (percent !== undefined) return percent / 100;
  if (ratio !== undefined) return 1 / ratio;
  if (rise !== undefined && run !== undefined) return rise / run;
  throw new Error('calculateGradient requires percent, ratio, or both rise and run');
}

/** Derives the unknown values from gradient = rise / run = percent / 100 = 1 / ratio. */
export function solveGrade(known: KnownGrade): SolvedGrade {
  const gradient = calculateGradient(known);
  const { rise, run } = known;
  if (run !== undefined) return { gradient, run, rise: rise ?? gradient * run };
  if (rise !== undefined) return { gradient, rise, run: rise / gradient };
  return { gradient };
}

/** Returns the number of stakes from 0 to `run`, both ends included: ceil(run / interval) + 1. */
export function countStakes(run: number, interval: number): number {
  return roundUp(run / interval) + 1;
}

/** Returns startElevation + percent / 100 × distance, in m; `percent` is negative when falling. */
export function calculateElevation(
  startElevation: number,
  percent: number,
  distance: number,
): number {
  return subtractWithTolerance(startElevation, (-percent / 100) * distance);
}
