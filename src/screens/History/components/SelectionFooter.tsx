import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { ShareButton } from '@/components/share/ShareButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { type Progress, ProgressBar } from '@/components/shared/ProgressBar';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { useDeleteEntries } from '@/hooks/useDeleteEntries';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateTotals } from '@/services/export/calculateTotals';
import { layout } from '@/theme/layout';
import type { SelectedEntries } from '../hooks/useEntrySelection';
import { SelectionTotals } from './SelectionTotals';

interface Props {
  selectedEntries: SelectedEntries;
  progress: Progress | null;
  onDeleted: () => void;
}

export function SelectionFooter({ selectedEntries, progress, onDeleted }: Props): ReactElement {
  const formatter = useFormatter();
  const deleteEntries = useDeleteEntries();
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
        <SelectionTotals totals={totals} unitSystem={formatter.unitSystem} />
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
