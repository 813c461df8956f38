import type { ReactElement } from 'react';
import { Chip } from '@/components/shared/Chip';
import { ChipRow } from '@/components/shared/ChipRow';
import { useFormatter } from '@/hooks/useFormatter';
import { formatInputText } from '@/services/calculators/shared/rows';
import { OSHA_WALL_SLOPES } from '@/services/calculators/trench/form';
import { fillFields, getFieldValue } from '@/services/drafts/fieldDrafts';
import { layout } from '@/theme/layout';
import { useDraft, useSession } from '../../hooks/useSession';
import { PickerLabel } from './PickerLabel';

export function WallSlopePicker(): ReactElement {
  const { updateDraft } = useSession();
  const formatter = useFormatter();
  const selectedType = useDraft((draft) => {
    const wallSlope = getFieldValue(draft.fields.wallSlope);
    return OSHA_WALL_SLOPES.find(({ slope }) => slope === wallSlope)?.soilType;
  });
  return (
    <>
      <PickerLabel text="Wall slope by US OSHA soil type" />
      <ChipRow surface="card">
        {OSHA_WALL_SLOPES.map(({ soilType, slope }) => (
          <Chip
            key={soilType}
            role="radio"
            tone="neutral"
            label={`${soilType} · ${formatInputText(slope, 'slope', formatter)}`}
            accessibleName={`Type ${soilType}, ${formatInputText(slope, 'slope', formatter)}`}
            isChecked={soilType === selectedType}
            onPress={() => updateDraft((draft) => fillFields(draft, { wallSlope: slope }))}
            style={layout.grow}
          />
        ))}
      </ChipRow>
    </>
  );
}
