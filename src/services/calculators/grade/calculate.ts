import {
  calculateElevation,
  countStakes,
  type KnownGrade,
  type SolvedGrade,
  solveGrade,
} from '@/services/formulas/grade';

/** `direction` sets the sign of the grade; the sign of `rise` is ignored. */
export type GradeInputs = KnownGrade & {
  knownPair: string;
  direction: string;
  gradeLabel?: string;
  startElevation?: number;
  stakeInterval?: number;
};

/** `percent`, `angle` and `rise` are negative when falling. A flat grade has no `ratio`. */
export type GradeOutputs = {
  percent: number;
  angle: number;
  ratio?: number;
  rise?: number;
  run?: number;
  slopeLength?: number;
  endElevation?: number;
  stakeCount?: number;
};

export function solveGradeInputs({ percent, ratio, rise, run }: KnownGrade): SolvedGrade {
  return solveGrade({ percent, ratio, run, rise: rise === undefined ? rise : Math.abs(rise) });
}

export function calculateGrade(inputs: GradeInputs): GradeOutputs {
  const { startElevation, stakeInterval } = inputs;
  const { gradient, rise, run } = solveGradeInputs(inputs);
  const sign = inputs.direction === 'falling' && gradient > 0 ? -1 : 1;
  const outputs: GradeOutputs = {
    percent: sign * gradient * 100,
    angle: sign * Math.atan(gradient),
  };
  if (gradient > 0) outputs.ratio = 1 / gradient;
  if (rise === undefined || run === undefined) return outputs;

  outputs.rise = sign * rise;
  outputs.run = run;
  outputs.slopeLength = Math.hypot(rise, run);
  if (startElevation === undefined) return outputs;

  outputs.endElevation = calculateElevation(startElevation, outputs.percent, run);
  if (stakeInterval !== undefined) outputs.stakeCount = countStakes(run, stakeInterval);
  return outputs;
}
