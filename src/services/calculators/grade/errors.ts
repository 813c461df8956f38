import { countStakes } from '@/services/formulas/grade';
import type { FieldError } from '@/types/form';
import { type GradeInputs, solveGradeInputs } from './calculate';

const MAXIMUM_STAKE_COUNT = 500;

function findZeroError(inputs: Partial<GradeInputs>): FieldError | undefined {
  const { percent, ratio, rise, run } = inputs;
  if (run === 0) return { fieldKey: 'run', message: 'Run must be greater than 0' };
  if (ratio === 0) {
    const message = 'Ratio must be greater than 0, because 1:0 is a vertical face';
    return { fieldKey: 'ratio', message, isIncomplete: true };
  }
  if (percent === 0 && rise) {
    const message = 'A flat grade never reaches that rise. Enter a percent above 0.';
    return { fieldKey: 'percent', message, isIncomplete: true };
  }
  if (rise === 0 && (percent ?? ratio) !== undefined) {
    const message = 'A rise of 0 gives no run. Enter a rise, or pick Run instead.';
    return { fieldKey: 'rise', message, isIncomplete: true };
  }
  return undefined;
}

function findStakeError(inputs: Partial<GradeInputs>): FieldError | undefined {
  const { percent, ratio, rise, stakeInterval } = inputs;
  const canSolveRun = rise !== undefined && (percent ?? ratio) !== undefined;
  const run = canSolveRun ? solveGradeInputs(inputs).run : inputs.run;
  if (run === undefined || stakeInterval === undefined) return undefined;
  if (countStakes(run, stakeInterval) <= MAXIMUM_STAKE_COUNT) return undefined;
  const message = `That makes more than ${MAXIMUM_STAKE_COUNT} stakes. Use a longer interval.`;
  return { fieldKey: 'stakeInterval', message };
}

export function findGradeErrors(inputs: Partial<GradeInputs>): FieldError[] {
  const error = findZeroError(inputs) ?? findStakeError(inputs);
  return error ? [error] : [];
}
