import * as fc from 'fast-check';
import { MODULE_IDS } from '@/services/calculators';
import { KNOWN_PAIRS } from '@/services/calculators/grade/form';
import { buildForm } from '@/services/drafts/buildForm';
import { openGroup } from '@/services/drafts/editDraft';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import type { ModuleId } from '@/types/calculation';
import type { Choices, Draft } from '@/types/draft';
import type { Field } from '@/types/form';
import type { UnitSystem } from '@/types/locale';
import { createFormatter } from '@/utils/formatter';
import { buildDraft, listVisibleFields, typeTexts } from '../support/draftBuilder';
import { GERMAN_LOCALE, US_LOCALE } from '../support/locales';

export const RUN_OPTIONS = { seed: 20270110, numRuns: 200 };

export const unitSystemArbitrary = fc.constantFrom<UnitSystem>('imperial', 'metric');
export const localeArbitrary = fc.constantFrom(US_LOCALE, GERMAN_LOCALE);
export const formatterArbitrary = fc
  .tuple(unitSystemArbitrary, fc.integer({ min: 0, max: 4 }), localeArbitrary)
  .map((settings) => createFormatter(...settings));

/** Text with two decimals, from `minimum` to `maximum`. */
function createDecimalText(minimum: number, maximum: number): fc.Arbitrary<string> {
  return fc
    .integer({ min: Math.round(minimum * 100), max: maximum * 100 })
    .map((hundredths) => (hundredths / 100).toFixed(2));
}

function createIntegerText(maximum: number): fc.Arbitrary<string> {
  return fc.integer({ min: 1, max: maximum }).map(String);
}

const MAGNITUDE_TEXT = fc.oneof(
  { weight: 6, arbitrary: createDecimalText(0.01, 200) },
  { weight: 2, arbitrary: createDecimalText(1, 100_000) },
  { weight: 1, arbitrary: fc.constantFrom('0.000001', '10000000') },
);

/** Fields whose valid range is narrower than that of MAGNITUDE_TEXT. */
const BOUNDED_TEXTS: Record<string, fc.Arbitrary<string>> = {
  compactionFactor: createDecimalText(1, 2),
  efficiency: createDecimalText(1, 100),
  shiftTime: createDecimalText(0.01, 24),
  benchCount: createIntegerText(20),
};

function createFieldText(field: Field): fc.Arbitrary<string> {
  const { key, quantity, sign = 'positive', whenBlank = 'block' } = field;
  const text =
    BOUNDED_TEXTS[key] ?? (quantity === 'count' ? createIntegerText(500) : MAGNITUDE_TEXT);
  const variants = [{ weight: 6, arbitrary: text }];
  if (whenBlank !== 'block') variants.push({ weight: 1, arbitrary: fc.constant('') });
  if (sign !== 'positive') variants.push({ weight: 1, arbitrary: fc.constant('0') });
  if (sign === 'any') variants.push({ weight: 3, arbitrary: text.map((digits) => `-${digits}`) });
  return fc.oneof(...variants);
}

const CHOICES: Partial<Record<ModuleId, fc.Arbitrary<Choices>>> = {
  trench: fc.record({ wallType: fc.constantFrom('vertical', 'sloped', 'benched') }),
  grade: fc.record({
    knownPair: fc.constantFrom(...KNOWN_PAIRS),
    direction: fc.constantFrom('rising', 'falling'),
    gradeLabel: fc.constantFrom(undefined, 'ramp'),
  }),
};

function createBlankDraft(module: ModuleId): fc.Arbitrary<Draft> {
  const hasAreas = module === 'asphalt' || module === 'base';
  return fc
    .record({
      choices: CHOICES[module] ?? fc.constant({}),
      areaCount: fc.integer({ min: 0, max: hasAreas ? 3 : 0 }),
    })
    .map((options) => buildDraft(module, {}, options))
    .chain((draft) => {
      const groupIds = buildForm(module, draft.layout).closedGroups.map(({ id }) => id);
      return fc.subarray(groupIds).map((openIds) => openIds.reduce(openGroup, draft));
    });
}

/** Drafts that have a result, with any layout and with values out to the limits of entry. */
export function createValidDraft(module: ModuleId): fc.Arbitrary<Draft> {
  return createBlankDraft(module)
    .chain((draft) => {
      // The bench height keeps its prefilled value, since a random one never totals the depth.
      const fields = listVisibleFields(draft).filter(({ key }) => key !== 'benchHeight');
      const texts = fc.record(
        Object.fromEntries(fields.map((field) => [field.key, createFieldText(field)])),
      );
      return fc
        .tuple(texts, unitSystemArbitrary)
        .map(([fieldTexts, unitSystem]) => typeTexts(draft, fieldTexts, { unitSystem }));
    })
    .filter((draft) => evaluateDraft(draft).calculation !== undefined);
}

export const VALID_DRAFTS_BY_MODULE = MODULE_IDS.map(
  (module) => [module, createValidDraft(module)] as const,
);
