import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePublishFooterHeight } from '@/hooks/useFooterHeight';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props extends PropsWithChildren {
  fill?: 'card' | 'footer';
  contentStyle?: StyleProp<ViewStyle>;
}

/** The bar pinned to the bottom of a screen, within thumb reach. */
export function ScreenFooter({ fill = 'card', contentStyle, children }: Props): ReactElement {
  const backgroundColor = usePalette().colors[fill];
  const paddingBottom = useSafeAreaInsets().bottom;
  const publishHeight = usePublishFooterHeight();
  return (
    <View onLayout={publishHeight} style={[styles.footer, { backgroundColor, paddingBottom }]}>
      <View style={[layout.column, styles.content, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { paddingVertical: SPACING.md },
});
