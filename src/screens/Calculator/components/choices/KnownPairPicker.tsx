import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { getKnownKeys, KNOWN_FIELDS, selectKnownPair } from '@/services/calculators/grade/form';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { useDraft, useSession } from '../../hooks/useSession';

/** The last two chips tapped are the known pair. */
export function KnownPairPicker(): ReactElement {
  const { getDraft, updateDraft, focusField } = useSession();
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
      <AppText variant="chip" color="secondaryText" style={styles.prompt}>
        Pick the two you know
      </AppText>
      <View style={[layout.wrappingRow, styles.chips]}>
        {KNOWN_FIELDS.map(({ key, label }) => (
          <Chip
            key={key}
            role="checkbox"
            tone="neutral"
            label={label}
            isChecked={knownKeys.includes(key)}
            onPress={() => selectKey(key)}
            style={styles.chip}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: -SPACING.xs },
  chips: { gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
