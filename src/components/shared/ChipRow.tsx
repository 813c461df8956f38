import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useRef,
  useState,
} from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useScreenSize } from '@/hooks/useScreenSize';
import { layout, SCREEN_PADDING } from '@/theme/layout';
import { MAXIMUM_CONTENT_WIDTH, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { ScrollChevron } from './ScrollChevron';
import { CARD_PADDING } from './SurfaceCard';

/** Lets a checked chip ask its row to scroll it into view. */
export const RevealChipContext = createContext<((chip: LayoutRectangle) => void) | null>(null);

interface Props extends PropsWithChildren {
  /** What the row lies on. The chips scroll through its padding to its edge. */
  surface: 'card' | 'background';
}

/** A row that scrolls on a phone and wraps on a tablet. */
export function ChipRow({ surface, children }: Props): ReactElement {
  const backgroundColor = usePalette().colors[surface];
  const { width } = useScreenSize();
  const padding = surface === 'card' ? CARD_PADDING : SCREEN_PADDING;
  const rowWidth = surface === 'card' ? width - 2 * SCREEN_PADDING : width;
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  const revealChip = useCallback(
    (chip: LayoutRectangle) => {
      const isVisibleUnscrolled = chip.x + chip.width <= rowWidth - TOUCH_TARGET;
      const centeredOffset = chip.x - (rowWidth - chip.width) / 2;
      scrollViewRef.current?.scrollTo({
        x: isVisibleUnscrolled ? 0 : centeredOffset,
        animated: false,
      });
    },
    [rowWidth],
  );

  function scrollByPage(direction: 1 | -1): void {
    scrollViewRef.current?.scrollTo({
      x: scrollOffset + direction * (rowWidth - 2 * TOUCH_TARGET),
    });
  }

  if (width >= MAXIMUM_CONTENT_WIDTH) return <View style={layout.wrappingRow}>{children}</View>;
  return (
    <View style={{ marginHorizontal: -padding }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
      >
        <RevealChipContext value={revealChip}>{children}</RevealChipContext>
      </ScrollView>
      {scrollOffset > padding && (
        <ScrollChevron
          side="left"
          backgroundColor={backgroundColor}
          onPress={() => scrollByPage(-1)}
        />
      )}
      {contentWidth - scrollOffset - rowWidth > padding && (
        <ScrollChevron
          side="right"
          backgroundColor={backgroundColor}
          onPress={() => scrollByPage(1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6 },
});
