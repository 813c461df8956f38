import type { Calculator } from '../types';
import { type BaseInputs, type BaseOutputs, calculateBase } from './calculate';
import { getBaseDrawings } from './drawing';
import { baseForm } from './form';
import { baseReport } from './report';

export const baseCalculator: Calculator<BaseInputs, BaseOutputs> = {
  title: 'Base Course',
  requiredChoiceKeys: ['materialId', 'materialName'],
  requiredOutputKeys: ['area', 'volume', 'netMass', 'mass', 'looseVolume', 'looseDepth'],
  form: baseForm,
  calculate: calculateBase,
  report: baseReport,
  getDrawings: getBaseDrawings,
};
