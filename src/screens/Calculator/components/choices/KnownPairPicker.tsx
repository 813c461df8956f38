import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { useScreenSize } from '@/hooks/useScreenSize';
import { getKnownKeys, KNOWN_FIELDS, selectKnownPair } from '@/services/calculators/grade/form';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { useDraft, useSession } from '../../hooks/useSession';
import { PickerLabel } from './PickerLabel';

/** The last two chips tapped are the known pair. */
export function KnownPairPicker(): ReactElement {
  const { getDraft, updateDraft, focusField } = useSession();
  const { hasLargeText } = useScreenSize();
  const knownKeys = getKnownKeys(useDraft((draft) => draft.layout.choices));
  const [lastTappedKey, setLastTappedKey] = useState<string>();

  function selectKey(key: string): void {
    const keptKey = knownKeys.find((known) => known === lastTappedKey) ?? knownKeys.at(-1);
    setLastTappedKey(key);
    if (!keptKey || knownKeys.includes(key)) return;
    updateDraft((draft) => selectKnownPair(draft, keptKey, key));
    const [blankField] = evaluateDraft(getDraft()).missingFields;
    if (blankField) focusField(blankField.key);
  }

  return (
    <>
      <PickerLabel text="Pick the two you know" />
      <View style={[layout.wrappingRow, styles.chips]}>
        {KNOWN_FIELDS.map(({ key, label }) => (
          <Chip
            key={key}
            role="checkbox"
            tone="neutral"
            label={label}
            isChecked={knownKeys.includes(key)}
            onPress={() => selectKey(key)}
            style={[styles.chip, hasLargeText && styles.halfWidth]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: '40%' },
  chips: { gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
