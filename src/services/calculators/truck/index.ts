import type { Calculator } from '../types';
import { calculateTruck, type TruckInputs, type TruckOutputs } from './calculate';
import { getTruckDrawings } from './drawing';
import { truckForm } from './form';
import { truckReport } from './report';

export const truckCalculator: Calculator<TruckInputs, TruckOutputs> = {
  title: 'Truck & Fleet',
  requiredChoiceKeys: [],
  requiredOutputKeys: [
    'haulTime',
    'returnTime',
    'travelTime',
    'cycleTime',
    'effectiveCycleTime',
    'tripRate',
    'tripsPerShift',
    'truckRate',
    'unroundedTrucks',
    'trucksNeeded',
    'dailyVolume',
    'dailyShortfall',
  ],
  form: truckForm,
  calculate: calculateTruck,
  report: truckReport,
  getDrawings: getTruckDrawings,
};
