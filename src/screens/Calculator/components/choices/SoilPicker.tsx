import type { ReactElement } from 'react';
import { ChipRow } from '@/components/shared/ChipRow';
import { getSoilSelection } from '@/services/calculators/trench/form';
import { applySelection } from '@/services/drafts/editDraft';
import { useDraft, useSession } from '../../hooks/useSession';
import { PickerLabel } from './PickerLabel';
import { PresetChips } from './PresetChips';

export function SoilPicker(): ReactElement {
  const { updateDraft } = useSession();
  const { soilId, soilName } = useDraft((draft) => draft.layout.choices);
  return (
    <>
      <PickerLabel text="Soil, for swell" />
      <ChipRow surface="card">
        <PresetChips
          module="trench"
          tone="neutral"
          selectedId={soilId}
          selectedName={soilName}
          onSelect={(preset) =>
            updateDraft((draft) => applySelection(draft, getSoilSelection(preset)))
          }
        />
      </ChipRow>
    </>
  );
}
