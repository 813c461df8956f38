import { calculateYield, type MatYield } from '@/services/formulas/asphalt';
import { addPercent } from '@/services/formulas/layer';
import { readAreas } from '../shared/areas';
import {
  calculateLayerOutputs,
  findSingleWidth,
  type LayerInputs,
  type LayerOutputs,
} from '../shared/layer';

export type AsphaltInputs = LayerInputs & {
  thickness: number;
  placedMass?: number;
  pavedLength?: number;
  tackRate?: number;
  deliveryRate?: number;
  rollDown?: number;
};

export type AsphaltOutputs = LayerOutputs &
  Partial<MatYield> & {
    spreadRate: number;
    tackVolume?: number;
    paverSpeed?: number;
    pavingTime?: number;
    looseDepth?: number;
  };

export function isSingleRectangle(inputs: AsphaltInputs): boolean {
  const areas = readAreas(inputs);
  return areas.length === 1 && areas[0]?.count === 1 && findSingleWidth(areas) !== undefined;
}

export function calculateAsphalt(inputs: AsphaltInputs): AsphaltOutputs {
  const { thickness, density, placedMass, pavedLength, tackRate, deliveryRate, rollDown } = inputs;
  const spreadRate = thickness * density;
  const outputs: AsphaltOutputs = { ...calculateLayerOutputs(inputs, thickness), spreadRate };

  if (placedMass !== undefined && pavedLength !== undefined && isSingleRectangle(inputs)) {
    Object.assign(outputs, calculateYield(inputs, placedMass, pavedLength));
  }
  if (tackRate !== undefined) outputs.tackVolume = outputs.area * tackRate;
  if (rollDown !== undefined) outputs.looseDepth = addPercent(thickness, rollDown);
  if (deliveryRate !== undefined) {
    outputs.pavingTime = outputs.mass / deliveryRate;
    const width = findSingleWidth(readAreas(inputs));
    if (width !== undefined) outputs.paverSpeed = deliveryRate / (width * spreadRate);
  }
  return outputs;
}
