import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { CALCULATORS } from '@/services/calculators';
import { layout } from '@/theme/layout';
import { useSession } from '../hooks/useSession';
import { PlanHaulButton } from './PlanHaulButton';

/** A calculator's links to other screens, and its footnote. */
export function CalculatorLinks(): ReactElement {
  const { module } = useSession();
  const { openScreen } = useScreenNavigation();
  const { footnote } = CALCULATORS[module].report;
  return (
    <>
      <View style={layout.wrappingRow}>
        {module === 'trench' && <PlanHaulButton />}
        <ActionButton
          label="Formulas"
          icon="function-variant"
          tone="card"
          onPress={() => openScreen('Formulas', { module })}
          style={layout.grow}
        />
      </View>
      {footnote !== undefined && (
        <AppText variant="label" color="secondaryText" style={layout.centeredText}>
          {footnote}
        </AppText>
      )}
    </>
  );
}
