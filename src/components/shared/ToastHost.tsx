import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useFooterHeight } from '@/hooks/useFooterHeight';
import { SPACING } from '@/theme/metrics';

/** Draws toasts at app level, above the keypad and the footer. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // Both the footer and the keypad include the bottom inset, which counts once.
  const footerContentHeight = Math.max(useFooterHeight() - bottom, 0);
  const offset = Math.max(keyboardHeight, bottom) + footerContentHeight + SPACING.md;
  return <Toaster position="bottom-center" offset={offset} fullWindowOverlay={false} />;
}
