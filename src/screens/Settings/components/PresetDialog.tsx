import type { ReactElement } from 'react';
import { showErrorToast, showToast } from '@/components/shared/toasts';
import { useSettings } from '@/hooks/useAppStores';
import { COMPACTED_DENSITY_FIELD } from '@/services/calculators/base/form';
import { DENSITY_FIELD } from '@/services/calculators/shared/fields';
import { SWELL_FIELD } from '@/services/calculators/trench/form';
import { findPresetNameError } from '@/services/findPresetNameError';
import { getBuiltInPreset, OPENING_SOIL_ID } from '@/services/presets';
import type { Field } from '@/types/form';
import type { MaterialPreset } from '@/types/settings';
import { removeNoise } from '@/utils/formatNumber';
import { PCF } from '@/utils/units';
import { SETTING_FAILED_MESSAGE } from '../hooks/useUpdateSettings';
import { type EditedValues, ValueEditorDialog } from './ValueEditorDialog';

export const PRESET_NOUNS = { base: 'material', trench: 'soil' };

const PRESET_FIELDS: Record<MaterialPreset['module'], Field[]> = {
  base: [COMPACTED_DENSITY_FIELD],
  trench: [
    SWELL_FIELD,
    {
      ...DENSITY_FIELD,
      label: 'Bank density',
      help: 'Its weight in the ground, for truck weight limits.',
    },
  ],
};

interface Props {
  module: MaterialPreset['module'];
  /** An id that is not stored yet adds a preset. */
  presetId: string;
  onClose: () => void;
}

export function PresetDialog({ module, presetId, onClose }: Props): ReactElement {
  const { presets, writePreset, deletePreset } = useSettings((state) => state);
  const preset = presets.find(({ id }) => id === presetId);
  const builtIn = preset?.builtIn ?? false;
  // Few crews know a soil's density, so a new soil starts from that of common earth.
  const fallback = module === 'trench' ? getBuiltInPreset(presets, OPENING_SOIL_ID) : undefined;
  const densityPcf = (preset ?? fallback)?.density;
  const initialValues = {
    density: densityPcf && densityPcf * PCF,
    swell: preset?.swellPct ?? undefined,
  };

  function savePreset({ density = 0, swell }: EditedValues, name: string): boolean {
    return writePreset({
      id: presetId,
      module,
      name,
      density: removeNoise(density / PCF),
      swellPct: swell ?? null,
      builtIn,
    });
  }

  function deleteOwnPreset(ownPreset: MaterialPreset): boolean {
    if (!deletePreset(ownPreset.id)) return false;
    showToast(`${ownPreset.name} deleted`, {
      label: 'Undo',
      onPress: () => writePreset(ownPreset) || showErrorToast(SETTING_FAILED_MESSAGE),
    });
    return true;
  }

  const otherPresets = presets.filter((other) => other.module === module && other !== preset);
  return (
    <ValueEditorDialog
      title={preset?.name ?? `New ${PRESET_NOUNS[module]}`}
      fields={PRESET_FIELDS[module]}
      initialValues={initialValues}
      initialName={preset?.name}
      findNameError={builtIn ? undefined : (name) => findPresetNameError(name, otherPresets)}
      onSave={savePreset}
      onDelete={preset && !builtIn ? () => deleteOwnPreset(preset) : undefined}
      onClose={onClose}
    />
  );
}
