import type { Field, FieldGroup } from '@/types/form';
import { PCF } from '@/utils/units';

export const LENGTH_FIELD: Field = { key: 'length', label: 'Length', quantity: 'length' };

export const DENSITY_FIELD: Field = {
  key: 'density',
  label: 'Density',
  quantity: 'density',
  plausibleRange: {
    minimum: 60 * PCF,
    maximum: 200 * PCF,
    message: 'That is an unusual density. Check the unit.',
  },
};

export const WASTE_FIELD: Field = {
  key: 'waste',
  label: 'Waste',
  quantity: 'percent',
  whenBlank: 'zero',
  sign: 'nonNegative',
  help: 'Extra to order on top of the net weight.',
};

export const LOAD_MASS_FIELD: Field = {
  key: 'loadMass',
  label: 'Tons per load',
  metricLabel: 'Tonnes per load',
  quantity: 'mass',
  whenBlank: 'omit',
  help: 'The weight that one truck brings.',
};

export const PRICE_GROUP: FieldGroup = {
  id: 'price',
  title: 'Price',
  description: 'The cost of the order, waste included.',
  fields: [
    {
      key: 'price',
      label: 'Price per ton',
      metricLabel: 'Price per tonne',
      quantity: 'price',
      whenBlank: 'omit',
      sign: 'nonNegative',
    },
  ],
};

export const STATIONS_GROUP: FieldGroup = {
  id: 'stations',
  title: 'Stations',
  description: 'In either order. No need to type the +.',
  fields: [
    { key: 'startStation', label: 'Start station', quantity: 'station', sign: 'nonNegative' },
    { key: 'endStation', label: 'End station', quantity: 'station', sign: 'nonNegative' },
  ],
};
