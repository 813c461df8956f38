import { getVisibleError } from '@/services/drafts/describeDraft';
import { setField } from '@/services/drafts/editDraft';
import type { FieldDraft } from '@/types/draft';
import type { Field } from '@/types/form';
import { useDraft, useFocus, useSession } from './useSession';

interface FieldState {
  field: Field;
  fieldDraft: FieldDraft | undefined;
  error: string | undefined;
  onChange: (fieldDraft: FieldDraft) => void;
}

/** Returns the props that a field's input and its feedback share. */
export function useFieldState(field: Field): FieldState {
  const { key } = field;
  const { updateDraft } = useSession();
  const isFocused = useFocus((state) => state.focusedKey === key);
  return {
    field,
    fieldDraft: useDraft((draft) => draft.fields[key]),
    error: useDraft((draft) => getVisibleError(draft, key, isFocused ? key : null)),
    onChange: (fieldDraft) => updateDraft((draft) => setField(draft, key, fieldDraft)),
  };
}
