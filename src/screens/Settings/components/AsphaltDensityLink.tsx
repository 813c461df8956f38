import { type ReactElement, useState } from 'react';
import { useSettings } from '@/hooks/useAppStores';
import { useFormatter } from '@/hooks/useFormatter';
import { DENSITY_FIELD } from '@/services/calculators/shared/fields';
import { removeNoise } from '@/utils/formatNumber';
import { PCF } from '@/utils/units';
import { SettingLink } from './SettingLink';
import { ValueEditorDialog } from './ValueEditorDialog';

export function AsphaltDensityLink(): ReactElement {
  const density = useSettings((state) => state.settings.asphaltDensityPcf) * PCF;
  const updateSettings = useSettings((state) => state.updateSettings);
  const formatter = useFormatter();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <SettingLink
        label="Asphalt"
        figure={formatter.formatInput(density, 'density')}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <ValueEditorDialog
          title="Asphalt"
          fields={[DENSITY_FIELD]}
          initialValues={{ density }}
          onSave={({ density: editedDensity = density }) =>
            updateSettings({ asphaltDensityPcf: removeNoise(editedDensity / PCF) })
          }
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
