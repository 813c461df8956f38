import { z } from 'zod';
import { CALCULATORS, MODULE_IDS } from '@/services/calculators';
import { buildForm, inferLayout, listFields } from '@/services/drafts/buildForm';
import type { Calculation } from '@/types/calculation';
import type { CalcEntry, EntryRow } from '@/types/storage';
import { attempt } from '@/utils/attempt';

const entrySchema: z.ZodType<CalcEntry> = z.object({
  id: z.string(),
  sequence: z.number(),
  module: z.enum(MODULE_IDS),
  unitSystem: z.enum(['imperial', 'metric']),
  inputs: z.record(z.string(), z.union([z.number(), z.string()])),
  outputs: z.record(z.string(), z.number()),
  note: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
});

function isComplete({ module, inputs, outputs }: Calculation): boolean {
  const { requiredChoiceKeys, requiredOutputKeys } = CALCULATORS[module];
  const { sections, stationedField } = buildForm(module, inferLayout(module, inputs));
  // An added area can be unused, so only the first is required.
  const fields = listFields(sections.filter(({ areaNumber = 1 }) => areaNumber === 1));
  const hasFields = fields.concat(stationedField ?? []).every(({ key, whenBlank }) => {
    const value = inputs[key];
    return typeof value === 'number' || (value === undefined && whenBlank === 'omit');
  });
  return (
    hasFields &&
    requiredChoiceKeys.every((key) => typeof inputs[key] === 'string') &&
    requiredOutputKeys.every((key) => outputs[key] !== undefined)
  );
}

/** Returns the validated entry, or undefined when the row is unreadable. */
export function parseEntry(row: EntryRow): CalcEntry | undefined {
  const result = attempt(() =>
    entrySchema.parse({ ...row, inputs: JSON.parse(row.inputs), outputs: JSON.parse(row.outputs) }),
  );
  return result.succeeded && isComplete(result.value) ? result.value : undefined;
}
