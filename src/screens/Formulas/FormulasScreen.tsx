import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { ChipRow } from '@/components/shared/ChipRow';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import type { RouteParams } from '@/types/routes';
import { CALCULATORS, MODULE_IDS } from '@/services/calculators';
import { FORMULAS } from '@/services/reference';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { ModuleId } from '@/types/calculation';
import { AboutCards } from './components/AboutCards';
import { FormulaCard } from './components/FormulaCard';

type Topic = ModuleId | 'about';

type Props = NativeStackScreenProps<RouteParams, 'Formulas'>;

const TOPICS: Topic[] = ['about', ...MODULE_IDS];

export function FormulasScreen({ route }: Props): ReactElement {
  const { module } = route.params;
  const [topic, setTopic] = useState<Topic>(module ?? 'about');
  return (
    <ScreenFrame title={module ? `${CALCULATORS[module].title} formulas` : 'About / formulas'}>
      {!module && (
        <View style={[layout.column, styles.topics]}>
          <ChipRow surface="background">
            {TOPICS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={value === 'about' ? 'About' : CALCULATORS[value].title}
                isChecked={value === topic}
                onPress={() => setTopic(value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ScreenScrollView key={topic}>
        {topic === 'about' ? (
          <AboutCards />
        ) : (
          FORMULAS[topic].map((formula) => <FormulaCard key={formula.title} formula={formula} />)
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  topics: { paddingBottom: SPACING.md },
});
