import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { type Segment, SegmentedControl } from '@/components/shared/SegmentedControl';
import { SPACING } from '@/theme/metrics';

interface Props<Value> {
  label: string;
  caption?: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SettingChoice<Value>({ label, caption, ...control }: Props<Value>): ReactElement {
  return (
    <View style={styles.setting}>
      <AppText variant="strong">{label}</AppText>
      <SegmentedControl accessibleName={label} {...control} />
      {caption !== undefined && (
        <AppText variant="label" color="secondaryText">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: SPACING.sm },
});
