import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/shared/Chip';
import { useAppStores } from '@/hooks/useAppStores';
import { useFormatter } from '@/hooks/useFormatter';
import { usePresets } from '@/hooks/usePresets';
import type { Figure } from '@/types/report';
import type { MaterialPreset } from '@/types/settings';
import { PCF } from '@/utils/units';
import { PRESET_NOUNS, PresetDialog } from './PresetDialog';
import { SettingLink } from './SettingLink';

interface Props {
  module: MaterialPreset['module'];
}

/** The materials or the soils, each opening its editor, and the chip that adds one. */
export function PresetLinks({ module }: Props): ReactElement {
  const { services } = useAppStores();
  const presets = usePresets(module);
  const formatter = useFormatter();
  const [editedId, setEditedId] = useState<string | null>(null);

  function formatPreset({ density, swellPct }: MaterialPreset): Figure {
    return swellPct === null
      ? formatter.formatInput(density * PCF, 'density')
      : formatter.formatInput(swellPct, 'percent');
  }

  return (
    <>
      {presets.map((preset, index) => (
        <SettingLink
          key={preset.id}
          label={preset.name}
          figure={formatPreset(preset)}
          hasDivider={index > 0 || module === 'base'}
          onPress={() => setEditedId(preset.id)}
        />
      ))}
      <Chip
        label={`Add ${PRESET_NOUNS[module]}`}
        icon="plus"
        tone="tinted"
        onPress={() => setEditedId(services.createId())}
      />
      {editedId !== null && (
        <PresetDialog module={module} presetId={editedId} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
