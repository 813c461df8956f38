import type { Field, FieldError, FieldGroup, FormSection } from '@/types/form';
import { HOUR } from '@/utils/units';
import { DENSITY_FIELD } from '../shared/fields';
import type { CalculatorForm } from '../types';
import type { TruckInputs } from './calculate';

const HAUL_FIELDS: Field[] = [
  {
    key: 'productionRate',
    label: 'Production rate',
    quantity: 'productionRate',
    help: 'Loose volume that the loader digs each hour.',
  },
  {
    key: 'capacity',
    label: 'Truck capacity',
    quantity: 'volume',
    help: 'Loose volume in one full truck.',
  },
  {
    key: 'haulDistance',
    label: 'Haul distance',
    unitNote: 'one way',
    quantity: 'haulDistance',
    sign: 'nonNegative',
  },
  { key: 'loadedSpeed', label: 'Loaded speed', quantity: 'truckSpeed' },
  { key: 'emptySpeed', label: 'Empty speed', quantity: 'truckSpeed' },
  { key: 'loadTime', label: 'Load time', quantity: 'minutes', sign: 'nonNegative' },
  { key: 'dumpTime', label: 'Dump time', quantity: 'minutes', sign: 'nonNegative' },
  {
    key: 'spotTime',
    label: 'Spot and wait time',
    quantity: 'minutes',
    whenBlank: 'zero',
    sign: 'nonNegative',
    help: 'Queuing and backing into place on each trip.',
  },
  {
    key: 'efficiency',
    label: 'Efficiency',
    quantity: 'percent',
    range: { minimum: 1, maximum: 100, message: 'Efficiency must be between 1 and 100' },
    plausibleRange: {
      minimum: 30,
      maximum: 100,
      message: 'That is a very low efficiency. A 50-minute hour is 83%.',
    },
    help: 'The share of each hour spent working. 83% is 50 minutes.',
  },
  {
    key: 'shiftTime',
    label: 'Shift',
    quantity: 'hours',
    range: { minimum: 0, maximum: 24 * HOUR, message: 'Shift must be at most 24 hours' },
  },
  {
    key: 'trucksAvailable',
    label: 'Trucks available',
    quantity: 'count',
    whenBlank: 'omit',
    help: 'The trucks that you have. Blank uses the number needed.',
  },
];

const SECTIONS: FormSection[] = [{ id: 'haul', fields: HAUL_FIELDS }];

export const QUANTITY_GROUP: FieldGroup = {
  id: 'quantity',
  title: 'Quantity',
  description: 'Loads and shifts to move a volume.',
  fields: [
    {
      key: 'volumeToMove',
      label: 'Quantity to move',
      quantity: 'volume',
      whenBlank: 'omit',
      help: 'Loose volume: the soil after digging has swelled it.',
    },
  ],
};

export const WEIGHT_LIMIT_GROUP: FieldGroup = {
  id: 'weightLimit',
  title: 'Weight limit',
  description: 'Caps each load at the truck’s payload.',
  fields: [
    { key: 'payload', label: 'Payload', quantity: 'mass', whenBlank: 'omit' },
    {
      ...DENSITY_FIELD,
      key: 'looseDensity',
      label: 'Loose density',
      quantity: 'looseDensity',
      whenBlank: 'omit',
      help: 'The weight of the material as it sits in the truck.',
    },
  ],
};

function findErrors(inputs: Partial<TruckInputs>): FieldError[] {
  const cycleParts = [inputs.haulDistance, inputs.loadTime, inputs.dumpTime, inputs.spotTime];
  if (!cycleParts.every((part) => part === 0)) return [];
  const message = 'The cycle must take some time. Enter a haul distance or a time.';
  return [{ fieldKey: 'dumpTime', message, isIncomplete: true }];
}

export const truckForm: CalculatorForm<TruckInputs> = {
  lengthKey: 'haulDistance',
  getDraftStart: () => ({ choices: {}, values: { efficiency: 83, shiftTime: 8 * HOUR } }),
  getSections: () => SECTIONS,
  getGroups: () => [QUANTITY_GROUP, WEIGHT_LIMIT_GROUP],
  findErrors,
};
