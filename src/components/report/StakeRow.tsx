import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import type { StakeTable } from '@/types/report';
import { joinFigure } from '@/utils/text';
import { FigureText } from './FigureText';

interface Props {
  table: StakeTable;
  index: number;
}

export function StakeRow({ table, index }: Props): ReactElement {
  const styles = useStyles();
  const { distance, elevation } = table.getRow(index);
  return (
    <View
      accessible
      aria-label={`Stake at ${joinFigure(distance)}, elevation ${joinFigure(elevation)}`}
      style={[styles.row, index % 2 === 0 && styles.shaded]}
    >
      <AppText color="secondaryText">{joinFigure(distance)}</AppText>
      <FigureText figure={elevation} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  shaded: { backgroundColor: colors.background },
}));
