import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { UnitChip } from '@/components/shared/UnitChip';
import { useAppStores } from '@/hooks/useAppStores';
import type { RouteParams } from '@/types/routes';
import { CALCULATORS } from '@/services/calculators';
import { findOpeningFieldKey } from '@/services/drafts/findOpeningFieldKey';
import { CalculatorSessionContext, createCalculatorSession } from './calculatorSession';
import { CalculatorFooter } from './components/CalculatorFooter';
import { CalculatorLinks } from './components/CalculatorLinks';
import { GradeLabelPicker } from './components/choices/GradeLabelPicker';
import { MaterialPicker } from './components/choices/MaterialPicker';
import { FormCard } from './components/FormCard';
import { ResultCard } from './components/ResultCard';
import { useAutoSave, useBlurOnKeypadHide, useKeepScreenOn } from './hooks/useCalculatorLifecycle';
import { LiveReportProvider } from './hooks/useLiveReport';

type Props = NativeStackScreenProps<RouteParams, 'Calculator'>;

export function CalculatorScreen({ route }: Props): ReactElement {
  const { module } = route.params;
  const stores = useAppStores();
  const [session] = useState(() => {
    const newSession = createCalculatorSession(module, stores);
    const openingKey = findOpeningFieldKey(newSession.getDraft());
    if (openingKey) newSession.focusField(openingKey);
    return newSession;
  });
  useAutoSave(module);
  useKeepScreenOn();
  useBlurOnKeypadHide();

  return (
    <CalculatorSessionContext value={session}>
      <ScreenFrame title={CALCULATORS[module].title} trailingActions={<UnitChip />}>
        <ScreenScrollView>
          <LiveReportProvider>
            {module === 'base' && <MaterialPicker />}
            <FormCard />
            <ResultCard />
          </LiveReportProvider>
          {module === 'grade' && <GradeLabelPicker />}
          <CalculatorLinks />
        </ScreenScrollView>
        <CalculatorFooter />
      </ScreenFrame>
    </CalculatorSessionContext>
  );
}
