import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { type TextVariant, TYPOGRAPHY } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { createThemedStyles } from '@/theme/usePalette';
import { useFontScaleLimit } from './FontScaleLimit';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** It is memoized, so that a keystroke skips the labels and units around a changed number. */
export const AppText = memo(function AppText(props: Props): ReactElement {
  const { variant = 'body', color = 'text', style, maxFontSizeMultiplier, ...textProps } = props;
  const colorStyles = useColorStyles();
  const inheritedLimit = useFontScaleLimit();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? inheritedLimit}
      style={[variantStyles[variant], colorStyles[color], style]}
    />
  );
});

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useColorStyles = createThemedStyles((colors): Record<string, TextStyle> =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
