import type { MaterialPreset } from '@/types/settings';
import { useSettings } from './useAppStores';

/** Returns the base materials or the soils, built-in ones first. */
export function usePresets(module: MaterialPreset['module']): MaterialPreset[] {
  return useSettings((state) => state.presets).filter((preset) => preset.module === module);
}
