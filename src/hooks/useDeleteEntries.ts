import { useCallback } from 'react';
import { showErrorToast, showToast } from '@/components/shared/toasts';
import { formatCalculationCount } from '@/utils/formatCount';
import { useAppStores } from './useAppStores';

/** Returns a function that deletes entries, offers Undo, and returns false on a failed write. */
export function useDeleteEntries(): (ids: string[]) => boolean {
  const { entryStore, services, locale } = useAppStores();

  return useCallback(
    (ids) => {
      function undoDelete(): void {
        if (entryStore.getState().undoDelete()) return;
        showErrorToast('Could not undo', { label: 'Try again', onPress: undoDelete });
      }

      if (!entryStore.getState().deleteEntries(ids)) {
        showErrorToast('Could not delete');
        return false;
      }
      services.playHaptic('light');
      const subject = ids.length === 1 ? 'Calculation' : formatCalculationCount(ids.length, locale);
      showToast(`${subject} deleted`, { label: 'Undo', onPress: undoDelete });
      return true;
    },
    [entryStore, services, locale],
  );
}
