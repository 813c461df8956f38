import { type ReactElement, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '@/components/shared/ActionButton';
import { Chip } from '@/components/shared/Chip';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { StatePanel } from '@/components/shared/StatePanel';
import { useAppStores } from '@/hooks/useAppStores';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { formatCount } from '@/utils/formatCount';
import { ClearAllButton } from './components/ClearAllButton';
import { HistoryFilters } from './components/HistoryFilters';
import { HistoryList } from './components/HistoryList';
import { HistorySkeleton } from './components/HistorySkeleton';
import { SelectionFooter } from './components/SelectionFooter';
import { StorageProblem } from './components/StorageProblem';
import { NO_FILTER } from './historyListStore';
import { useEntrySelection } from './hooks/useEntrySelection';
import { useHistoryList } from './hooks/useHistoryList';

export function HistoryScreen(): ReactElement {
  const { storageStore, locale } = useAppStores();
  const { goHome } = useScreenNavigation();
  const storageStatus = useStore(storageStore, (state) => state.status);
  const list = useHistoryList();
  // Deferred, so that a search keystroke shows before its rows mount.
  const rows = useDeferredValue(list.rows);
  const selection = useEntrySelection();
  const { selectedEntries } = selection;

  function renderContent(): ReactElement {
    if (storageStatus === 'opening') return <HistorySkeleton />;
    if (list.hasFailed) return <StorageProblem onRetryRead={list.reloadRows} />;
    if (list.entryCount === 0) {
      return (
        <StatePanel
          icon="history"
          title="No calculations yet"
          message="A result is kept here when you tap Save or leave its calculator."
          actionLabel="Go to Home"
          onAction={goHome}
        />
      );
    }
    return (
      <>
        <HistoryFilters filter={list.filter} onChange={list.setFilter} />
        {list.rows.length > 0 ? (
          <HistoryList
            rows={rows}
            selectedEntries={selectedEntries}
            onToggleRow={selection.toggleRow}
            onEndReached={list.loadNextPage}
          />
        ) : (
          <StatePanel
            icon="magnify"
            title="No matches"
            message="Search looks in notes. Try other words, or another calculator."
            actionLabel="Show all"
            onAction={() => list.setFilter(NO_FILTER)}
          />
        )}
      </>
    );
  }

  const hasEntries = !list.hasFailed && list.entryCount > 0;
  const browsingHeader = {
    title: 'History',
    trailingActions: hasEntries && (
      <>
        <Chip label="Select" onPress={selection.startSelection} />
        <ClearAllButton entryCount={list.entryCount} />
      </>
    ),
  };
  const selectingHeader = selectedEntries && {
    title: `${formatCount(selectedEntries.size, locale)} selected`,
    leadingAction: (
      <ActionButton
        label="Cancel selection"
        icon="close"
        tone="card"
        isIconOnly
        onPress={selection.endSelection}
      />
    ),
    trailingActions:
      selectedEntries.size === list.entryCount ? (
        <Chip label="Select none" onPress={selection.startSelection} />
      ) : (
        <Chip label="Select all" onPress={() => selection.selectAll(list.filter)} />
      ),
  };

  return (
    <ScreenFrame {...(selectingHeader ?? browsingHeader)}>
      {renderContent()}
      {selectedEntries && (
        <SelectionFooter
          selectedEntries={selectedEntries}
          progress={selection.progress}
          onDeleted={selection.endSelection}
        />
      )}
    </ScreenFrame>
  );
}
