import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { StakeTable } from '@/types/report';
import { StakeRow } from './StakeRow';

const INLINE_ROW_COUNT = 12;

interface Props {
  table: StakeTable;
}

/** Shows the first stakes. A longer table opens as a virtualized list. */
export function StakeTableView({ table }: Props): ReactElement {
  const [isListOpen, setListOpen] = useState(false);
  const closeList = (): void => setListOpen(false);
  const rowIndexes = Array.from({ length: table.rowCount }, (_, index) => index);
  const header = (
    <View style={styles.header}>
      <AppText variant="chip">Distance</AppText>
      <AppText variant="chip">Elevation</AppText>
    </View>
  );

  return (
    <>
      <View>
        {header}
        {rowIndexes.slice(0, INLINE_ROW_COUNT).map((index) => (
          <StakeRow key={index} table={table} index={index} />
        ))}
      </View>
      {table.rowCount > INLINE_ROW_COUNT && (
        <ActionButton
          label={`Show all ${table.rowCount} stakes`}
          tone="tinted"
          onPress={() => setListOpen(true)}
        />
      )}
      {isListOpen && (
        <Dialog
          title={`${table.rowCount} stakes`}
          hasOwnScroll
          onClose={closeList}
          actions={<ActionButton label="Close" onPress={closeList} style={layout.fill} />}
        >
          <FlatList
            data={rowIndexes}
            keyExtractor={String}
            initialNumToRender={24}
            ListHeaderComponent={header}
            renderItem={({ item }) => <StakeRow table={table} index={item} />}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.sm },
});
