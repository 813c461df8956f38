import type { Calculator } from '../types';
import { type AsphaltInputs, type AsphaltOutputs, calculateAsphalt } from './calculate';
import { getAsphaltDrawings } from './drawing';
import { asphaltForm } from './form';
import { asphaltReport } from './report';

export const asphaltCalculator: Calculator<AsphaltInputs, AsphaltOutputs> = {
  title: 'Asphalt',
  requiredChoiceKeys: [],
  requiredOutputKeys: ['area', 'volume', 'netMass', 'mass', 'spreadRate'],
  form: asphaltForm,
  calculate: calculateAsphalt,
  report: asphaltReport,
  getDrawings: getAsphaltDrawings,
};
