import type { ReactElement } from 'react';
import { useAppStores, useSettings } from '@/hooks/useAppStores';
import { UNIT_SYSTEM_NAMES } from '@/utils/quantities';
import { Chip } from './Chip';
import { showErrorToast } from './toasts';

/** Toggles the unit system. The screen changes even when the default cannot be stored. */
export function UnitChip(): ReactElement {
  const { settingsStore } = useAppStores();
  const unitSystem = useSettings((state) => state.unitSystem);
  const otherSystem = unitSystem === 'imperial' ? 'metric' : 'imperial';

  function toggleUnitSystem(): void {
    const { showUnitSystem, updateSettings } = settingsStore.getState();
    showUnitSystem(otherSystem);
    if (!updateSettings({ unitSystem: otherSystem })) {
      showErrorToast(`Switched to ${otherSystem}, but could not save it as your default`);
    }
  }

  return (
    <Chip
      icon="swap-horizontal"
      label={UNIT_SYSTEM_NAMES[unitSystem]}
      accessibleName={`${UNIT_SYSTEM_NAMES[unitSystem]} units, switch to ${otherSystem}`}
      onPress={toggleUnitSystem}
    />
  );
}
