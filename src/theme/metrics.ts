import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { input: 12, card: 20, sheet: 24, pill: 999 };

export const TOUCH_TARGET = 48;

/** Keeps a tablet's content at a readable width. */
export const MAXIMUM_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.5;

export const FONTS = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 36, letterSpacing: -1 },
  mainResult: { fontFamily: FONTS.bold, fontSize: 36, letterSpacing: -1, ...TABULAR },
  title: { fontFamily: FONTS.bold, fontSize: 24, letterSpacing: -0.5 },
  input: { fontFamily: FONTS.semiBold, fontSize: 22, ...TABULAR },
  heading: { fontFamily: FONTS.bold, fontSize: 18, letterSpacing: -0.3 },
  result: { fontFamily: FONTS.bold, fontSize: 17, ...TABULAR },
  button: { fontFamily: FONTS.semiBold, fontSize: 16 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15 },
  body: { fontFamily: FONTS.medium, fontSize: 15 },
  paragraph: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 14 },
  label: { fontFamily: FONTS.medium, fontSize: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text in pinned bars scales less than the content, which must keep room to scroll. */
export const PINNED_FONT_SCALE_LIMIT = 1.35;
