import {
  AREA_FIELD_KEYS,
  getAreaKey,
  MAXIMUM_AREA_COUNT,
} from '@/services/calculators/shared/areas';
import { STATIONS_GROUP } from '@/services/calculators/shared/fields';
import type { Draft, FieldDraft } from '@/types/draft';
import { closeGroup, openGroup } from './editDraft';
import { fillFields, updateLayout } from './fieldDrafts';

/** One area's fields, in the order of AREA_FIELD_KEYS. */
type AreaDraft = (FieldDraft | undefined)[];

function listAreaDrafts({ layout, fields }: Draft): AreaDraft[] {
  return Array.from({ length: layout.areaCount }, (_, index) =>
    AREA_FIELD_KEYS.map((key) => fields[getAreaKey(key, index + 1)]),
  );
}

/** Numbers `areas` from 1, and blanks every later area. */
function setAreaDrafts(draft: Draft, areas: AreaDraft[]): Draft {
  const fields = { ...draft.fields };
  for (let areaIndex = 0; areaIndex < MAXIMUM_AREA_COUNT; areaIndex += 1) {
    AREA_FIELD_KEYS.forEach((key, keyIndex) => {
      fields[getAreaKey(key, areaIndex + 1)] = areas[areaIndex]?.[keyIndex];
    });
  }
  const areaCount = Math.min(areas.length, MAXIMUM_AREA_COUNT);
  return updateLayout({ ...draft, fields }, { areaCount });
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

  const areas = listAreaDrafts(draft).filter((_, index) => index !== areaNumber - 1);
  // The stations measure area 1.
  return setAreaDrafts(areaNumber === 1 ? closeGroup(draft, STATIONS_GROUP.id) : draft, areas);
}

/** Undoes removeArea(`previousDraft`, `areaNumber`), and keeps whatever has been typed since. */
export function restoreArea(draft: Draft, previousDraft: Draft, areaNumber: number): Draft {
  if (previousDraft.layout.areaCount === 1) {
    const { endWidth, count } = previousDraft.fields;
    const areaCount = Math.max(draft.layout.areaCount, 1);
    return updateLayout({ ...draft, fields: { ...draft.fields, endWidth, count } }, { areaCount });
  }

  const areas = listAreaDrafts(draft);
  areas.splice(
    areaNumber - 1,
    0,
    ...listAreaDrafts(previousDraft).slice(areaNumber - 1, areaNumber),
  );
  const hadStations =
    areaNumber === 1 && previousDraft.layout.openGroupIds.includes(STATIONS_GROUP.id);
  return setAreaDrafts(hadStations ? openGroup(draft, STATIONS_GROUP.id) : draft, areas);
}
