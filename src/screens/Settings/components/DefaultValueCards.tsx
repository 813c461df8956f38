import { type ReactElement, useState } from 'react';
import { ActionButton } from '@/components/shared/ActionButton';
import { ConfirmationDialog } from '@/components/shared/ConfirmationDialog';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { showErrorToast, showToast } from '@/components/shared/toasts';
import { useSettings } from '@/hooks/useAppStores';
import { SETTING_FAILED_MESSAGE } from '../hooks/useUpdateSettings';
import { AsphaltDensityLink } from './AsphaltDensityLink';
import { PresetLinks } from './PresetLinks';

export function DefaultValueCards(): ReactElement {
  const restoreDefaultValues = useSettings((state) => state.restoreDefaultValues);
  const [isConfirming, setConfirming] = useState(false);

  function restoreDefaults(): void {
    if (restoreDefaultValues()) showToast('Defaults restored');
    else showErrorToast(SETTING_FAILED_MESSAGE);
  }

  return (
    <>
      <SectionHeading title="Default densities, compacted" />
      <SurfaceCard>
        <AsphaltDensityLink />
        <PresetLinks module="base" />
      </SurfaceCard>
      <SectionHeading title="Soil swell" />
      <SurfaceCard>
        <PresetLinks module="trench" />
      </SurfaceCard>
      <ActionButton
        label="Restore defaults"
        icon="restore"
        tone="card"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Restore the default values?"
          message="The built-in densities and swell go back to their original figures. Your own materials, soils and saved calculations stay as they are."
          actionLabel="Restore"
          onConfirm={restoreDefaults}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
