import { isGreater, roundUp, subtractWithTolerance } from '@/utils/tolerance';

/** A cross-section; lengths are in m. A vertical wall is a slope of 0. */
export type TrenchSection =
  | { wall: 'sloped'; bottomWidth: number; slope: number }
  | { wall: 'benched'; bottomWidth: number; benchWidth: number; tierHeight: number };

/** Returns the width in m at `height` above the bottom. At a bench it is the lower tier's. */
export function calculateWidthAtHeight(section: TrenchSection, height: number): number {
  if (section.wall === 'sloped') return section.bottomWidth + 2 * section.slope * height;
  const benchesBelow = Math.max(roundUp(height / section.tierHeight) - 1, 0);
  return section.bottomWidth + 2 * section.benchWidth * benchesBelow;
}

/**
 * Returns the section's area in m² from the bottom to `height`. Sloped: (W + H × height) × height.
 * Benched: the sum over the tiers of (W + 2 × the bench widths below) × the tier's height.
 */
export function calculateAreaToHeight(section: TrenchSection, height: number): number {
  if (section.wall === 'sloped') return (section.bottomWidth + section.slope * height) * height;
  let area = 0;
  for (let tierIndex = 0; isGreater(height, tierIndex * section.tierHeight); tierIndex += 1) {
    const heightInTier = Math.min(section.tierHeight, height - tierIndex * section.tierHeight);
    area += (section.bottomWidth + 2 * section.benchWidth * tierIndex) * heightInTier;
  }
  return area;
}

/**
 * Returns the bank volume in m³ for a depth that changes evenly from D1 to D2. The prismoidal
 * formula, L × (A1 + 4 × Amiddle + A2) / 6, equals
 * L × (W × (D1 + D2) / 2 + H × (D1² + D1 × D2 + D2²) / 3), and L × A when D1 = D2.
 */
export function calculateBankVolume(
  section: TrenchSection,
  length: number,
  startDepth: number,
  endDepth: number,
): number {
  const startArea = calculateAreaToHeight(section, startDepth);
  const middleArea = calculateAreaToHeight(section, (startDepth + endDepth) / 2);
  const endArea = calculateAreaToHeight(section, endDepth);
  return (length * (startArea + 4 * middleArea + endArea)) / 6;
}

/** Heights in m; `coverDepth` is the stone above the pipe, or undefined for no stone cover. */
export interface PipeZone {
  pipeDiameter: number;
  beddingDepth: number;
  coverDepth?: number;
}

/** All in m³. */
export type PipeZoneVolumes = {
  /** π × (OD / 2)² × L. */
  pipeVolume: number;
  /** L × W × (bedding depth + OD / 2) − pipe / 2. */
  beddingVolume: number;
  /** The real section up to the pipe's centre × L − pipe / 2. */
  wallBeddingVolume: number;
  /** The real section from the pipe's centre to the top of the cover × L − pipe / 2. */
  coverVolume?: number;
};

export function calculatePipeZoneVolumes(
  section: TrenchSection,
  length: number,
  { pipeDiameter, beddingDepth, coverDepth }: PipeZone,
): PipeZoneVolumes {
  const pipeVolume = Math.PI * (pipeDiameter / 2) ** 2 * length;
  const beddingHeight = beddingDepth + pipeDiameter / 2;
  const beddingArea = calculateAreaToHeight(section, beddingHeight);
  const volumes = {
    pipeVolume,
    beddingVolume: length * section.bottomWidth * beddingHeight - pipeVolume / 2,
    wallBeddingVolume: length * beddingArea - pipeVolume / 2,
  };
  if (coverDepth === undefined) return volumes;

  const stoneArea = calculateAreaToHeight(section, beddingDepth + pipeDiameter + coverDepth);
  const coverVolume = subtractWithTolerance(
    length * stoneArea,
    length * beddingArea + pipeVolume / 2,
  );
  return { ...volumes, coverVolume };
}

/** Returns the backfill in m³: bank − pipe − bedding − stone cover. */
export function calculateBackfillVolume(bankVolume: number, zone: PipeZoneVolumes): number {
  const filledVolume = zone.pipeVolume + zone.beddingVolume + (zone.coverVolume ?? 0);
  return subtractWithTolerance(bankVolume, filledVolume);
}
