import { getBuiltInPreset, OPENING_MATERIAL_ID } from '@/services/presets';
import type { Field, FieldGroup } from '@/types/form';
import type { MaterialPreset } from '@/types/settings';
import { PCF } from '@/utils/units';
import { findAreaErrors, getLayerSections } from '../shared/areas';
import { DENSITY_FIELD, LOAD_MASS_FIELD, PRICE_GROUP, WASTE_FIELD } from '../shared/fields';
import type { CalculatorForm, DraftStart } from '../types';
import type { BaseInputs } from './calculate';

export const COMPACTED_DENSITY_FIELD: Field = {
  ...DENSITY_FIELD,
  label: 'Compacted density',
  help: 'An estimate. Replace it with your supplier’s figure.',
};

const COURSE_FIELDS: Field[] = [
  {
    key: 'depth',
    label: 'Compacted depth',
    quantity: 'baseDepth',
    plausibleRange: {
      minimum: 0,
      maximum: 2,
      message: 'That is very deep for a base course. Check the unit.',
    },
  },
  COMPACTED_DENSITY_FIELD,
  {
    key: 'compactionFactor',
    label: 'Compaction factor',
    quantity: 'factor',
    range: { minimum: 1, maximum: 2, message: 'Compaction factor must be between 1.0 and 2.0' },
    help: 'Loose volume divided by compacted volume.',
  },
  {
    key: 'spreadRate',
    label: 'Spread rate',
    quantity: 'spreadRate',
    whenBlank: 'omit',
    help: 'Gives the area covered. It never changes the tonnage.',
  },
];

const WASTE_GROUP: FieldGroup = {
  id: 'waste',
  title: 'Waste',
  description: 'Waste or moisture, added to the tonnage.',
  fields: [WASTE_FIELD],
};

export const LOADS_GROUP: FieldGroup = {
  id: 'loads',
  title: 'Loads',
  description: 'The truckloads to order.',
  fields: [LOAD_MASS_FIELD],
};

/** Returns the choices and values that picking `material` sets. */
export function getMaterialSelection(material: MaterialPreset): DraftStart {
  return {
    choices: { materialId: material.id, materialName: material.name },
    values: { density: material.density * PCF },
  };
}

export const baseForm: CalculatorForm<BaseInputs> = {
  lengthKey: 'length',
  getDraftStart: (defaults) => {
    const material = getMaterialSelection(getBuiltInPreset(defaults.presets, OPENING_MATERIAL_ID));
    return {
      choices: { ...material.choices, currency: defaults.currencyCode },
      values: { ...material.values, compactionFactor: 1.25 },
    };
  },
  getSections: (layout) => getLayerSections(layout.areaCount, COURSE_FIELDS),
  getGroups: () => [WASTE_GROUP, LOADS_GROUP, PRICE_GROUP],
  findErrors: findAreaErrors,
};
