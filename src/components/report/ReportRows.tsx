import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import type { ReportRow } from '@/types/report';
import { ReportRowView } from './ReportRowView';

interface Props {
  rows: ReportRow[];
}

export function ReportRows({ rows }: Props): ReactElement {
  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <ReportRowView key={row.label} row={row} hasDivider={index > 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -SPACING.sm },
});
