import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { useAppStores } from '@/hooks/useAppStores';
import { useDeleteEntries } from '@/hooks/useDeleteEntries';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { SPACING } from '@/theme/metrics';
import type { EntryRow } from '@/types/storage';
import { DELETE_ACTION_WIDTH, DeleteAction } from './DeleteAction';
import { EntryCard } from './EntryCard';

interface Props {
  row: EntryRow;
  /** Set on the first row of a day. */
  dayHeading: string | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (row: EntryRow) => void;
}

export const HistoryRow = memo(function HistoryRow(props: Props): ReactElement {
  const { row, dayHeading, isSelected, onToggle } = props;
  const { services } = useAppStores();
  const { openScreen } = useScreenNavigation();
  const deleteEntries = useDeleteEntries();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A swipe can also end in a press, which must not open the entry.
  const isSwipingRef = useRef(false);
  const isSelecting = isSelected !== undefined;

  function deleteRow(): void {
    if (!deleteEntries([row.id])) swipeableRef.current?.close();
  }

  function pressRow(): void {
    if (isSwipingRef.current) return;
    if (isSelecting) onToggle(row);
    else openScreen('HistoryDetail', { entryId: row.id });
  }

  function selectRow(): void {
    if (isSwipingRef.current) return;
    services.playHaptic('light');
    onToggle(row);
  }

  return (
    <View style={styles.row}>
      {dayHeading !== undefined && <SectionHeading title={dayHeading} />}
      <ReanimatedSwipeable
        ref={swipeableRef}
        enabled={!isSelecting}
        rightThreshold={DELETE_ACTION_WIDTH * 0.8}
        // A rightward drag is left to the iOS back gesture.
        dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
        renderRightActions={() => <DeleteAction />}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableClose={() => (isSwipingRef.current = false)}
        onSwipeableWillOpen={deleteRow}
        containerStyle={styles.swipeable}
      >
        <EntryCard
          row={row}
          isSelected={isSelected}
          onPress={pressRow}
          onSelect={selectRow}
          onDelete={deleteRow}
        />
      </ReanimatedSwipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingBottom: 10 },
  swipeable: { overflow: 'visible' },
});
