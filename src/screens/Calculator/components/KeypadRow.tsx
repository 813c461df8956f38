import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useSettings } from '@/hooks/useAppStores';
import { findNextFieldKey } from '@/services/drafts/describeDraft';
import { buildForm, listFields } from '@/services/drafts/buildForm';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import { useDraft, useFocus, useSession } from '../hooks/useSession';
import { getKeypadKeys } from '../keypadKeys';

const KEY_GAP = 6;

/** The row above the keypad: the focused field's extra keys or its explanation, then Next. */
export function KeypadRow(): ReactElement {
  const styles = useStyles();
  const { module, advanceFocus, editFocusedText } = useSession();
  const unitSystem = useSettings((state) => state.unitSystem);
  const focusedKey = useFocus((state) => state.focusedKey ?? '');
  const formLayout = useDraft((draft) => draft.layout);
  const hasNextField = useDraft((draft) => findNextFieldKey(draft, focusedKey) !== undefined);
  const field = listFields(buildForm(module, formLayout).sections).find(
    ({ key }) => key === focusedKey,
  );
  const keys = field ? getKeypadKeys(field, unitSystem) : [];

  return (
    <View style={styles.row}>
      {keys.map(({ label, accessibleName, editText }) => (
        <Touchable
          key={label}
          role="button"
          aria-label={accessibleName}
          hitSlop={KEY_GAP / 2}
          onPress={() => editFocusedText(editText)}
          style={styles.key}
        >
          <AppText variant="heading" color="onFooter">
            {label}
          </AppText>
        </Touchable>
      ))}
      {keys.length === 0 && (
        <AppText variant="label" color="footerLabel" style={styles.help}>
          {field?.help}
        </AppText>
      )}
      <ActionButton
        label={hasNextField ? 'Next' : 'Done'}
        tone="footerInverse"
        onPress={advanceFocus}
        style={styles.next}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: KEY_GAP,
  },
  key: {
    flex: 1,
    minWidth: TOUCH_TARGET - KEY_GAP,
    maxWidth: 2 * TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.footerButton,
  },
  help: { flex: 1, paddingLeft: SPACING.xs },
  next: {
    flexBasis: 88,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    borderRadius: RADIUS.input,
  },
}));
