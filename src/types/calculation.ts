export type ModuleId = 'asphalt' | 'base' | 'truck' | 'trench' | 'grade';

/** Field values in SI units, and choices as strings. The keys are stored data. */
export type Inputs = Record<string, number | string | undefined>;

/** Results in SI units. The keys are stored data. An absent result does not apply. */
export type Outputs = Record<string, number | undefined>;

export interface Calculation<I extends Inputs = Inputs, O extends Outputs = Outputs> {
  module: ModuleId;
  inputs: I;
  outputs: O;
}
