import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import type { ReportRow } from '@/types/report';
import { joinFigure } from '@/utils/text';
import { FigureText } from './FigureText';

interface Props {
  rows: ReportRow[];
}

/** Labelled values. A value moves under its label when the two do not fit one line. */
export function ReportRows({ rows }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {rows.map(({ label, caption, figure, alternate }, index) => (
        <View key={label} accessible style={[styles.row, index > 0 && styles.divided]}>
          <View style={styles.label}>
            <AppText color="secondaryText">{label}</AppText>
            {caption !== undefined && (
              <AppText variant="label" color="secondaryText" style={styles.caption}>
                {caption}
              </AppText>
            )}
          </View>
          <View style={styles.values}>
            {alternate && (
              <AppText variant="label" color="secondaryText" style={styles.value}>
                {joinFigure(alternate)}
              </AppText>
            )}
            {alternate && <View style={styles.dot} />}
            <FigureText figure={figure} style={styles.value} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginVertical: -SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 11,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { flexShrink: 1 },
  caption: { fontSize: 12 },
  values: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  value: { flexShrink: 1, textAlign: 'right' },
  dot: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.inputBorder },
}));
