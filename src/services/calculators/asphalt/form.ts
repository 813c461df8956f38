import type { Field, FieldGroup } from '@/types/form';
import { INCH, PCF } from '@/utils/units';
import { findAreaErrors, getLayerSections } from '../shared/areas';
import { DENSITY_FIELD, LOAD_MASS_FIELD, PRICE_GROUP, WASTE_FIELD } from '../shared/fields';
import type { CalculatorForm } from '../types';
import type { AsphaltInputs } from './calculate';

const MAT_FIELDS: Field[] = [
  {
    key: 'thickness',
    label: 'Compacted thickness',
    quantity: 'thickness',
    plausibleRange: {
      minimum: 0,
      maximum: 24 * INCH,
      message: 'That is very thick for asphalt. Check the unit.',
    },
  },
  { ...DENSITY_FIELD, help: 'Compacted. Use the figure from the mix design.' },
  WASTE_FIELD,
  LOAD_MASS_FIELD,
];

export const YIELD_GROUP: FieldGroup = {
  id: 'yield',
  title: 'Yield check',
  description: 'What is down so far, against the plan.',
  fields: [
    {
      key: 'placedMass',
      label: 'Tons placed',
      metricLabel: 'Tonnes placed',
      quantity: 'mass',
      whenBlank: 'omit',
      help: 'The total of the tickets so far.',
    },
    { key: 'pavedLength', label: 'Length paved', quantity: 'length', whenBlank: 'omit' },
  ],
};

export const TACK_GROUP: FieldGroup = {
  id: 'tack',
  title: 'Tack coat',
  description: 'The volume to spray over the whole area.',
  fields: [
    {
      key: 'tackRate',
      label: 'Applied rate',
      quantity: 'tackRate',
      whenBlank: 'omit',
      help: 'The rate as sprayed, not the residual.',
    },
  ],
};

export const PAVER_GROUP: FieldGroup = {
  id: 'paver',
  title: 'Paver',
  description: 'Paver speed, hours and loose depth.',
  fields: [
    {
      key: 'deliveryRate',
      label: 'Delivery rate',
      quantity: 'deliveryRate',
      whenBlank: 'omit',
      help: 'The mix that reaches the paver each hour.',
    },
    {
      key: 'rollDown',
      label: 'Roll-down',
      quantity: 'percent',
      whenBlank: 'omit',
      sign: 'nonNegative',
      help: 'Extra depth to lay, which rolling takes out.',
    },
  ],
};

export const asphaltForm: CalculatorForm<AsphaltInputs> = {
  lengthKey: 'length',
  getDraftStart: (defaults) => ({
    choices: { currency: defaults.currencyCode },
    values: { density: defaults.asphaltDensityPcf * PCF, waste: 0, rollDown: 25 },
  }),
  getSections: (layout) => getLayerSections(layout.areaCount, MAT_FIELDS),
  getGroups: () => [YIELD_GROUP, TACK_GROUP, PAVER_GROUP, PRICE_GROUP],
  findErrors: findAreaErrors,
};
