import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePublishFooterHeight } from '@/hooks/useFooterHeight';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { PinnedTextScale } from './PinnedTextScale';

interface Props extends PropsWithChildren {
  fill?: 'card' | 'footer';
  contentStyle?: StyleProp<ViewStyle>;
}

/** The bar pinned to the bottom of a screen, within thumb reach. */
export function ScreenFooter({ fill = 'card', contentStyle, children }: Props): ReactElement {
  const { colors } = usePalette();
  const surface = { backgroundColor: colors[fill], boxShadow: `0 -2px 10px ${colors.shadow}` };
  const paddingBottom = useSafeAreaInsets().bottom;
  const publishHeight = usePublishFooterHeight();
  return (
    <View onLayout={publishHeight} style={[styles.footer, surface, { paddingBottom }]}>
      <View style={[layout.column, styles.content, contentStyle]}>
        <PinnedTextScale>{children}</PinnedTextScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { paddingVertical: SPACING.md },
});
