import { QUANTITY_GROUP } from '@/services/calculators/truck/form';
import { addPercent } from '@/services/formulas/layer';
import type { Calculation } from '@/types/calculation';
import type { Draft } from '@/types/draft';
import type { MaterialPreset } from '@/types/settings';
import { PCF } from '@/utils/units';
import { openGroup } from './editDraft';
import { fillFields, isFieldTyped } from './fieldDrafts';

/**
 * Returns `truckDraft` with the trench's spoil as its quantity. The soil's loose density is filled
 * in for the weight limit, unless the user has typed one.
 */
export function planHaul(truckDraft: Draft, trench: Calculation, presets: MaterialPreset[]): Draft {
  const { soilId, swell } = trench.inputs;
  const values = { volumeToMove: trench.outputs.looseVolume };
  const draft = fillFields(openGroup(truckDraft, QUANTITY_GROUP.id), values);

  const soil = presets.find((preset) => preset.id === soilId);
  if (!soil || isFieldTyped(draft.fields.looseDensity)) return draft;
  return fillFields(draft, { looseDensity: (soil.density * PCF) / addPercent(1, Number(swell)) });
}
