import type { AreaShape } from '@/services/formulas/layer';
import type { Inputs } from '@/types/calculation';
import type { Field, FieldError, FormSection } from '@/types/form';
import { LENGTH_FIELD } from './fields';

export const MAXIMUM_AREA_COUNT = 50;

const WIDTH_FIELD: Field = { key: 'width', label: 'Width', quantity: 'length' };

const AREA_FIELDS: Field[] = [
  LENGTH_FIELD,
  { ...WIDTH_FIELD, sign: 'nonNegative' },
  {
    key: 'endWidth',
    label: 'End width',
    quantity: 'length',
    whenBlank: 'omit',
    sign: 'nonNegative',
  },
  {
    key: 'count',
    label: 'Count',
    quantity: 'count',
    whenBlank: 'omit',
    help: 'How many areas have this size. Blank is 1.',
  },
];

export const AREA_FIELD_KEYS = AREA_FIELDS.map((field) => field.key);

/** Returns the stored key of an area's value: `width` for area 1, `width2` for area 2. */
export function getAreaKey(key: string, areaNumber: number): string {
  return areaNumber === 1 ? key : `${key}${areaNumber}`;
}

export function getAreaSectionId(areaNumber: number): string {
  return `area${areaNumber}`;
}

function getNumber(inputs: Inputs, key: string): number | undefined {
  const value = inputs[key];
  return typeof value === 'number' ? value : undefined;
}

const AREA_NUMBERS = Array.from({ length: MAXIMUM_AREA_COUNT }, (_, index) => index + 1);

/** Built once, because every keystroke looks up each area. */
const AREA_KEYS = AREA_NUMBERS.map((areaNumber) => ({
  areaNumber,
  lengthKey: getAreaKey('length', areaNumber),
  widthKey: getAreaKey('width', areaNumber),
  endWidthKey: getAreaKey('endWidth', areaNumber),
  countKey: getAreaKey('count', areaNumber),
}));

const AREA_SECTIONS: FormSection[] = AREA_NUMBERS.map((areaNumber) => ({
  id: getAreaSectionId(areaNumber),
  title: `Area ${areaNumber}`,
  areaNumber,
  fields: AREA_FIELDS.map((field) => ({
    ...field,
    key: getAreaKey(field.key, areaNumber),
    qualifier: `area ${areaNumber}`,
  })),
}));

/** Returns the area sections followed by `layerFields`, which apply to every area. */
export function getLayerSections(areaCount: number, layerFields: Field[]): FormSection[] {
  if (areaCount === 0)
    return [{ id: 'layer', fields: [LENGTH_FIELD, WIDTH_FIELD, ...layerFields] }];
  const layerSection = { id: 'layer', title: 'All areas', fields: layerFields };
  return [...AREA_SECTIONS.slice(0, areaCount), layerSection];
}

export interface NumberedArea extends AreaShape {
  areaNumber: number;
}

/** Returns the areas that have both a length and a width. */
export function readAreas(inputs: Inputs): NumberedArea[] {
  return AREA_KEYS.flatMap(({ areaNumber, lengthKey, widthKey, endWidthKey, countKey }) => {
    const length = getNumber(inputs, lengthKey);
    const startWidth = getNumber(inputs, widthKey);
    if (length === undefined || startWidth === undefined) return [];
    const endWidth = getNumber(inputs, endWidthKey) ?? startWidth;
    const count = getNumber(inputs, countKey) ?? 1;
    return [{ areaNumber, length, startWidth, endWidth, count }];
  });
}

/** Returns the FormLayout.areaCount that shows every area in `inputs`. */
export function inferAreaCount(inputs: Inputs): number {
  const lastAreaNumber = readAreas(inputs).at(-1)?.areaNumber ?? 0;
  const isPlain = lastAreaNumber === 1 && (inputs.endWidth ?? inputs.count) === undefined;
  return isPlain ? 0 : lastAreaNumber;
}

export function findAreaErrors(inputs: Inputs): FieldError[] {
  return AREA_KEYS.filter(
    ({ widthKey, endWidthKey }) => inputs[widthKey] === 0 && !inputs[endWidthKey],
  ).map(({ endWidthKey }) => ({
    fieldKey: endWidthKey,
    message: 'Width or end width must be greater than 0',
    isIncomplete: true,
  }));
}
