import type { MaterialPreset } from '@/types/settings';

export const DEFAULT_ASPHALT_DENSITY_PCF = 145;
export const OPENING_MATERIAL_ID = 'aggregate-base';
export const OPENING_SOIL_ID = 'common-earth';
export const CUSTOM_MATERIAL = { id: 'custom', name: 'Custom' };

function defineMaterial(id: string, name: string, density: number): MaterialPreset {
  return { id, module: 'base', name, density, swellPct: null, builtIn: true };
}

function defineSoil(id: string, name: string, density: number, swellPct: number): MaterialPreset {
  return { id, module: 'trench', name, density, swellPct, builtIn: true };
}

export const BUILT_IN_PRESETS: MaterialPreset[] = [
  defineMaterial(OPENING_MATERIAL_ID, 'Aggregate base', 140),
  defineMaterial('subbase', 'Subbase', 135),
  defineMaterial('crushed-stone', 'Crushed stone', 125),
  defineMaterial('gravel', 'Gravel', 130),
  defineSoil('sand', 'Sand', 100, 12),
  defineSoil(OPENING_SOIL_ID, 'Common earth', 126, 25),
  defineSoil('clay', 'Clay', 115, 35),
  defineSoil('rock', 'Rock', 174, 50),
];

/** Returns a built-in preset, which storage always contains. */
export function getBuiltInPreset(presets: MaterialPreset[], id: string): MaterialPreset {
  const preset = presets.find((candidate) => candidate.id === id);
  if (!preset) throw new Error(`presets has no built-in preset with id "${id}"`);
  return preset;
}
