import { fillFields, getFieldValue, setChoices } from '@/services/drafts/fieldDrafts';
import { invertGrade } from '@/services/formulas/grade';
import type { Choices, Draft, FormLayout } from '@/types/draft';
import type { Field, FieldGroup, FormSection } from '@/types/form';
import type { CalculatorForm } from '../types';
import type { GradeInputs } from './calculate';
import { findGradeErrors } from './errors';

export const DIRECTION_NAMES: Record<string, string> = { rising: 'Rising', falling: 'Falling' };

export const GRADE_LABEL_NAMES: Record<string, string> = {
  crossSlope: 'Cross slope',
  crown: 'Crown',
  batter: 'Batter',
  ramp: 'Ramp',
};

const PERCENT_AND_RATIO = 'percent,ratio';

// findGradeErrors reports a zero in these fields, with the reason.
export const KNOWN_FIELDS: Field[] = [
  { key: 'percent', label: 'Percent', quantity: 'percent', sign: 'nonNegative' },
  {
    key: 'ratio',
    label: 'Ratio',
    quantity: 'ratio',
    sign: 'nonNegative',
    help: 'The run for each 1 of rise. 1:4 is 4H:1V.',
  },
  { key: 'rise', label: 'Rise', quantity: 'length', sign: 'any' },
  { key: 'run', label: 'Run', quantity: 'length', sign: 'nonNegative' },
];

/** Every stored value of the `knownPair` choice. */
export const KNOWN_PAIRS = KNOWN_FIELDS.flatMap((first, index) =>
  KNOWN_FIELDS.slice(index + 1).map((second) => `${first.key},${second.key}`),
);

export const STAKES_GROUP: FieldGroup = {
  id: 'stakes',
  title: 'Stakes',
  description: 'Elevations along the run.',
  fields: [
    {
      key: 'startElevation',
      label: 'Start elevation',
      quantity: 'elevation',
      whenBlank: 'omit',
      sign: 'any',
    },
    { key: 'stakeInterval', label: 'Interval', quantity: 'length', whenBlank: 'omit' },
  ],
};

export function getKnownKeys(choices: Choices): string[] {
  return choices.knownPair?.split(',') ?? [];
}

/** Returns the stored form of a pair: its keys in the order of KNOWN_FIELDS. */
export function joinKnownKeys(keys: string[]): string {
  return KNOWN_FIELDS.map((field) => field.key)
    .filter((key) => keys.includes(key))
    .join(',');
}

function getSections({ choices }: FormLayout): FormSection[] {
  const fields = KNOWN_FIELDS.filter((field) => getKnownKeys(choices).includes(field.key));
  if (choices.knownPair !== PERCENT_AND_RATIO) return [{ id: 'known', fields }];
  // A flat grade has a percent but no ratio.
  const linkedFields = fields.map((field): Field =>
    field.key === 'ratio' ? { ...field, whenBlank: 'omit' } : field,
  );
  return [{ id: 'known', fields: linkedFields }];
}

function fillInverse(draft: Draft, sourceKey: 'percent' | 'ratio'): Draft {
  const value = getFieldValue(draft.fields[sourceKey]) ?? 0;
  const targetKey = sourceKey === 'percent' ? 'ratio' : 'percent';
  return fillFields(draft, { [targetKey]: value > 0 ? invertGrade(value) : undefined });
}

function fillDependentFields(draft: Draft, editedKey: string): Draft {
  const { knownPair, direction } = draft.layout.choices;
  if ((editedKey === 'percent' || editedKey === 'ratio') && knownPair === PERCENT_AND_RATIO) {
    return fillInverse(draft, editedKey);
  }
  const rise = getFieldValue(draft.fields.rise) ?? 0;
  if (rise >= 0) return draft;
  if (editedKey === 'rise') return setChoices(draft, { direction: 'falling' });
  // Choosing Rising overrides a typed minus, which would otherwise contradict the control.
  return direction === 'rising' ? fillFields(draft, { rise: -rise }) : draft;
}

/** Makes `keptKey` and `addedKey` the known pair. Percent and ratio follow the kept one. */
export function selectKnownPair(draft: Draft, keptKey: string, addedKey: string): Draft {
  const selected = setChoices(draft, { knownPair: joinKnownKeys([keptKey, addedKey]) });
  const hasKeptValue = getFieldValue(draft.fields[keptKey]) !== undefined;
  return fillDependentFields(selected, hasKeptValue ? keptKey : addedKey);
}

export const gradeForm: CalculatorForm<GradeInputs> = {
  lengthKey: 'run',
  getDraftStart: () => ({ choices: { knownPair: 'rise,run', direction: 'rising' }, values: {} }),
  getSections,
  getGroups: ({ choices }) => (choices.knownPair === PERCENT_AND_RATIO ? [] : [STAKES_GROUP]),
  findErrors: findGradeErrors,
  fillDependentFields,
};
