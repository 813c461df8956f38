import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { SPACING } from '@/theme/metrics';

interface Props {
  text: string;
}

/** Says what the chips below it choose. */
export function PickerLabel({ text }: Props): ReactElement {
  return (
    <AppText variant="chip" color="secondaryText" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -SPACING.xs },
});
