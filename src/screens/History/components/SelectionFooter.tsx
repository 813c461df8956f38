import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ReportRows } from '@/components/report/ReportRows';
import { ShareButton } from '@/components/share/ShareButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { type Progress, ProgressBar } from '@/components/shared/ProgressBar';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { useDeleteEntries } from '@/hooks/useDeleteEntries';
import { useFormatter } from '@/hooks/useFormatter';
import { useScreenSize } from '@/hooks/useScreenSize';
import { calculateTotals } from '@/services/export/calculateTotals';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { SelectedEntries } from '../hooks/useEntrySelection';

/** The totals scroll beyond these heights. Each cuts a row in half, which shows that they do. */
const MAXIMUM_TOTALS_HEIGHT = 236;
const MAXIMUM_TOTALS_HEIGHT_WHEN_SHORT = 108;

interface Props {
  selectedEntries: SelectedEntries;
  progress: Progress | null;
  onDeleted: () => void;
}

export function SelectionFooter({ selectedEntries, progress, onDeleted }: Props): ReactElement {
  const formatter = useFormatter();
  const deleteEntries = useDeleteEntries();
  const maxHeight = useScreenSize().isShort
    ? MAXIMUM_TOTALS_HEIGHT_WHEN_SHORT
    : MAXIMUM_TOTALS_HEIGHT;
  const entries = useMemo(
    () => [...selectedEntries.values()].filter((entry) => entry !== undefined),
    [selectedEntries],
  );
  const totals = useMemo(() => calculateTotals(entries, formatter), [entries, formatter]);
  const isEmpty = selectedEntries.size === 0;

  function deleteSelection(): void {
    if (deleteEntries([...selectedEntries.keys()])) onDeleted();
  }

  function getRemark(): string | undefined {
    if (isEmpty) return 'Tap calculations to total, share or delete them.';
    if (entries.length < selectedEntries.size)
      return 'Unreadable entries are left out of totals and shares.';
    return totals.length === 0 ? 'Truck and grade results have nothing to total.' : undefined;
  }

  const remark = getRemark();
  return (
    <ScreenFooter>
      {progress && <ProgressBar label="Selecting…" {...progress} />}
      {!progress && totals.length > 0 && (
        <ScrollView persistentScrollbar style={{ maxHeight }} contentContainerStyle={styles.totals}>
          <ReportRows rows={totals} />
        </ScrollView>
      )}
      {!progress && remark !== undefined && (
        <AppText variant="label" color="secondaryText" style={layout.centeredText}>
          {remark}
        </AppText>
      )}
      <View style={layout.row}>
        <ActionButton
          label="Delete"
          icon="trash-can-outline"
          tone="destructiveTinted"
          isDisabled={isEmpty || progress !== null}
          onPress={deleteSelection}
          style={layout.fill}
        />
        <ShareButton entries={progress ? [] : entries} formatter={formatter} style={layout.fill} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  totals: { padding: SPACING.xs },
});
