import { CALCULATORS } from '@/services/calculators';
import type { Calculation, ModuleId } from '@/types/calculation';
import type { Draft } from '@/types/draft';
import type { DraftDefaults } from '@/types/settings';
import { buildForm, inferLayout, listFields } from './buildForm';
import { fillFields } from './fieldDrafts';

export function createDraft(module: ModuleId, defaults: DraftDefaults): Draft {
  const { choices, values } = CALCULATORS[module].form.getDraftStart(defaults);
  const layout = { choices, openGroupIds: [], areaCount: 0 };
  return fillFields({ module, layout, fields: {} }, values);
}

/** Returns a draft that holds the stored SI inputs. Fields that it hides keep their defaults. */
export function restoreDraft({ module, inputs }: Calculation, defaults: DraftDefaults): Draft {
  const defaultDraft = createDraft(module, defaults);
  const storedLayout = inferLayout(module, inputs);
  const choices = { ...defaultDraft.layout.choices, ...storedLayout.choices };
  const layout = { ...storedLayout, choices };

  const values: Record<string, number | undefined> = {};
  for (const { key } of listFields(buildForm(module, layout).sections)) {
    const value = inputs[key];
    values[key] = typeof value === 'number' ? value : undefined;
  }
  return fillFields({ ...defaultDraft, layout }, values);
}
