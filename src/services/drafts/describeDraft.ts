import type { Draft } from '@/types/draft';
import type { Field } from '@/types/form';
import type { UnitSystem } from '@/types/locale';
import { capitalizeText, joinWithAnd } from '@/utils/text';
import { buildForm } from './buildForm';
import { evaluateDraft } from './evaluateDraft';
import { isFieldBlank } from './fieldDrafts';
import { getFieldLabel } from './validateField';

const MAXIMUM_LISTED_FIELDS = 3;

/** Returns the error to display. An incomplete value has none while its field is focused. */
export function getVisibleError(
  draft: Draft,
  fieldKey: string,
  focusedKey: string | null,
): string | undefined {
  const error = evaluateDraft(draft).errors.get(fieldKey);
  return error?.isIncomplete && fieldKey === focusedKey ? undefined : error?.message;
}

function listFieldNames(fields: Field[], unitSystem: UnitSystem): string {
  const names = fields.map((field) => {
    const label = getFieldLabel(field, unitSystem).toLowerCase();
    return field.qualifier ? `${field.qualifier} ${label}` : label;
  });
  if (names.length <= MAXIMUM_LISTED_FIELDS) return joinWithAnd(names);
  const listedCount = MAXIMUM_LISTED_FIELDS - 1;
  return joinWithAnd([...names.slice(0, listedCount), `${names.length - listedCount} more`]);
}

/** Lists the invalid and the missing fields, as in "Check length, enter depth". */
export function describeBlockers(
  draft: Draft,
  focusedKey: string | null,
  unitSystem: UnitSystem,
): string {
  const { fields, errors, missingFields } = evaluateDraft(draft);
  const invalidFields = fields.filter(({ key }) => getVisibleError(draft, key, focusedKey));
  const unfinishedFields = fields.filter(
    (field) =>
      missingFields.includes(field) || (errors.has(field.key) && !invalidFields.includes(field)),
  );
  const phrases: string[] = [];
  if (invalidFields.length > 0) phrases.push(`check ${listFieldNames(invalidFields, unitSystem)}`);
  if (unfinishedFields.length > 0) {
    phrases.push(`enter ${listFieldNames(unfinishedFields, unitSystem)}`);
  }
  return capitalizeText(phrases.join(', '));
}

/**
 * Returns the field that Next moves to: a later blank field of the same optional group, or else
 * the next blank required field, wrapping around. Undefined means that the key reads Done.
 */
export function findNextFieldKey(draft: Draft, focusedKey: string): string | undefined {
  const section = buildForm(draft.module, draft.layout).sections.find(({ fields }) =>
    fields.some(({ key }) => key === focusedKey),
  );
  const groupKeys = section?.isGroup ? section.fields.map(({ key }) => key) : [];
  const laterGroupKeys = groupKeys.slice(groupKeys.indexOf(focusedKey) + 1);
  const blankGroupKey = laterGroupKeys.find((key) => isFieldBlank(draft.fields[key]));
  if (blankGroupKey) return blankGroupKey;

  const { fields, missingFields } = evaluateDraft(draft);
  const focusedIndex = fields.findIndex(({ key }) => key === focusedKey);
  const candidates = missingFields.filter(({ key }) => key !== focusedKey);
  return (candidates.find((field) => fields.indexOf(field) > focusedIndex) ?? candidates[0])?.key;
}
