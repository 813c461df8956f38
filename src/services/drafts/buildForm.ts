import { CALCULATORS } from '@/services/calculators';
import { inferAreaCount } from '@/services/calculators/shared/areas';
import { STATIONS_GROUP } from '@/services/calculators/shared/fields';
import type { Inputs, ModuleId } from '@/types/calculation';
import type { Choices, FormLayout } from '@/types/draft';
import type { Field, FieldGroup, FormSection } from '@/types/form';

export interface Form {
  /** The visible sections in screen order. */
  sections: FormSection[];
  /** The groups that a "+" chip can add. */
  closedGroups: FieldGroup[];
  /** The hidden field whose value comes from the open Stations group. */
  stationedField?: Field;
}

function createGroupSection(group: FieldGroup): FormSection {
  return { ...group, isGroup: true };
}

/** Puts the Stations group before the section of `stationedField`, in place of that field. */
function insertStations(sections: FormSection[], stationedField: Field): FormSection[] {
  return sections.flatMap((section) => {
    if (!section.fields.includes(stationedField)) return section;
    const fields = section.fields.filter((field) => field !== stationedField);
    return [createGroupSection(STATIONS_GROUP), { ...section, fields }];
  });
}

export function buildForm(module: ModuleId, layout: FormLayout): Form {
  const { form } = CALCULATORS[module];
  const isOpen = (group: FieldGroup): boolean => layout.openGroupIds.includes(group.id);
  const groups = form.getGroups(layout);
  const sections = [...form.getSections(layout), ...groups.filter(isOpen).map(createGroupSection)];
  const closedGroups = groups.filter((group) => !isOpen(group));

  const lengthField = listFields(sections).find((field) => field.key === form.lengthKey);
  if (!lengthField) return { sections, closedGroups };
  if (!isOpen(STATIONS_GROUP)) return { sections, closedGroups: [...closedGroups, STATIONS_GROUP] };
  const stationedSections = insertStations(sections, lengthField);
  return { sections: stationedSections, closedGroups, stationedField: lengthField };
}

export function listFields(sections: FormSection[]): Field[] {
  return sections.flatMap((section) => section.fields);
}

/** Returns the layout that shows every value in stored `inputs`. */
export function inferLayout(module: ModuleId, inputs: Inputs): FormLayout {
  const choices: Choices = {};
  for (const [key, value] of Object.entries(inputs)) {
    if (typeof value === 'string') choices[key] = value;
  }
  const layout = { choices, openGroupIds: [], areaCount: inferAreaCount(inputs) };
  const openGroupIds = buildForm(module, layout)
    .closedGroups.filter((group) => group.fields.some((field) => inputs[field.key] !== undefined))
    .map((group) => group.id);
  return { ...layout, openGroupIds };
}
