import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/hooks/useAppStores';
import { createHistoryListStore, type HistoryListState } from '../historyListStore';

/** Returns the paged list, which reloads after every write and when the database opens. */
export function useHistoryList(): HistoryListState {
  const { getHistory, entryStore, storageStore } = useAppStores();
  const [listStore] = useState(() => createHistoryListStore(getHistory));
  const { reloadRows } = listStore.getState();

  useEffect(() => entryStore.subscribe(reloadRows), [entryStore, reloadRows]);
  useEffect(() => storageStore.subscribe(reloadRows), [storageStore, reloadRows]);

  return useStore(listStore);
}
