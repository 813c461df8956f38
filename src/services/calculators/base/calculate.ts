import { calculateLayerOutputs, type LayerInputs, type LayerOutputs } from '../shared/layer';

export type BaseInputs = LayerInputs & {
  materialId: string;
  materialName: string;
  depth: number;
  compactionFactor: number;
  spreadRate?: number;
};

export type BaseOutputs = LayerOutputs & {
  looseVolume: number;
  looseDepth: number;
  /** m²/kg. */
  coverage?: number;
};

export function calculateBase(inputs: BaseInputs): BaseOutputs {
  const { depth, compactionFactor, spreadRate } = inputs;
  const layer = calculateLayerOutputs(inputs, depth);
  const outputs: BaseOutputs = {
    ...layer,
    looseVolume: layer.volume * compactionFactor,
    looseDepth: depth * compactionFactor,
  };
  if (spreadRate !== undefined) outputs.coverage = 1 / spreadRate;
  return outputs;
}
