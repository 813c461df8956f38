import { buildForm, listFields } from '@/services/drafts/buildForm';
import { createDraft } from '@/services/drafts/createDraft';
import { setField } from '@/services/drafts/editDraft';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { createTypedField } from '@/services/drafts/fieldDrafts';
import { createEntryRow } from '@/services/history/entryRows';
import { BUILT_IN_PRESETS, DEFAULT_ASPHALT_DENSITY_PCF } from '@/services/presets';
import type { Calculation, ModuleId } from '@/types/calculation';
import type { FormLayout } from '@/types/draft';
import type { DeviceLocale, UnitSystem } from '@/types/locale';
import type { AppStorage } from '@/types/storage';
import { createFormatter } from '@/utils/formatter';

interface Sample {
  module: ModuleId;
  note: string;
  unitSystem?: UnitSystem;
  layout?: Partial<FormLayout>;
  /** Typed values by field key. The first one grows with each repetition of the samples. */
  values: Record<string, number>;
}

const HOURS_BETWEEN_ENTRIES = 5.3;

// prettier-ignore
const SAMPLES: Sample[] = [
  {
    module: 'asphalt',
    note: 'Route 9 northbound, top lift',
    values: { length: 1000, width: 12, thickness: 2, loadMass: 22 },
  },
  {
    module: 'truck',
    note: '',
    values: { productionRate: 200, capacity: 12, haulDistance: 5, loadedSpeed: 25, emptySpeed: 30, loadTime: 3, dumpTime: 3, spotTime: 2, efficiency: 100, trucksAvailable: 7 },
  },
  {
    module: 'trench',
    note: 'MH 4 to MH 5',
    layout: { choices: { wallType: 'sloped' } },
    values: { length: 100, bottomWidth: 3, depth: 6, wallSlope: 1, pipeDiameter: 12, beddingDepth: 6 },
  },
  {
    module: 'grade',
    note: '',
    unitSystem: 'metric',
    layout: { choices: { gradeLabel: 'batter' } },
    values: { run: 4, rise: 1 },
  },
  {
    module: 'base',
    note: '',
    unitSystem: 'metric',
    layout: { choices: { materialId: 'subbase', materialName: 'Subbase' } },
    values: { length: 100, width: 10, depth: 0.3, density: 2160 },
  },
  {
    module: 'asphalt',
    note: 'Mainline, taper and three turnouts',
    layout: { areaCount: 3, openGroupIds: ['price', 'tack'] },
    values: { length: 2640, width: 12, length2: 180, width2: 0, endWidth2: 12, length3: 30, width3: 20, count3: 3, thickness: 2.5, loadMass: 22, price: 85, tackRate: 0.06 },
  },
  {
    module: 'grade',
    note: 'Ditch line, east side',
    layout: { choices: { knownPair: 'percent,run', direction: 'falling' }, openGroupIds: ['stakes'] },
    values: { run: 60, percent: 2, startElevation: 100, stakeInterval: 25 },
  },
  {
    module: 'trench',
    note: '',
    layout: { choices: { wallType: 'benched' }, openGroupIds: ['stoneCover'] },
    values: { length: 300, bottomWidth: 3, depth: 12, benchCount: 3, benchWidth: 4, pipeDiameter: 12, beddingDepth: 6, coverDepth: 12 },
  },
];

function calculateSample(sample: Sample, repetition: number, locale: DeviceLocale): Calculation {
  const { module, unitSystem = 'imperial' } = sample;
  let draft = createDraft(module, {
    asphaltDensityPcf: DEFAULT_ASPHALT_DENSITY_PCF,
    presets: BUILT_IN_PRESETS,
    currencyCode: locale.currencyCode,
  });
  const choices = { ...draft.layout.choices, ...sample.layout?.choices };
  draft = { ...draft, layout: { ...draft.layout, ...sample.layout, choices } };

  const [growingKey] = Object.keys(sample.values);
  for (const field of listFields(buildForm(module, draft.layout).sections)) {
    const value = sample.values[field.key];
    if (value === undefined) continue;
    const text = String(field.key === growingKey ? value + repetition : value);
    draft = setField(draft, field.key, createTypedField(field, text, unitSystem, locale));
  }
  const { calculation } = evaluateDraft(draft);
  if (!calculation) throw new Error(`The ${module} sample has no result`);
  return calculation;
}

/** Fills an empty database with `entryCount` entries, the newest saved now. */
export function insertSampleEntries(
  storage: AppStorage,
  entryCount: number,
  locale: DeviceLocale,
): void {
  const rows = Array.from({ length: entryCount }, (_, index) => {
    const sample = SAMPLES[index % SAMPLES.length] as Sample;
    const calculation = calculateSample(sample, Math.floor(index / SAMPLES.length), locale);
    const formatter = createFormatter(sample.unitSystem ?? 'imperial', 2, locale);
    const savedAt = new Date(Date.now() - index * HOURS_BETWEEN_ENTRIES * 3_600_000);
    const row = createEntryRow(crypto.randomUUID(), calculation, formatter, savedAt);
    return { ...row, note: sample.note, sequence: entryCount - index };
  });
  storage.history.restoreEntries(rows.reverse());
  storage.settings.writeSettings({
    unitSystem: locale.unitSystem,
    decimals: 2,
    asphaltDensityPcf: DEFAULT_ASPHALT_DENSITY_PCF,
    historyLimit: entryCount > 500 ? 5000 : 500,
    appearance: 'system',
    keepScreenOn: false,
  });
}
