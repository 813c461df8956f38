import { useMemo } from 'react';
import type { UnitSystem } from '@/types/locale';
import { createFormatter, type Formatter } from '@/utils/formatter';
import { useAppStores, useSettings } from './useAppStores';

/** Returns the formatter for `unitSystem`, or for the current unit system when it is omitted. */
export function useFormatter(unitSystem?: UnitSystem): Formatter {
  const { locale } = useAppStores();
  const resolvedSystem = useSettings((state) => unitSystem ?? state.unitSystem);
  const decimals = useSettings((state) => state.settings.decimals);
  return useMemo(
    () => createFormatter(resolvedSystem, decimals, locale),
    [resolvedSystem, decimals, locale],
  );
}
