import { useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePublishFooterHeight } from '@/hooks/useFooterHeight';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { FontScaleLimit } from './FontScaleLimit';

interface Props extends PropsWithChildren {
  fill?: 'card' | 'footer';
  /** Keeps the footer above the keypad, which otherwise covers it. */
  isSticky?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The bar pinned to the bottom of a screen, within thumb reach. */
export function ScreenFooter(props: Props): ReactElement {
  const { fill = 'card', isSticky = false, contentStyle, children } = props;
  const { colors } = usePalette();
  const surface = {
    backgroundColor: colors[fill],
    boxShadow: `0 -1px 0 ${colors.divider}, 0 -2px 10px ${colors.shadow}`,
  };
  const paddingBottom = useSafeAreaInsets().bottom;
  const publishHeight = usePublishFooterHeight();
  const isFocused = useIsFocused();
  return (
    <KeyboardStickyView enabled={isSticky} offset={{ opened: paddingBottom }}>
      {/* Android's navigation buttons lie over this fill, which is dark in both themes. */}
      {fill === 'footer' && isFocused && <NavigationBar style="light" />}
      <View onLayout={publishHeight} style={[styles.footer, surface, { paddingBottom }]}>
        <View style={[layout.column, styles.content, contentStyle]}>
          <FontScaleLimit>{children}</FontScaleLimit>
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { paddingVertical: SPACING.md },
});
