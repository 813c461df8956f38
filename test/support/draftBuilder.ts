import { buildForm, listFields } from '@/services/drafts/buildForm';
import { createDraft } from '@/services/drafts/createDraft';
import { openGroup, setChoice, setField } from '@/services/drafts/editDraft';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { createTypedField } from '@/services/drafts/fieldDrafts';
import { BUILT_IN_PRESETS, DEFAULT_ASPHALT_DENSITY_PCF } from '@/services/presets';
import { buildReport } from '@/services/reports/buildReport';
import type { Calculation, ModuleId } from '@/types/calculation';
import type { Choices, Draft } from '@/types/draft';
import type { Field } from '@/types/form';
import type { DeviceLocale, UnitSystem } from '@/types/locale';
import type { Report, ReportRow } from '@/types/report';
import type { DraftDefaults } from '@/types/settings';
import { createFormatter } from '@/utils/formatter';
import { joinFigure } from '@/utils/text';
import { US_LOCALE } from './locales';

export const DRAFT_DEFAULTS: DraftDefaults = {
  asphaltDensityPcf: DEFAULT_ASPHALT_DENSITY_PCF,
  presets: BUILT_IN_PRESETS,
  currencyCode: 'USD',
};

export const IMPERIAL_FORMATTER = createFormatter('imperial', 2, US_LOCALE);
export const METRIC_FORMATTER = createFormatter('metric', 2, US_LOCALE);

/** Typed text by field key. */
export type FieldTexts = Record<string, string>;

export interface DraftOptions {
  unitSystem?: UnitSystem;
  locale?: DeviceLocale;
  choices?: Choices;
  groupIds?: string[];
  areaCount?: number;
}

export function listVisibleFields(draft: Draft): Field[] {
  return listFields(buildForm(draft.module, draft.layout).sections);
}

export function getVisibleField(draft: Draft, key: string): Field {
  const field = listVisibleFields(draft).find((candidate) => candidate.key === key);
  if (!field) throw new Error(`The ${draft.module} draft has no visible field with key "${key}"`);
  return field;
}

export function typeTexts(draft: Draft, texts: FieldTexts, options: DraftOptions = {}): Draft {
  const { unitSystem = 'imperial', locale = US_LOCALE } = options;
  let edited = draft;
  for (const [key, text] of Object.entries(texts)) {
    const fieldDraft = createTypedField(getVisibleField(edited, key), text, unitSystem, locale);
    edited = setField(edited, key, fieldDraft);
  }
  return edited;
}

/** Returns a new draft after the choices, groups and areas of `options`, then `texts`. */
export function buildDraft(module: ModuleId, texts: FieldTexts, options: DraftOptions = {}): Draft {
  const { choices = {}, groupIds = [], areaCount = 0 } = options;
  let draft = createDraft(module, DRAFT_DEFAULTS);
  draft = { ...draft, layout: { ...draft.layout, areaCount } };
  for (const [key, value] of Object.entries(choices)) draft = setChoice(draft, key, value);
  for (const groupId of groupIds) draft = openGroup(draft, groupId);
  return typeTexts(draft, texts, options);
}

/** Returns the error messages by field key. */
export function getErrors(draft: Draft): Record<string, string> {
  const errors = [...evaluateDraft(draft).errors.values()];
  return Object.fromEntries(errors.map(({ fieldKey, message }) => [fieldKey, message]));
}

export function getCalculation(draft: Draft): Calculation {
  const { calculation, missingFields } = evaluateDraft(draft);
  if (calculation) return calculation;
  const blockers = { errors: getErrors(draft), missingKeys: missingFields.map(({ key }) => key) };
  throw new Error(`The draft has no calculation: ${JSON.stringify(blockers)}`);
}

export function getReport(draft: Draft, formatter = IMPERIAL_FORMATTER): Report {
  return buildReport(getCalculation(draft), formatter);
}

/** Returns text such as "12,000 ft² | 1,333.33 yd²" by row label. */
export function getRowTexts(rows: ReportRow[]): Record<string, string> {
  return Object.fromEntries(
    rows.map(({ label, figure, alternate }) => [
      label,
      (alternate ? [figure, alternate] : [figure]).map(joinFigure).join(' | '),
    ]),
  );
}

export function getResults(draft: Draft, formatter = IMPERIAL_FORMATTER): Record<string, string> {
  return getRowTexts(getReport(draft, formatter).resultRows);
}
