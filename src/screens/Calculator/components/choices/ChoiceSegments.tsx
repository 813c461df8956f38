import type { ReactElement } from 'react';
import { listSegments, SegmentedControl } from '@/components/shared/SegmentedControl';
import { setChoice } from '@/services/drafts/editDraft';
import { useDraft, useSession } from '../../hooks/useSession';

interface Props {
  choiceKey: string;
  accessibleName: string;
  labelsByValue: Record<string, string>;
}

/** A segmented control that is bound to one choice of the draft. */
export function ChoiceSegments({ choiceKey, accessibleName, labelsByValue }: Props): ReactElement {
  const { updateDraft } = useSession();
  return (
    <SegmentedControl
      accessibleName={accessibleName}
      segments={listSegments(labelsByValue)}
      selectedValue={useDraft((draft) => draft.layout.choices[choiceKey])}
      onSelect={(value) => updateDraft((draft) => setChoice(draft, choiceKey, value))}
    />
  );
}
