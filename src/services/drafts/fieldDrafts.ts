import type { Choices, Draft, FieldDraft, FormLayout, TypedFieldDraft } from '@/types/draft';
import type { Field } from '@/types/form';
import type { DeviceLocale, UnitSystem } from '@/types/locale';
import type { Formatter } from '@/utils/formatter';
import { parseMeasurement } from '@/utils/parseMeasurement';
import { getUnit } from '@/utils/quantities';

// Both limits apply to the number as typed, so a unit toggle never invalidates a field.
const MAXIMUM_TYPED_MAGNITUDE = 1e7;
const MINIMUM_TYPED_MAGNITUDE = 1e-6;

function findMagnitudeMessage(typedMagnitude: number): string | undefined {
  if (typedMagnitude > MAXIMUM_TYPED_MAGNITUDE)
    return 'That is too large. The limit is 10 million.';
  const isTooSmall = typedMagnitude > 0 && typedMagnitude < MINIMUM_TYPED_MAGNITUDE;
  return isTooSmall ? 'That is too small to measure' : undefined;
}

export function createTypedField(
  field: Field,
  text: string,
  unitSystem: UnitSystem,
  locale: DeviceLocale,
): TypedFieldDraft {
  const parsed = parseMeasurement(text, field.quantity, unitSystem, locale);
  const message = parsed.status === 'valid' && findMagnitudeMessage(parsed.typedMagnitude);
  return {
    source: 'typed',
    text,
    unitSystem,
    parsed: message ? { status: 'invalid', message, isIncomplete: false } : parsed,
  };
}

/** Returns the SI value, or undefined when the field is blank or its text does not parse. */
export function getFieldValue(fieldDraft: FieldDraft | undefined): number | undefined {
  if (fieldDraft?.source === 'filled') return fieldDraft.value;
  return fieldDraft?.parsed.status === 'valid' ? fieldDraft.parsed.value : undefined;
}

export function isFieldBlank(fieldDraft: FieldDraft | undefined): boolean {
  return !fieldDraft || (fieldDraft.source === 'typed' && fieldDraft.parsed.status === 'blank');
}

/** Returns true for text that the user entered, which no derived value may overwrite. */
export function isFieldTyped(fieldDraft: FieldDraft | undefined): boolean {
  return fieldDraft?.source === 'typed' && !isFieldBlank(fieldDraft);
}

/** Returns the typed text, or the converted value while the field shows another unit. */
export function getFieldText(
  field: Field,
  fieldDraft: FieldDraft | undefined,
  formatter: Formatter,
): string {
  if (!fieldDraft) return '';
  if (fieldDraft.source === 'filled') {
    return formatter.formatFieldText(fieldDraft.value, field.quantity);
  }
  const { text, parsed, unitSystem } = fieldDraft;
  const isSameUnit =
    getUnit(field.quantity, unitSystem) === getUnit(field.quantity, formatter.unitSystem);
  if (isSameUnit || parsed.status !== 'valid') return text;
  return formatter.formatFieldText(parsed.value, field.quantity);
}

/** Sets fields to SI values by key; an undefined value blanks its field. */
export function fillFields(draft: Draft, values: Record<string, number | undefined>): Draft {
  const fields = { ...draft.fields };
  for (const [key, value] of Object.entries(values)) {
    fields[key] = value === undefined ? undefined : { source: 'filled', value };
  }
  return { ...draft, fields };
}

export function updateLayout(draft: Draft, changes: Partial<FormLayout>): Draft {
  return { ...draft, layout: { ...draft.layout, ...changes } };
}

export function setChoices(draft: Draft, choices: Choices): Draft {
  return updateLayout(draft, { choices: { ...draft.layout.choices, ...choices } });
}
