import type { Inputs } from '@/types/calculation';

export interface FormulaEntry {
  title: string;
  equations: string[];
  /** What the terms mean. */
  terms: string;
  example: string;
  /** Takes an entry's inputs and outputs together. Without it, the formula always applies. */
  isUsed?: (values: Inputs) => boolean;
}
