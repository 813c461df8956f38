import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import type { FormulaEntry } from '@/services/reference/types';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import { bindUnits } from '@/utils/text';

interface Props {
  formula: FormulaEntry;
}

export function FormulaCard({ formula }: Props): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceCard>
      <AppText role="heading" variant="heading">
        {formula.title}
      </AppText>
      <View style={styles.equations}>
        {formula.equations.map((equation) => (
          <AppText key={equation} variant="strong" color="accent">
            {equation}
          </AppText>
        ))}
      </View>
      <AppText variant="paragraph" color="secondaryText">
        {bindUnits(formula.terms)}
      </AppText>
      <AppText variant="paragraph">
        <AppText variant="strong">Example. </AppText>
        {bindUnits(formula.example)}
      </AppText>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  equations: {
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentTint,
  },
}));
