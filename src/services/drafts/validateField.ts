import type { FieldDraft } from '@/types/draft';
import type { Field, FieldError } from '@/types/form';
import type { UnitSystem } from '@/types/locale';
import { isWithin } from '@/utils/tolerance';
import { getFieldValue } from './fieldDrafts';

export function getFieldLabel(field: Field, unitSystem: UnitSystem): string {
  return (unitSystem === 'metric' && field.metricLabel) || field.label;
}

function findValueMessage(field: Field, label: string, value: number): string | undefined {
  const { sign = 'positive', range } = field;
  if (value < 0 && sign !== 'any') return `${label} cannot be negative`;
  if (range && !isWithin(value, range)) return range.message;
  if (value === 0 && sign === 'positive') return `${label} must be greater than 0`;
  const isFractionalCount = field.quantity === 'count' && !Number.isInteger(value);
  return isFractionalCount ? `${label} must be a whole number` : undefined;
}

/** Returns the error that a field has on its own, whatever the other fields hold. */
export function findFieldError(
  field: Field,
  fieldDraft: FieldDraft | undefined,
): FieldError | undefined {
  const fieldKey = field.key;
  let label = field.label;
  if (fieldDraft?.source === 'typed') {
    const { parsed } = fieldDraft;
    label = getFieldLabel(field, fieldDraft.unitSystem);
    if (parsed.status === 'invalid') {
      return { fieldKey, message: parsed.message, isIncomplete: parsed.isIncomplete };
    }
    if (parsed.status === 'ambiguous') {
      return { fieldKey, message: `Which ${label.toLowerCase()} did you mean?` };
    }
  }
  const value = getFieldValue(fieldDraft);
  const message = value === undefined ? undefined : findValueMessage(field, label, value);
  return message === undefined ? undefined : { fieldKey, message, isIncomplete: value === 0 };
}

/** Returns a hint for a valid value that is probably a unit mistake. */
export function findFieldHint(
  field: Field,
  fieldDraft: FieldDraft | undefined,
): string | undefined {
  const { plausibleRange } = field;
  const value = getFieldValue(fieldDraft);
  if (!plausibleRange || value === undefined || findFieldError(field, fieldDraft)) return undefined;
  return isWithin(value, plausibleRange) ? undefined : plausibleRange.message;
}
