import { CALCULATORS } from '@/services/calculators';
import type { DraftStart } from '@/services/calculators/types';
import type { Draft, FieldDraft } from '@/types/draft';
import { fillFields, setChoices, updateLayout } from './fieldDrafts';

function fillDependentFields(draft: Draft, editedKey: string): Draft {
  return CALCULATORS[draft.module].form.fillDependentFields?.(draft, editedKey) ?? draft;
}

export function setField(draft: Draft, key: string, fieldDraft: FieldDraft): Draft {
  return fillDependentFields({ ...draft, fields: { ...draft.fields, [key]: fieldDraft } }, key);
}

export function setChoice(draft: Draft, key: string, value: string | undefined): Draft {
  return fillDependentFields(setChoices(draft, { [key]: value }), key);
}

/** Applies a material or soil: its choices and the values that it fills in. */
export function applySelection(draft: Draft, { choices, values }: DraftStart): Draft {
  return fillFields(setChoices(draft, choices), values);
}

/** Hides a group. Its text stays in the draft, so adding the group again restores it. */
export function closeGroup(draft: Draft, groupId: string): Draft {
  const openGroupIds = draft.layout.openGroupIds.filter((id) => id !== groupId);
  return updateLayout(draft, { openGroupIds });
}

export function openGroup(draft: Draft, groupId: string): Draft {
  const openGroupIds = [...new Set([...draft.layout.openGroupIds, groupId])];
  return updateLayout(draft, { openGroupIds });
}
