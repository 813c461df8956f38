import type { ReactElement } from 'react';
import { listSegments } from '@/components/shared/SegmentedControl';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { useSettings } from '@/hooks/useAppStores';
import { useFormatter } from '@/hooks/useFormatter';
import { formatResultText } from '@/services/calculators/shared/rows';
import type { UnitSystem } from '@/types/locale';
import { getUnit, UNIT_SYSTEM_NAMES } from '@/utils/quantities';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { SettingChoice } from './SettingChoice';

const DECIMAL_SEGMENTS = [0, 1, 2, 3, 4].map((value) => ({ value, label: String(value) }));
const EXAMPLE_TONNAGE = 1234.5678;

export function NumberSettingsCard(): ReactElement {
  const { unitSystem, decimals } = useSettings((state) => state.settings);
  const showUnitSystem = useSettings((state) => state.showUnitSystem);
  const updateSettings = useUpdateSettings();
  const formatter = useFormatter(unitSystem);
  const exampleMass = EXAMPLE_TONNAGE * getUnit('mass', unitSystem).siFactor;

  function selectUnitSystem(selectedSystem: UnitSystem): void {
    if (updateSettings({ unitSystem: selectedSystem })) showUnitSystem(selectedSystem);
  }

  return (
    <SurfaceCard>
      <SettingChoice
        label="Default units"
        segments={listSegments(UNIT_SYSTEM_NAMES)}
        selectedValue={unitSystem}
        onSelect={selectUnitSystem}
      />
      <SettingChoice
        label="Decimal places"
        caption={`Results look like ${formatResultText(exampleMass, 'mass', formatter)}`}
        segments={DECIMAL_SEGMENTS}
        selectedValue={decimals}
        onSelect={(value) => updateSettings({ decimals: value })}
      />
    </SurfaceCard>
  );
}
