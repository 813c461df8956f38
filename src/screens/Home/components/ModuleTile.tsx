import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModuleArtwork } from '@/components/artwork/ModuleArtwork';
import { AppText } from '@/components/shared/AppText';
import { ModuleIcon } from '@/components/shared/ModuleIcon';
import { useCardStyle } from '@/components/shared/SurfaceCard';
import { Touchable } from '@/components/shared/Touchable';
import { CALCULATORS } from '@/services/calculators';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { ModuleId } from '@/types/calculation';

const TAGLINES: Record<ModuleId, string> = {
  asphalt: 'Tons, loads and yield',
  base: 'Stone and gravel',
  truck: 'Cycles and trucks',
  trench: 'Dig, bed, backfill',
  grade: 'Slope, rise and run',
};

interface Props {
  module: ModuleId;
  /** A featured tile spans both columns. */
  isFeatured: boolean;
  /** Draws the tile as one row of a list. */
  isRow: boolean;
  onPress: () => void;
}

export function ModuleTile({ module, isFeatured, isRow, onPress }: Props): ReactElement {
  const cardStyle = useCardStyle();
  const { title } = CALCULATORS[module];
  const caption = (
    <View style={isRow && layout.fill}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="label" color="secondaryText">
        {TAGLINES[module]}
      </AppText>
    </View>
  );

  function renderContent(): ReactElement {
    if (isRow) {
      return (
        <View style={[layout.row, layout.fill]}>
          {caption}
          <ModuleArtwork module={module} style={styles.rowArtwork} />
        </View>
      );
    }
    if (isFeatured) {
      return (
        <View style={styles.spread}>
          <View style={styles.featuredText}>
            <ModuleIcon module={module} />
            {caption}
          </View>
          <ModuleArtwork module={module} style={styles.featuredArtwork} />
        </View>
      );
    }
    return (
      <>
        <View style={styles.spread}>
          <ModuleIcon module={module} />
          <ModuleArtwork module={module} style={styles.artwork} />
        </View>
        {caption}
      </>
    );
  }

  return (
    <Touchable
      role="button"
      aria-label={title}
      accessibilityHint={TAGLINES[module]}
      onPress={onPress}
      style={[
        cardStyle,
        styles.tile,
        (isFeatured || isRow) && styles.fullWidth,
        isRow && styles.row,
      ]}
    >
      {renderContent()}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.xs },
  fullWidth: { flexBasis: '100%' },
  row: { paddingVertical: 7 },
  spread: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  artwork: { flex: 1, maxWidth: 150, aspectRatio: 1.5, alignSelf: 'center' },
  rowArtwork: { width: 70, height: 42 },
  featuredText: { justifyContent: 'space-between', gap: SPACING.md },
  featuredArtwork: { flex: 1, maxWidth: 280, aspectRatio: 1.77, alignSelf: 'center' },
});
