import { CALCULATORS } from '@/services/calculators';
import type { Calculation, Inputs } from '@/types/calculation';
import type { Draft } from '@/types/draft';
import type { Field, FieldError, FormSection } from '@/types/form';
import { memoizeByReference } from '@/utils/memoizeByReference';
import { subtractWithTolerance } from '@/utils/tolerance';
import { buildForm, listFields } from './buildForm';
import { getFieldValue, isFieldBlank } from './fieldDrafts';
import { findFieldError } from './validateField';

export interface Evaluation {
  /** The fields that take part in the calculation, in screen order. */
  fields: Field[];
  errors: Map<string, FieldError>;
  /** The required fields that are blank. */
  missingFields: Field[];
  /** Undefined while there is an error or a missing field. */
  calculation?: Calculation;
}

/** An added area with nothing typed in it does not block the result. */
function isUnusedArea(section: FormSection, draft: Draft): boolean {
  const isAddedArea = (section.areaNumber ?? 0) > 1;
  return isAddedArea && section.fields.every((field) => isFieldBlank(draft.fields[field.key]));
}

function measureStations({ startStation, endStation }: Inputs): number | undefined {
  if (typeof startStation !== 'number' || typeof endStation !== 'number') return undefined;
  return Math.abs(subtractWithTolerance(endStation, startStation));
}

/** Removes absent values, and the currency when there is no price. */
function getStoredInputs(inputs: Inputs): Inputs {
  const isStored = (key: string): boolean =>
    inputs[key] !== undefined && (key !== 'currency' || inputs.price !== undefined);
  return Object.fromEntries(Object.entries(inputs).filter(([key]) => isStored(key)));
}

function computeEvaluation(draft: Draft): Evaluation {
  const { module, layout } = draft;
  const calculator = CALCULATORS[module];
  const { sections, stationedField } = buildForm(module, layout);
  const fields = listFields(sections.filter((section) => !isUnusedArea(section, draft)));
  const inputs: Inputs = { ...layout.choices };
  const errors = new Map<string, FieldError>();
  const missingKeys = new Set<string>();

  for (const field of fields) {
    const { key, whenBlank = 'block' } = field;
    const error = findFieldError(field, draft.fields[key]);
    const value = getFieldValue(draft.fields[key]);
    if (error) errors.set(key, error);
    else if (value !== undefined) inputs[key] = value;
    else if (whenBlank === 'zero') inputs[key] = 0;
    else if (whenBlank === 'block') missingKeys.add(key);
  }

  if (stationedField) {
    const distance = measureStations(inputs);
    if (distance === 0) {
      const message = 'The end station must differ from the start station';
      errors.set('endStation', { fieldKey: 'endStation', message, isIncomplete: true });
    } else {
      inputs[stationedField.key] = distance;
    }
  }

  for (const error of calculator.form.findErrors(inputs)) {
    // A rule that names a blank field makes it required, as a width of 0 does for the end width.
    if (isFieldBlank(draft.fields[error.fieldKey])) missingKeys.add(error.fieldKey);
    else if (!errors.has(error.fieldKey)) errors.set(error.fieldKey, error);
  }
  const missingFields = fields.filter(({ key }) => missingKeys.has(key));
  if (errors.size > 0 || missingKeys.size > 0) return { fields, errors, missingFields };

  const storedInputs = getStoredInputs(inputs);
  const calculation = { module, inputs: storedInputs, outputs: calculator.calculate(storedInputs) };
  return { fields, errors, missingFields, calculation };
}

/** Validates and calculates a draft. Every subscriber to one draft shares one evaluation. */
export const evaluateDraft = memoizeByReference(computeEvaluation);
