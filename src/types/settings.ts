import type { UnitSystem } from './locale';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  unitSystem: UnitSystem;
  decimals: number;
  asphaltDensityPcf: number;
  historyLimit: number;
  appearance: Appearance;
  keepScreenOn: boolean;
}

/** A base material or a soil. */
export interface MaterialPreset {
  id: string;
  module: 'base' | 'trench';
  name: string;
  /** In pcf: compacted for a base material, bank for a soil. */
  density: number;
  /** Null for a base material. */
  swellPct: number | null;
  builtIn: boolean;
}

/** The stored values that a new draft starts from. */
export interface DraftDefaults {
  asphaltDensityPcf: number;
  presets: MaterialPreset[];
  currencyCode: string;
}
