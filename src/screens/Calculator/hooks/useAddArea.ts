import { getAreaKey } from '@/services/calculators/shared/areas';
import { addArea } from '@/services/drafts/editAreas';
import { findOpeningFieldKey } from '@/services/drafts/findOpeningFieldKey';
import { useSession } from './useSession';

/** Returns a function that adds an area and focuses it, or area 1 while that is still blank. */
export function useAddArea(): () => void {
  const { getDraft, updateDraft, focusField } = useSession();
  return () => {
    updateDraft(addArea);
    const draft = getDraft();
    focusField(findOpeningFieldKey(draft) ?? getAreaKey('length', draft.layout.areaCount));
  };
}
