import type { ReactElement } from 'react';
import { useAppStores, useSettings } from '@/hooks/useAppStores';
import { createThemedStyles } from '@/theme/usePalette';
import { UNIT_SYSTEM_NAMES } from '@/utils/quantities';
import { Chip } from './Chip';
import { showErrorToast } from './toasts';

/** Toggles the unit system. The screen changes even when the default cannot be stored. */
export function UnitChip(): ReactElement {
  const styles = useStyles();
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
      style={styles.chip}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { gap: 4, paddingLeft: 12, paddingRight: 14, borderWidth: 1, borderColor: colors.divider },
}));
