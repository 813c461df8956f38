import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Progress } from '@/components/shared/ProgressBar';
import { showErrorToast } from '@/components/shared/toasts';
import { useAppStores } from '@/hooks/useAppStores';
import { parseEntry } from '@/services/history/parseEntry';
import type { CalcEntry, EntryRow, HistoryFilter } from '@/types/storage';
import { tryOperation } from '@/utils/tryOperation';
import { mapInBatches } from '@/utils/mapInBatches';

/** The selected entries by id. An unreadable row maps to undefined: it can only be deleted. */
export type SelectedEntries = ReadonlyMap<string, CalcEntry | undefined>;

export interface EntrySelection {
  /** Null outside selection mode. */
  selectedEntries: SelectedEntries | null;
  /** Set while selectAll is reading entries. */
  progress: Progress | null;
  /** Enters selection mode with nothing selected. */
  startSelection(): void;
  endSelection(): void;
  toggleRow(row: EntryRow): void;
  selectAll(filter: HistoryFilter): Promise<void>;
}

export function useEntrySelection(): EntrySelection {
  const { getHistory } = useAppStores();
  const [selectedEntries, setSelectedEntries] = useState<SelectedEntries | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  // Ending the selection advances this, which discards the result of a running selectAll.
  const generationRef = useRef(0);

  function endSelection(): void {
    generationRef.current += 1;
    setSelectedEntries(null);
    setProgress(null);
  }

  // Android back and the iOS back gesture leave selection before they leave the screen.
  usePreventRemove(selectedEntries !== null, endSelection);

  const toggleRow = useCallback((row: EntryRow) => {
    setSelectedEntries((previous) => {
      const next = new Map(previous);
      if (!next.delete(row.id)) next.set(row.id, parseEntry(row));
      return next;
    });
  }, []);

  async function selectAll(filter: HistoryFilter): Promise<void> {
    const generation = generationRef.current;
    const isCurrent = (): boolean => generation === generationRef.current;
    const rows = tryOperation(() =>
      getHistory().listEntries({ ...filter, limit: Number.MAX_SAFE_INTEGER }),
    );
    if (!rows.succeeded) return showErrorToast('Could not read history');

    const totalCount = rows.value.length;
    const pairs = await mapInBatches(
      rows.value,
      (row) => [row.id, parseEntry(row)] as const,
      (doneCount) => isCurrent() && setProgress({ doneCount, totalCount }),
    );
    if (!isCurrent()) return;
    setSelectedEntries((previous) => new Map([...(previous ?? []), ...pairs]));
    setProgress(null);
  }

  return {
    selectedEntries,
    progress,
    startSelection: () => setSelectedEntries(new Map()),
    endSelection,
    toggleRow,
    selectAll,
  };
}
