import { CALCULATORS } from '@/services/calculators';
import {
  AREA_FIELD_KEYS,
  getAreaKey,
  MAXIMUM_AREA_COUNT,
} from '@/services/calculators/shared/areas';
import { STATIONS_GROUP } from '@/services/calculators/shared/fields';
import type { DraftStart } from '@/services/calculators/types';
import type { Draft, FieldDraft, FormLayout } from '@/types/draft';
import { fillFields, setChoices } from './fieldDrafts';

function fillDependentFields(draft: Draft, editedKey: string): Draft {
  return CALCULATORS[draft.module].form.fillDependentFields?.(draft, editedKey) ?? draft;
}

function updateLayout(draft: Draft, changes: Partial<FormLayout>): Draft {
  return { ...draft, layout: { ...draft.layout, ...changes } };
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

/** Gives the single area its end width and count. */
export function addTaper(draft: Draft): Draft {
  return updateLayout(draft, { areaCount: 1 });
}

export function addArea(draft: Draft): Draft {
  const areaCount = Math.min(Math.max(draft.layout.areaCount, 1) + 1, MAXIMUM_AREA_COUNT);
  return updateLayout(draft, { areaCount });
}

/** Removes an area and renumbers those after it. The only area keeps its length and width. */
export function removeArea(draft: Draft, areaNumber: number): Draft {
  const { areaCount } = draft.layout;
  if (areaCount === 1) {
    const rectangle = fillFields(draft, { endWidth: undefined, count: undefined });
    return updateLayout(rectangle, { areaCount: 0 });
  }

  const fields = { ...draft.fields };
  for (let number = areaNumber; number <= areaCount; number += 1) {
    for (const key of AREA_FIELD_KEYS) {
      fields[getAreaKey(key, number)] = draft.fields[getAreaKey(key, number + 1)];
    }
  }
  const renumbered = updateLayout({ ...draft, fields }, { areaCount: areaCount - 1 });
  // The stations measure area 1.
  return areaNumber === 1 ? closeGroup(renumbered, STATIONS_GROUP.id) : renumbered;
}
