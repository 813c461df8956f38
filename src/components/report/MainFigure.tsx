import { type ReactElement, useMemo } from 'react';
import { AppText } from '@/components/shared/AppText';
import { useScreenSize } from '@/hooks/useScreenSize';
import { PINNED_FONT_SCALE_LIMIT, TYPOGRAPHY } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import type { Figure } from '@/types/report';
import { allowGroupBreaks, getUnitSeparator } from '@/utils/text';
import { estimateTextWidth } from '@/utils/textWidth';

const MINIMUM_FONT_SIZE = 16;
const MINIMUM_UNIT_SIZE = 13;
const UNIT_SIZE_RATIO = 0.55;

interface Props {
  figure: Figure;
  /** The figure shrinks to fit this width, and wraps only when it is at its smallest. */
  availableWidth: number;
  maximumSize?: number;
  color: ColorName;
  unitColor: ColorName;
}

export function MainFigure(props: Props): ReactElement {
  const {
    figure,
    availableWidth,
    maximumSize = TYPOGRAPHY.mainResult.fontSize,
    color,
    unitColor,
  } = props;
  const fontScale = Math.min(useScreenSize().fontScale, PINNED_FONT_SCALE_LIMIT);
  const unitText = getUnitSeparator(figure.unit) + figure.unit;
  const widthPerFontSize =
    estimateTextWidth(figure.text, fontScale) +
    estimateTextWidth(unitText, fontScale * UNIT_SIZE_RATIO);
  const fittedSize = Math.min(availableWidth / widthPerFontSize, maximumSize);
  const fontSize = Math.max(fittedSize, MINIMUM_FONT_SIZE);
  const sizeStyles = useMemo(
    () => ({
      figure: { flexShrink: 1, fontSize, letterSpacing: -fontSize / maximumSize },
      unit: { fontSize: Math.max(fontSize * UNIT_SIZE_RATIO, MINIMUM_UNIT_SIZE), letterSpacing: 0 },
    }),
    [fontSize, maximumSize],
  );
  return (
    <AppText
      testID="main-result"
      variant="mainResult"
      color={color}
      maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
      style={sizeStyles.figure}
    >
      {allowGroupBreaks(figure.text)}
      <AppText variant="strong" color={unitColor} style={sizeStyles.unit}>
        {unitText}
      </AppText>
    </AppText>
  );
}
