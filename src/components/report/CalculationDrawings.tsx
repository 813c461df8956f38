import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CALCULATORS } from '@/services/calculators';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import type { Calculation } from '@/types/calculation';
import type { Formatter } from '@/utils/formatter';
import { DrawingView } from './DrawingView';

interface Props {
  calculation: Calculation;
  formatter: Formatter;
}

export function CalculationDrawings({ calculation, formatter }: Props): ReactElement {
  const drawings = CALCULATORS[calculation.module].getDrawings(calculation, formatter);
  return (
    <View style={useStyles().drawings}>
      {drawings.map((drawing, index) => (
        <DrawingView key={index} drawing={drawing} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  drawings: {
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
