import { fillFields, getFieldValue, isFieldTyped } from '@/services/drafts/fieldDrafts';
import { getBuiltInPreset, OPENING_SOIL_ID } from '@/services/presets';
import type { Draft, FormLayout } from '@/types/draft';
import type { Field, FieldGroup, FormSection } from '@/types/form';
import type { MaterialPreset } from '@/types/settings';
import { DENSITY_FIELD, LENGTH_FIELD } from '../shared/fields';
import type { CalculatorForm, DraftStart } from '../types';
import type { TrenchInputs } from './calculate';
import { findTrenchErrors } from './errors';

export const WALL_TYPE_NAMES: Record<string, string> = {
  vertical: 'Vertical',
  sloped: 'Sloped',
  benched: 'Benched',
};

/** The steepest slopes of 29 CFR 1926 Subpart P, Appendix B, by soil type. */
export const OSHA_WALL_SLOPES = [
  { soilType: 'A', slope: 0.75 },
  { soilType: 'B', slope: 1 },
  { soilType: 'C', slope: 1.5 },
];

const SIZE_FIELDS: Field[] = [
  LENGTH_FIELD,
  { key: 'bottomWidth', label: 'Bottom width', quantity: 'length' },
  { key: 'depth', label: 'Depth', quantity: 'length' },
];

const WALL_SLOPE_FIELD: Field = {
  key: 'wallSlope',
  label: 'Wall slope',
  quantity: 'slope',
  sign: 'nonNegative',
  help: 'H:V is how far the wall lays back for each 1 of depth.',
};

const BENCH_FIELDS: Field[] = [
  {
    key: 'benchCount',
    label: 'Bench count',
    quantity: 'count',
    range: { minimum: 1, maximum: 20, message: 'Bench count must be between 1 and 20' },
    help: 'The number of tiers, counting the bottom one.',
  },
  { key: 'benchWidth', label: 'Bench width', unitNote: 'each side', quantity: 'length' },
  { key: 'benchHeight', label: 'Bench height', quantity: 'length' },
];

export const SWELL_FIELD: Field = {
  key: 'swell',
  label: 'Swell',
  quantity: 'percent',
  sign: 'nonNegative',
  help: 'How much the soil grows in volume once it is dug.',
};

const PIPE_FIELD: Omit<Field, 'key' | 'label'> = {
  quantity: 'thickness',
  whenBlank: 'zero',
  sign: 'nonNegative',
};

const PIPE_FIELDS: Field[] = [
  { ...PIPE_FIELD, key: 'pipeDiameter', label: 'Pipe outside dia.' },
  { ...PIPE_FIELD, key: 'beddingDepth', label: 'Bedding under pipe' },
];

const END_DEPTH_GROUP: FieldGroup = {
  id: 'endDepth',
  title: 'End depth',
  description: 'For a trench on an even grade.',
  fields: [{ key: 'endDepth', label: 'End depth', quantity: 'length', whenBlank: 'omit' }],
};

export const STONE_COVER_GROUP: FieldGroup = {
  id: 'stoneCover',
  title: 'Stone cover',
  description: 'Stone up to a height above the pipe.',
  fields: [
    { ...PIPE_FIELD, key: 'coverDepth', label: 'Cover over pipe', whenBlank: 'omit' },
    {
      ...DENSITY_FIELD,
      key: 'stoneDensity',
      label: 'Stone density',
      whenBlank: 'omit',
      help: 'In place. It turns the stone volume into a weight.',
    },
  ],
};

function getWallFields(wallType: string | undefined): Field[] {
  if (wallType === 'sloped') return [WALL_SLOPE_FIELD];
  return wallType === 'benched' ? BENCH_FIELDS : [];
}

function getSections({ choices }: FormLayout): FormSection[] {
  return [
    { id: 'size', fields: [...SIZE_FIELDS, ...getWallFields(choices.wallType)] },
    { id: 'pipe', fields: PIPE_FIELDS },
    { id: 'soil', fields: [SWELL_FIELD] },
  ];
}

/** Sets the bench height to depth / count until the user types one. */
function fillBenchHeight(draft: Draft, editedKey: string): Draft {
  const isTyped = isFieldTyped(draft.fields.benchHeight);
  if (isTyped || !['depth', 'benchCount'].includes(editedKey)) return draft;
  const depth = getFieldValue(draft.fields.depth) ?? 0;
  const benchCount = getFieldValue(draft.fields.benchCount) ?? 0;
  const canDivide = depth > 0 && benchCount >= 1;
  return fillFields(draft, { benchHeight: canDivide ? depth / benchCount : undefined });
}

/** Returns the choices and values that picking `soil` sets. */
export function getSoilSelection(soil: MaterialPreset): DraftStart {
  return {
    choices: { soilId: soil.id, soilName: soil.name },
    values: { swell: soil.swellPct ?? 0 },
  };
}

export const trenchForm: CalculatorForm<TrenchInputs> = {
  lengthKey: 'length',
  getDraftStart: (defaults) => {
    const soil = getSoilSelection(getBuiltInPreset(defaults.presets, OPENING_SOIL_ID));
    return { choices: { wallType: 'vertical', ...soil.choices }, values: soil.values };
  },
  getSections,
  getGroups: ({ choices }) =>
    choices.wallType === 'benched' ? [STONE_COVER_GROUP] : [END_DEPTH_GROUP, STONE_COVER_GROUP],
  findErrors: findTrenchErrors,
  fillDependentFields: fillBenchHeight,
};
