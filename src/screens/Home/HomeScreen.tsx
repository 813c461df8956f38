import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArtworkColors } from '@/components/artwork/useArtworkColors';
import { ActionButton } from '@/components/shared/ActionButton';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useScreenSize } from '@/hooks/useScreenSize';
import { MODULE_IDS } from '@/services/calculators';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { HomeBanner } from './components/HomeBanner';
import { ModuleTile } from './components/ModuleTile';

/** On a shorter screen the grid's last row is hidden, so the tiles form a list. */
const MINIMUM_GRID_HEIGHT = 700;

export function HomeScreen(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const { isNarrow, height } = useScreenSize();
  const isList = isNarrow || height < MINIMUM_GRID_HEIGHT;
  const statusBarStyle = {
    height: useSafeAreaInsets().top,
    backgroundColor: useArtworkColors().sky,
  };
  return (
    <View style={layout.fill}>
      <View style={statusBarStyle} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <HomeBanner />
        <View style={[layout.column, styles.tiles, isList && styles.list]}>
          {MODULE_IDS.map((module, index) => (
            <ModuleTile
              key={module}
              module={module}
              isFeatured={index === 0}
              isRow={isList}
              onPress={() => openScreen('Calculator', { module })}
            />
          ))}
        </View>
      </ScrollView>
      <ScreenFooter contentStyle={layout.row}>
        <ActionButton
          label="History"
          icon="history"
          onPress={() => openScreen('History')}
          style={layout.fill}
        />
        <ActionButton
          label="Settings"
          icon="cog-outline"
          tone="neutral"
          onPress={() => openScreen('Settings')}
          style={layout.fill}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.md },
  list: { gap: SPACING.sm },
  tiles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    marginTop: -SPACING.lg,
  },
});
