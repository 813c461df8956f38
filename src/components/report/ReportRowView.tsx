import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useScreenSize } from '@/hooks/useScreenSize';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import type { ReportRow } from '@/types/report';
import { allowGroupBreaks, joinFigure } from '@/utils/text';
import { FigureText } from './FigureText';

/** The screen width that one character of a row takes on average, padding included. */
const WIDTH_PER_CHARACTER = 10.5;
/** A shorter label still takes its flex basis. */
const MINIMUM_LABEL_LENGTH = 11;

interface Props {
  row: ReportRow;
  hasDivider: boolean;
}

/** A labelled value. Its alternate moves under it, then it moves under its label, to fit. */
export function ReportRowView({ row, hasDivider }: Props): ReactElement {
  const { label, caption, figure, alternate } = row;
  const styles = useStyles();
  const { width, fontScale, hasLargeText } = useScreenSize();
  const alternateText = alternate ? joinFigure(alternate) : '';
  const labelLength = Math.max(label.length, MINIMUM_LABEL_LENGTH);
  const characterCount = labelLength + alternateText.length + joinFigure(figure).length;
  const isStacked = characterCount * WIDTH_PER_CHARACTER * fontScale > width;

  return (
    <View accessible style={[styles.row, hasDivider && styles.divided]}>
      <View style={[styles.label, !hasLargeText && styles.wrappingLabel]}>
        <AppText color="secondaryText">{label}</AppText>
        {caption !== undefined && (
          <AppText variant="label" color="secondaryText" style={styles.caption}>
            {caption}
          </AppText>
        )}
      </View>
      <View style={[styles.values, !isStacked && styles.inlineValues]}>
        <FigureText figure={figure} style={styles.value} />
        {alternate && !isStacked && <View style={styles.dot} />}
        {alternate && (
          <AppText variant="label" color="secondaryText" style={styles.value}>
            {allowGroupBreaks(alternateText)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 11,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { flexGrow: 1, flexShrink: 1 },
  // A long label wraps beside its value until it is down to this basis.
  wrappingLabel: { flexBasis: '35%' },
  caption: { fontSize: 12 },
  values: { flexShrink: 1, marginLeft: 'auto' },
  inlineValues: { flexDirection: 'row-reverse', alignItems: 'center', gap: 6 },
  value: { textAlign: 'right' },
  dot: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.inputBorder },
}));
