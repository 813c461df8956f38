import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { AppText } from './AppText';

interface Props {
  label: string;
  note: string | undefined;
  color: ColorName;
}

/** The top line of an InputBox. Screen readers get it from the input's own name. */
export const InputLabel = memo(function InputLabel({ label, note, color }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {note !== undefined && (
        <AppText variant="label" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  note: { fontSize: 11 },
});
