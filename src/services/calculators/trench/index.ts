import type { Calculator } from '../types';
import { calculateTrench, type TrenchInputs, type TrenchOutputs } from './calculate';
import { getTrenchDrawings } from './drawing';
import { trenchForm } from './form';
import { trenchReport } from './report';

export const trenchCalculator: Calculator<TrenchInputs, TrenchOutputs> = {
  title: 'Trench',
  requiredChoiceKeys: ['wallType', 'soilId', 'soilName'],
  requiredOutputKeys: [
    'bankVolume',
    'looseVolume',
    'topWidth',
    'pipeVolume',
    'beddingVolume',
    'wallBeddingVolume',
    'backfillVolume',
  ],
  form: trenchForm,
  calculate: calculateTrench,
  report: trenchReport,
  getDrawings: getTrenchDrawings,
};
