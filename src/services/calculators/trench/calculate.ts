import { addPercent } from '@/services/formulas/layer';
import {
  calculateBackfillVolume,
  calculateBankVolume,
  calculatePipeZoneVolumes,
  calculateWidthAtHeight,
  type PipeZoneVolumes,
  type TrenchSection,
} from '@/services/formulas/trench';

export type TrenchInputs = {
  wallType: string;
  soilId: string;
  soilName: string;
  length: number;
  bottomWidth: number;
  depth: number;
  swell: number;
  pipeDiameter: number;
  beddingDepth: number;
  wallSlope?: number;
  benchCount?: number;
  benchWidth?: number;
  benchHeight?: number;
  endDepth?: number;
  coverDepth?: number;
  stoneDensity?: number;
};

export type TrenchOutputs = PipeZoneVolumes & {
  bankVolume: number;
  /** Also the spoil to remove. */
  looseVolume: number;
  topWidth: number;
  backfillVolume: number;
  /** The loose m³ that pipe and stone displace; absent when there are none. */
  leftoverVolume?: number;
  /** Bedding out to the walls plus stone cover. */
  stoneVolume?: number;
  stoneMass?: number;
};

export function getTrenchSection(inputs: TrenchInputs): TrenchSection {
  const { bottomWidth, depth, wallSlope = 0, benchCount, benchWidth } = inputs;
  if (benchCount === undefined || benchWidth === undefined) {
    return { wall: 'sloped', bottomWidth, slope: wallSlope };
  }
  return { wall: 'benched', bottomWidth, benchWidth, tierHeight: depth / benchCount };
}

export function calculateTrench(inputs: TrenchInputs): TrenchOutputs {
  const { length, depth, endDepth = depth, swell, stoneDensity } = inputs;
  const section = getTrenchSection(inputs);
  const bankVolume = calculateBankVolume(section, length, depth, endDepth);
  const zone = calculatePipeZoneVolumes(section, length, inputs);
  const outputs: TrenchOutputs = {
    ...zone,
    bankVolume,
    looseVolume: addPercent(bankVolume, swell),
    topWidth: calculateWidthAtHeight(section, Math.max(depth, endDepth)),
    backfillVolume: calculateBackfillVolume(bankVolume, zone),
  };

  const stoneVolume = zone.wallBeddingVolume + (zone.coverVolume ?? 0);
  const displacedVolume = zone.pipeVolume + stoneVolume;
  if (displacedVolume > 0) outputs.leftoverVolume = addPercent(displacedVolume, swell);
  if (zone.coverVolume !== undefined) outputs.stoneVolume = stoneVolume;
  if (stoneDensity !== undefined) outputs.stoneMass = stoneVolume * stoneDensity;
  return outputs;
}
