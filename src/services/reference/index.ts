import type { Calculation, ModuleId } from '@/types/calculation';
import { GRADE_FORMULAS } from './gradeFormulas';
import { ASPHALT_FORMULAS, BASE_FORMULAS } from './layerFormulas';
import { TRENCH_FORMULAS } from './trenchFormulas';
import { TRUCK_FORMULAS } from './truckFormulas';
import type { FormulaEntry } from './types';

const STATIONS_FORMULA: FormulaEntry = {
  title: 'Stations',
  equations: ['distance = larger station − smaller station'],
  terms: 'Station 12+38.28 is 1,238.28 ft along the line. Metric chainage 2+340 is 2,340 m.',
  example: '12+38.28 to 16+56.85 is 418.57 ft.',
  isUsed: (values) => 'startStation' in values,
};

export const FORMULAS: Record<ModuleId, FormulaEntry[]> = {
  asphalt: [...ASPHALT_FORMULAS, STATIONS_FORMULA],
  base: [...BASE_FORMULAS, STATIONS_FORMULA],
  truck: [...TRUCK_FORMULAS, STATIONS_FORMULA],
  trench: [...TRENCH_FORMULAS, STATIONS_FORMULA],
  grade: [...GRADE_FORMULAS, STATIONS_FORMULA],
};

export function listUsedFormulas({ module, inputs, outputs }: Calculation): FormulaEntry[] {
  const values = { ...inputs, ...outputs };
  return FORMULAS[module].filter(({ isUsed }) => isUsed?.(values) ?? true);
}
