import {
  addPercent,
  calculateArea,
  calculateLayerMass,
  splitIntoLoads,
} from '@/services/formulas/layer';
import { isClose } from '@/utils/tolerance';
import { getAreaKey, type NumberedArea, readAreas } from './areas';

/** The inputs that Asphalt and Base Course share. Further areas use the keys of getAreaKey. */
export type LayerInputs = {
  length: number;
  width: number;
  density: number;
  waste?: number;
  loadMass?: number;
  price?: number;
  currency?: string;
};

/** Each area's own quantities are stored as partArea, partMass, partArea2, partMass2 and so on. */
export type LayerOutputs = {
  area: number;
  volume: number;
  netMass: number;
  mass: number;
  fullLoads?: number;
  remainderMass?: number;
  loadDistance?: number;
  cost?: number;
};

/** Returns the width that every area has from end to end, or undefined if the width varies. */
export function findSingleWidth(areas: NumberedArea[]): number | undefined {
  const widths = areas.flatMap((area) => [area.startWidth, area.endWidth]);
  const [firstWidth = 0] = widths;
  return widths.every((width) => isClose(width, firstWidth)) ? firstWidth : undefined;
}

export function calculateLayerOutputs(inputs: LayerInputs, thickness: number): LayerOutputs {
  const { density, waste = 0, loadMass, price } = inputs;
  const areas = readAreas(inputs);
  const area = areas.reduce((sum, shape) => sum + calculateArea(shape), 0);
  const netMass = calculateLayerMass(area, thickness, density);
  const mass = addPercent(netMass, waste);
  const outputs: LayerOutputs = { area, volume: area * thickness, netMass, mass };

  if (price !== undefined) outputs.cost = mass * price;
  if (loadMass !== undefined) {
    Object.assign(outputs, splitIntoLoads(mass, loadMass));
    const width = findSingleWidth(areas);
    if (width !== undefined) outputs.loadDistance = loadMass / (width * thickness * density);
  }
  if (areas.length === 1) return outputs;

  const partOutputs: Record<string, number> = {};
  for (const shape of areas) {
    const partArea = calculateArea(shape);
    partOutputs[getAreaKey('partArea', shape.areaNumber)] = partArea;
    partOutputs[getAreaKey('partMass', shape.areaNumber)] = (mass * partArea) / area;
  }
  return { ...partOutputs, ...outputs };
}
