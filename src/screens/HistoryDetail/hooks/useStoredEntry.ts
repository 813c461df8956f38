import { useEffect, useState } from 'react';
import { useAppStores } from '@/hooks/useAppStores';
import type { EntryRow } from '@/types/storage';
import { tryOperation, type OperationResult } from '@/utils/tryOperation';

/** Returns the row with `entryId`, or no value once it is deleted. It follows every write. */
export function useStoredEntry(entryId: string): OperationResult<EntryRow | undefined> {
  const { getHistory, entryStore } = useAppStores();
  const [lookup, setLookup] = useState(() => tryOperation(() => getHistory().findEntry(entryId)));

  useEffect(
    () =>
      entryStore.subscribe(() => setLookup(tryOperation(() => getHistory().findEntry(entryId)))),
    [entryStore, getHistory, entryId],
  );
  return lookup;
}
