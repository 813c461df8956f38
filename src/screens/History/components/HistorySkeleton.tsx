import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';

const ROW_OPACITIES = [1, 0.8, 0.55, 0.3];

export function HistorySkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading history" style={layout.column}>
      {ROW_OPACITIES.map((opacity) => (
        <SurfaceCard key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.shape, styles.icon]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.shortLine]} />
            <View style={[styles.shape, styles.longLine]} />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 18 },
  shape: { borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  icon: { width: 40, height: 40 },
  lines: { flex: 1, gap: SPACING.sm },
  shortLine: { width: '40%', height: 10 },
  longLine: { width: '70%', height: 16 },
}));
