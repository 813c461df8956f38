import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReportRows } from '@/components/report/ReportRows';
import { ShareButton } from '@/components/share/ShareButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { type Progress, ProgressBar } from '@/components/shared/ProgressBar';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { useDeleteEntries } from '@/hooks/useDeleteEntries';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateTotals } from '@/services/export/calculateTotals';
import { layout } from '@/theme/layout';
import { PINNED_FONT_SCALE_LIMIT, SPACING } from '@/theme/metrics';
import type { SelectedEntries } from '../hooks/useEntrySelection';

/** The totals scroll beyond this fraction of the screen's height. */
const TOTALS_HEIGHT_RATIO = 0.22;

interface Props {
  selectedEntries: SelectedEntries;
  progress: Progress | null;
  onDeleted: () => void;
}

export function SelectionFooter({ selectedEntries, progress, onDeleted }: Props): ReactElement {
  const formatter = useFormatter();
  const deleteEntries = useDeleteEntries();
  const maxHeight = useWindowDimensions().height * TOTALS_HEIGHT_RATIO;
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
        <AppText
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
          style={layout.centeredText}
        >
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
