import type { ModuleId } from '@/types/calculation';
import { asphaltCalculator } from './asphalt';
import { baseCalculator } from './base';
import { gradeCalculator } from './grade';
import { trenchCalculator } from './trench';
import { truckCalculator } from './truck';
import type { Calculator } from './types';

export const MODULE_IDS: ModuleId[] = ['asphalt', 'base', 'truck', 'trench', 'grade'];

export const CALCULATORS: Record<ModuleId, Calculator> = {
  asphalt: asphaltCalculator,
  base: baseCalculator,
  truck: truckCalculator,
  trench: trenchCalculator,
  grade: gradeCalculator,
};
