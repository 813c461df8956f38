import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { AppText } from '@/components/shared/AppText';
import { layout } from '@/theme/layout';
import { FONTS, SPACING } from '@/theme/metrics';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import type { Drawing, Shape } from '@/types/drawing';

const MAXIMUM_DRAWING_WIDTH = 440;

function renderShape(shape: Shape, index: number, colors: Palette['drawing']): ReactElement {
  if (shape.kind === 'path') {
    return (
      <Path
        key={index}
        d={shape.data}
        fill={shape.fill ? colors[shape.fill] : 'none'}
        stroke={shape.stroke && colors[shape.stroke]}
        strokeWidth={shape.strokeWidth}
        strokeDasharray={shape.dashArray}
        strokeLinejoin="round"
      />
    );
  }
  const [x, y] = shape.position;
  return (
    <SvgText
      key={index}
      transform={`translate(${x} ${y}) rotate(${shape.rotation})`}
      textAnchor={shape.anchor}
      fontFamily={FONTS.semiBold}
      fontSize={shape.fontSize}
      fill={colors[shape.color]}
    >
      {shape.text}
    </SvgText>
  );
}

interface Props {
  drawing: Drawing;
}

export function DrawingView({ drawing }: Props): ReactElement {
  const { width, height, shapes, description, title, legend = [], caption } = drawing;
  const colors = usePalette().drawing;
  const accessibleName = caption ? `${description}. ${caption}` : description;
  return (
    <View accessible role="img" aria-label={accessibleName} style={styles.container}>
      {title !== undefined && (
        <AppText variant="chip" color="secondaryText">
          {title}
        </AppText>
      )}
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {shapes.map((shape, index) => renderShape(shape, index, colors))}
        </Svg>
      </View>
      {legend.length > 0 && (
        <View style={styles.legend}>
          {legend.map(({ label, color }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <AppText variant="label" color="secondaryText">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {caption !== undefined && (
        <AppText variant="label" color="secondaryText" style={layout.centeredText}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAXIMUM_DRAWING_WIDTH, alignSelf: 'center', gap: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 10 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
