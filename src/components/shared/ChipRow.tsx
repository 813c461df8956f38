import { createContext, type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '@/theme/layout';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { CARD_PADDING } from './SurfaceCard';
import { Touchable } from './Touchable';

/** The `onLayout` handler with which a checked chip asks its row to scroll it into view. */
export const RevealChipContext = createContext<((event: LayoutChangeEvent) => void) | undefined>(
  undefined,
);

/** A chip that ends beyond this is out of view on the narrowest phone. */
const VISIBLE_WIDTH = 300;
/** The chevron's target is its own width plus the faded strip beside it. */
const FADE_WIDTH = 16;

interface Props extends PropsWithChildren {
  /** What the row lies on. The chips scroll through its padding to its edge. */
  surface: 'card' | 'background';
}

/** A scrolling row. A chevron marks hidden chips, because the last visible one can end flush. */
export function ChipRow({ surface, children }: Props): ReactElement {
  const backgroundColor = usePalette().colors[surface];
  const padding = surface === 'card' ? CARD_PADDING : SCREEN_PADDING;
  const [hasHiddenChips, setHasHiddenChips] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ rowWidth: Infinity, contentWidth: 0, scrollOffset: 0 });

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { rowWidth, contentWidth, scrollOffset } = Object.assign(metricsRef.current, changes);
    setHasHiddenChips(contentWidth - padding > rowWidth + scrollOffset);
  }

  function scrollForward(): void {
    const { scrollOffset, rowWidth } = metricsRef.current;
    scrollViewRef.current?.scrollTo({ x: scrollOffset + rowWidth - 2 * TOUCH_TARGET });
  }

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.x + layout.width < VISIBLE_WIDTH) return;
    scrollViewRef.current?.scrollTo({ x: layout.x - VISIBLE_WIDTH / 2, animated: false });
  }

  return (
    <View style={{ marginHorizontal: -padding }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ rowWidth: nativeEvent.layout.width })}
        onContentSizeChange={(contentWidth) => updateMetrics({ contentWidth })}
        onScroll={({ nativeEvent }) => updateMetrics({ scrollOffset: nativeEvent.contentOffset.x })}
        contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
      >
        <RevealChipContext value={revealChip}>{children}</RevealChipContext>
      </ScrollView>
      {hasHiddenChips && (
        <Touchable
          role="button"
          aria-label="Show more"
          hitSlop={{ left: FADE_WIDTH }}
          onPress={scrollForward}
          style={[styles.chevron, { backgroundColor, boxShadow: `-8px 0 8px ${backgroundColor}` }]}
        >
          <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm },
  chevron: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET - FADE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
