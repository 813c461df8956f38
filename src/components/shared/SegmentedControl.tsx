import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import { Chip } from './Chip';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  accessibleName: string;
  segments: Segment<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** Returns a segment for each entry of `labelsByValue`. */
export function listSegments<Value extends string>(
  labelsByValue: Record<Value, string>,
): Segment<Value>[] {
  const values = Object.keys(labelsByValue) as Value[];
  return values.map((value) => ({ value, label: labelsByValue[value] }));
}

export function SegmentedControl<Value>(props: Props<Value>): ReactElement {
  const { accessibleName, segments, selectedValue, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibleName} style={styles.track}>
      {segments.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          tone="neutral"
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.background,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
}));
