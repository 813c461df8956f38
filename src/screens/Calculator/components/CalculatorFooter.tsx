import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { useScreenSize } from '@/hooks/useScreenSize';
import { layout, SCREEN_PADDING } from '@/theme/layout';
import { MAXIMUM_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useFocus } from '../hooks/useSession';
import { COMPACT_ACTIONS_WIDTH, FooterActions } from './FooterActions';
import { KeypadRow } from './KeypadRow';
import { MainResult } from './MainResult';

/** The main result and the actions. While the keypad is open they collapse to one row. */
export function CalculatorFooter(): ReactElement {
  const { width, isShort } = useScreenSize();
  const hasFocus = useFocus((state) => state.focusedKey !== null);
  // The keypad stays visible while the focus passes between fields, so the footer does not flicker.
  const isTyping = useKeyboardState((state) => state.isVisible) || hasFocus;
  const isCompact = isTyping || isShort;
  const contentWidth = Math.min(width, MAXIMUM_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const resultWidth = isCompact ? contentWidth - COMPACT_ACTIONS_WIDTH : contentWidth;

  return (
    <ScreenFooter fill="footer" isSticky contentStyle={isCompact && styles.compactContent}>
      <View style={isCompact ? layout.row : styles.stack}>
        <MainResult isCompact={isCompact} availableWidth={resultWidth} />
        <FooterActions isCompact={isCompact} />
      </View>
      {isTyping && <KeypadRow />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  compactContent: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md, gap: SPACING.sm },
  stack: { gap: 10 },
});
