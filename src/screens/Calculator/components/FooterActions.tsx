import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { layout } from '@/theme/layout';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useCalculatorActions } from '../hooks/useCalculatorActions';
import { useDraft } from '../hooks/useSession';

const BUTTON_GAP = 6;
export const COMPACT_ACTIONS_WIDTH = 3 * (TOUCH_TARGET + BUTTON_GAP);

interface Props {
  isCompact: boolean;
}

export function FooterActions({ isCompact }: Props): ReactElement {
  const { resetInputs, copyResult, saveResult } = useCalculatorActions();
  const isBlocked = useDraft((draft) => evaluateDraft(draft).calculation === undefined);
  const sizeProps = { isIconOnly: isCompact, style: !isCompact && layout.grow };
  return (
    <View style={styles.row}>
      <ActionButton
        label="Reset"
        icon="restore"
        tone="footer"
        onPress={resetInputs}
        {...sizeProps}
      />
      <ActionButton
        label="Copy"
        icon="content-copy"
        tone="footer"
        isDisabled={isBlocked}
        onPress={copyResult}
        {...sizeProps}
      />
      <ActionButton
        label="Save"
        icon="bookmark-outline"
        tone={isBlocked ? 'footer' : 'highlight'}
        isDisabled={isBlocked}
        onPress={saveResult}
        isIconOnly={isCompact}
        style={!isCompact && styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: BUTTON_GAP },
  save: { flexGrow: 2.5 },
});
