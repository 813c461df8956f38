import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { useFormatter } from '@/hooks/useFormatter';
import { formatInputText } from '@/services/calculators/shared/rows';
import { OSHA_WALL_SLOPES } from '@/services/calculators/trench/form';
import { fillFields, getFieldValue } from '@/services/drafts/fieldDrafts';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { useDraft, useSession } from '../../hooks/useSession';

export function WallSlopePicker(): ReactElement {
  const { updateDraft } = useSession();
  const formatter = useFormatter();
  const selectedType = useDraft((draft) => {
    const wallSlope = getFieldValue(draft.fields.wallSlope);
    return OSHA_WALL_SLOPES.find(({ slope }) => slope === wallSlope)?.soilType;
  });
  return (
    <View style={styles.picker}>
      <AppText variant="label" color="secondaryText">
        Wall slope by US OSHA soil type
      </AppText>
      <View style={layout.wrappingRow}>
        {OSHA_WALL_SLOPES.map(({ soilType, slope }) => (
          <Chip
            key={soilType}
            role="radio"
            tone="neutral"
            label={`${soilType} · ${formatInputText(slope, 'slope', formatter)}`}
            accessibleName={`Type ${soilType}, ${formatInputText(slope, 'slope', formatter)}`}
            isChecked={soilType === selectedType}
            onPress={() => updateDraft((draft) => fillFields(draft, { wallSlope: slope }))}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
