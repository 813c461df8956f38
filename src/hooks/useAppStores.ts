import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppStores } from '@/store/createAppStores';
import type { SettingsState } from '@/store/settingsStore';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores requires an AppStoresContext provider');
  return stores;
}

export function useSettings<Selected>(selector: (state: SettingsState) => Selected): Selected {
  return useStore(useAppStores().settingsStore, selector);
}
