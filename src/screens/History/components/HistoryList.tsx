import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStores } from '@/hooks/useAppStores';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { EntryRow } from '@/types/storage';
import { formatDay, isSameDay } from '@/utils/dates';
import type { SelectedEntries } from '../hooks/useEntrySelection';
import { HistoryRow } from './HistoryRow';

/** Lets the last row scroll clear of the Undo toast. */
const TOAST_CLEARANCE = 80;

interface Props {
  rows: EntryRow[];
  selectedEntries: SelectedEntries | null;
  onToggleRow: (row: EntryRow) => void;
  onEndReached: () => void;
}

export const HistoryList = memo(function HistoryList(props: Props): ReactElement {
  const { rows, selectedEntries, onToggleRow, onEndReached } = props;
  const { locale } = useAppStores();
  const paddingBottom = useSafeAreaInsets().bottom + TOAST_CLEARANCE;

  function getDayHeading(row: EntryRow, previousRow: EntryRow | undefined): string | undefined {
    const date = new Date(row.createdAt);
    if (previousRow && isSameDay(date, new Date(previousRow.createdAt))) return undefined;
    return formatDay(date, new Date(), locale);
  }

  return (
    <FlatList
      data={rows}
      extraData={selectedEntries}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <HistoryRow
          row={item}
          dayHeading={getDayHeading(item, rows[index - 1])}
          isSelected={selectedEntries?.has(item.id)}
          onToggle={onToggleRow}
        />
      )}
      onEndReached={onEndReached}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.column, { paddingTop: SPACING.xs, paddingBottom, gap: 0 }]}
    />
  );
});
