import type { ReactElement } from 'react';
import { Chip } from '@/components/shared/Chip';
import { ChipRow } from '@/components/shared/ChipRow';
import { addTaper } from '@/services/drafts/editAreas';
import { openGroup } from '@/services/drafts/editDraft';
import type { FieldGroup } from '@/types/form';
import { useAddArea } from '../hooks/useAddArea';
import { useDraft, useSession } from '../hooks/useSession';

interface Addition {
  title: string;
  add: () => void;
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

  const additions = groups.map((group): Addition => ({
    title: group.title,
    add: () => addGroup(group),
  }));
  if (isPlainForm && (module === 'asphalt' || module === 'base')) {
    additions.unshift({ title: 'Area', add: addArea });
    additions.push({ title: 'Taper', add: addEndWidth });
  }
  if (additions.length === 0) return null;

  return (
    <ChipRow surface="card">
      {additions.map(({ title, add }) => (
        <Chip
          key={title}
          label={title}
          accessibleName={`Add ${title}`}
          icon="plus"
          tone="tinted"
          onPress={add}
        />
      ))}
    </ChipRow>
  );
}
