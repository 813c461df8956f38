import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type TextVariant, TYPOGRAPHY } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { useFontScaleLimit } from './PinnedTextScale';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props): ReactElement {
  const { colors } = usePalette();
  const inheritedLimit = useFontScaleLimit();
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={props.maxFontSizeMultiplier ?? inheritedLimit}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
