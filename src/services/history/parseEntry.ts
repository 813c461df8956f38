import { z } from 'zod';
import { CALCULATORS, MODULE_IDS } from '@/services/calculators';
import { DIRECTION_NAMES, KNOWN_PAIRS } from '@/services/calculators/grade/form';
import { WALL_TYPE_NAMES } from '@/services/calculators/trench/form';
import { buildForm, inferLayout } from '@/services/drafts/buildForm';
import { findFieldError } from '@/services/drafts/validateField';
import type { Calculation, Inputs } from '@/types/calculation';
import type { Field } from '@/types/form';
import type { CalcEntry, EntryRow } from '@/types/storage';
import { tryOperation } from '@/utils/tryOperation';

/** The named choices select a formula or a number format, so an unknown value is unreadable. */
const inputsSchema = z
  .object({
    wallType: z.enum(Object.keys(WALL_TYPE_NAMES)),
    knownPair: z.enum(KNOWN_PAIRS),
    direction: z.enum(Object.keys(DIRECTION_NAMES)),
    currency: z.string().regex(/^[A-Z]{3}$/i),
  })
  .partial()
  .catchall(z.union([z.number(), z.string()]));

const entrySchema: z.ZodType<CalcEntry> = z.object({
  id: z.string(),
  sequence: z.number(),
  module: z.enum(MODULE_IDS),
  unitSystem: z.enum(['imperial', 'metric']),
  inputs: inputsSchema,
  outputs: z.record(z.string(), z.number()),
  note: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
});

function isValidInput(field: Field, inputs: Inputs, isRequired: boolean): boolean {
  const value = inputs[field.key];
  if (value === undefined) return !isRequired || field.whenBlank === 'omit';
  return typeof value === 'number' && !findFieldError(field, { source: 'filled', value });
}

function isReadable({ module, inputs, outputs }: Calculation): boolean {
  const { requiredChoiceKeys, requiredOutputKeys } = CALCULATORS[module];
  const { sections, stationedField } = buildForm(module, inferLayout(module, inputs));
  // An added area can be unused, so only the first is required.
  const hasValidFields = sections.every(({ fields, areaNumber = 1 }) =>
    fields.every((field) => isValidInput(field, inputs, areaNumber === 1)),
  );
  return (
    hasValidFields &&
    (!stationedField || isValidInput(stationedField, inputs, true)) &&
    requiredChoiceKeys.every((key) => typeof inputs[key] === 'string') &&
    requiredOutputKeys.every((key) => outputs[key] !== undefined)
  );
}

/** Returns the validated entry, or undefined when the row is unreadable. */
export function parseEntry(row: EntryRow): CalcEntry | undefined {
  const result = tryOperation(() =>
    entrySchema.parse({ ...row, inputs: JSON.parse(row.inputs), outputs: JSON.parse(row.outputs) }),
  );
  return result.succeeded && isReadable(result.value) ? result.value : undefined;
}
