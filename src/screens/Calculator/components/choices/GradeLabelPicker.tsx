import type { ReactElement } from 'react';
import { Chip } from '@/components/shared/Chip';
import { ChipRow } from '@/components/shared/ChipRow';
import { GRADE_LABEL_NAMES } from '@/services/calculators/grade/form';
import { setChoices } from '@/services/drafts/fieldDrafts';
import { layout } from '@/theme/layout';
import { useDraft, useSession } from '../../hooks/useSession';
import { PickerLabel } from './PickerLabel';

/** Attaches a label to the result. Tapping the selected label removes it. */
export function GradeLabelPicker(): ReactElement {
  const { updateDraft } = useSession();
  const selectedLabel = useDraft((draft) => draft.layout.choices.gradeLabel);

  function toggleLabel(value: string): void {
    const gradeLabel = value === selectedLabel ? undefined : value;
    updateDraft((draft) => setChoices(draft, { gradeLabel }));
  }

  return (
    <>
      <PickerLabel text="Label this slope as" />
      <ChipRow surface="background">
        {Object.entries(GRADE_LABEL_NAMES).map(([value, label]) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isChecked={value === selectedLabel}
            onPress={() => toggleLabel(value)}
            style={layout.grow}
          />
        ))}
      </ChipRow>
    </>
  );
}
