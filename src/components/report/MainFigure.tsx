import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useScreenSize } from '@/hooks/useScreenSize';
import { PINNED_FONT_SCALE_LIMIT, TYPOGRAPHY } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import type { Figure } from '@/types/report';
import { fitFontSize } from '@/utils/fitFontSize';
import { getUnitSeparator } from '@/utils/text';

const MINIMUM_FONT_SIZE = 16;
const UNIT_SIZE_RATIO = 0.55;

interface Props {
  figure: Figure;
  /** The figure shrinks to fit this width, and wraps only when it is at its smallest. */
  availableWidth: number;
  color: ColorName;
  unitColor: ColorName;
}

export function MainFigure({ figure, availableWidth, color, unitColor }: Props): ReactElement {
  const fontScale = Math.min(useScreenSize().fontScale, PINNED_FONT_SCALE_LIMIT);
  const unitText = getUnitSeparator(figure.unit) + figure.unit;
  const characterCount = figure.text.length + unitText.length * UNIT_SIZE_RATIO;
  const maximumSize = TYPOGRAPHY.mainResult.fontSize;
  const fittedSize = fitFontSize(characterCount, availableWidth / fontScale, maximumSize);
  const fontSize = Math.max(fittedSize, MINIMUM_FONT_SIZE);
  return (
    <AppText
      testID="main-result"
      variant="mainResult"
      color={color}
      maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
      style={[styles.figure, { fontSize, letterSpacing: -fontSize / maximumSize }]}
    >
      {figure.text}
      <AppText
        variant="strong"
        color={unitColor}
        style={[styles.unit, { fontSize: Math.max(fontSize * UNIT_SIZE_RATIO, 13) }]}
      >
        {unitText}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  unit: { letterSpacing: 0 },
});
