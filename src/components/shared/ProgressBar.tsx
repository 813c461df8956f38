import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';

export interface Progress {
  doneCount: number;
  totalCount: number;
}

interface Props extends Progress {
  label: string;
}

export function ProgressBar({ label, doneCount, totalCount }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round((doneCount / totalCount) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText color="secondaryText">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  bar: { height: 8, minWidth: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
