import type { ReactElement } from 'react';
import { Chip } from '@/components/shared/Chip';
import { ChipRow } from '@/components/shared/ChipRow';
import { getMaterialSelection } from '@/services/calculators/base/form';
import { applySelection } from '@/services/drafts/editDraft';
import { setChoices } from '@/services/drafts/fieldDrafts';
import { CUSTOM_MATERIAL } from '@/services/presets';
import { useDraft, useSession } from '../../hooks/useSession';
import { PresetChips } from './PresetChips';

export function MaterialPicker(): ReactElement {
  const { updateDraft, focusField } = useSession();
  const { materialId, materialName } = useDraft((draft) => draft.layout.choices);
  const isCustom = materialId === CUSTOM_MATERIAL.id;

  function selectCustom(): void {
    const choices = { materialId: CUSTOM_MATERIAL.id, materialName: CUSTOM_MATERIAL.name };
    updateDraft((draft) => setChoices(draft, choices));
    focusField('density');
  }

  return (
    <ChipRow surface="background">
      <PresetChips
        module="base"
        tone="card"
        selectedId={materialId}
        selectedName={isCustom ? undefined : materialName}
        onSelect={(preset) =>
          updateDraft((draft) => applySelection(draft, getMaterialSelection(preset)))
        }
      />
      <Chip role="radio" label={CUSTOM_MATERIAL.name} isChecked={isCustom} onPress={selectCustom} />
    </ChipRow>
  );
}
