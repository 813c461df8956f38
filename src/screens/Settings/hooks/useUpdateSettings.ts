import { showErrorToast } from '@/components/shared/toasts';
import { useSettings } from '@/hooks/useAppStores';
import type { Settings } from '@/types/settings';

export const SETTING_FAILED_MESSAGE = 'Could not save this setting';

/** Returns a function that stores a change, or says that it failed and returns false. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const updateSettings = useSettings((state) => state.updateSettings);
  return (changes) => {
    const isSaved = updateSettings(changes);
    if (!isSaved) showErrorToast(SETTING_FAILED_MESSAGE);
    return isSaved;
  };
}
