import { useEffect, useState } from 'react';
import { useAppStores } from '@/hooks/useAppStores';
import type { EntryRow } from '@/types/storage';
import { attempt, type Attempt } from '@/utils/attempt';

/** Returns the row with `entryId`, or no value once it is deleted. It follows every write. */
export function useStoredEntry(entryId: string): Attempt<EntryRow | undefined> {
  const { getHistory, entryStore } = useAppStores();
  const [lookup, setLookup] = useState(() => attempt(() => getHistory().findEntry(entryId)));

  useEffect(
    () => entryStore.subscribe(() => setLookup(attempt(() => getHistory().findEntry(entryId)))),
    [entryStore, getHistory, entryId],
  );
  return lookup;
}
