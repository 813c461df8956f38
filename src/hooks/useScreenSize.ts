import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MINIMUM_WIDTH = 315;
const NARROW_WIDTH_LIMIT = 350;
const LARGE_FONT_SCALE = 1.3;
const SHORT_HEIGHT_LIMIT = 620;

interface ScreenSize {
  width: number;
  height: number;
  fontScale: number;
  /** True when two columns do not fit: a narrow phone, or large text. */
  isNarrow: boolean;
  /** True when pinned bars must shrink to leave room for the content. */
  isShort: boolean;
  hasLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isNarrow: width < NARROW_WIDTH_LIMIT || width / fontScale < TWO_COLUMN_MINIMUM_WIDTH,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
    isShort: height / fontScale < SHORT_HEIGHT_LIMIT,
  };
}
