import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterHeight } from '@/hooks/useFooterHeight';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';

/** The room below the caret for the rest of the field and one line of its message. */
const FIELD_CLEARANCE = 48;

/** Scrolls a screen's content, and keeps the focused field above the keypad and the footer. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={Math.max(footerHeight - bottom, 0) + FIELD_CLEARANCE}
      style={layout.fill}
      contentContainerStyle={[layout.column, { paddingBottom: bottom + SPACING.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
