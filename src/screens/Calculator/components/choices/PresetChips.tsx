import type { ReactElement } from 'react';
import { Chip } from '@/components/shared/Chip';
import { usePresets } from '@/hooks/usePresets';
import type { ToneName } from '@/theme/tones';
import type { MaterialPreset } from '@/types/settings';

interface Props {
  module: MaterialPreset['module'];
  selectedId: string | undefined;
  /** Shown as its own chip when the selected preset has been deleted. */
  selectedName: string | undefined;
  tone: ToneName;
  onSelect: (preset: MaterialPreset) => void;
}

export function PresetChips(props: Props): ReactElement {
  const { module, selectedId, selectedName, tone, onSelect } = props;
  const presets = usePresets(module);
  const isDeleted = !presets.some(({ id }) => id === selectedId);
  return (
    <>
      {isDeleted && selectedName !== undefined && (
        <Chip role="radio" label={selectedName} isChecked />
      )}
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          role="radio"
          label={preset.name}
          tone={tone}
          isChecked={preset.id === selectedId}
          onPress={() => onSelect(preset)}
        />
      ))}
    </>
  );
}
