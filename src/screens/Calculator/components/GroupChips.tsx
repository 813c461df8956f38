import type { ReactElement } from 'react';
import { Chip } from '@/components/shared/Chip';
import { ChipRow } from '@/components/shared/ChipRow';
import { addTaper } from '@/services/drafts/editAreas';
import { openGroup } from '@/services/drafts/editDraft';
import type { FieldGroup } from '@/types/form';
import { useAddArea } from '../hooks/useAddArea';
import { useDraft, useSession } from '../hooks/useSession';

interface GroupChip {
  title: string;
  onPress: () => void;
}

interface Props {
  groups: FieldGroup[];
}

/** The "+" chips. Each adds optional fields and focuses the first of them. */
export function GroupChips({ groups }: Props): ReactElement | null {
  const { module, updateDraft, focusField } = useSession();
  const addArea = useAddArea();
  const isPlainForm = useDraft((draft) => draft.layout.areaCount === 0);

  function addGroup({ id, fields: [firstField] }: FieldGroup): void {
    updateDraft((draft) => openGroup(draft, id));
    if (firstField) focusField(firstField.key);
  }

  function addEndWidth(): void {
    updateDraft(addTaper);
    focusField('endWidth');
  }

  const chips = groups.map((group): GroupChip => ({
    title: group.title,
    onPress: () => addGroup(group),
  }));
  if (isPlainForm && (module === 'asphalt' || module === 'base')) {
    chips.unshift({ title: 'Area', onPress: addArea });
    chips.push({ title: 'Taper', onPress: addEndWidth });
  }
  if (chips.length === 0) return null;

  return (
    <ChipRow surface="card">
      {chips.map(({ title, onPress }) => (
        <Chip
          key={title}
          label={title}
          accessibleName={`Add ${title}`}
          icon="plus"
          tone="tinted"
          onPress={onPress}
        />
      ))}
    </ChipRow>
  );
}
