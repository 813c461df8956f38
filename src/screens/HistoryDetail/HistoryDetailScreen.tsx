import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { StatePanel } from '@/components/shared/StatePanel';
import { useDeleteEntries } from '@/hooks/useDeleteEntries';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { RouteParams } from '@/types/routes';
import { parseEntry } from '@/services/history/parseEntry';
import type { EntryRow } from '@/types/storage';
import { EntryDetail } from './components/EntryDetail';
import { useStoredEntry } from './hooks/useStoredEntry';

type Props = NativeStackScreenProps<RouteParams, 'HistoryDetail'>;

export function HistoryDetailScreen({ route }: Props): ReactElement {
  const { entryId, isNoteFocused = false } = route.params;
  const { goBack } = useScreenNavigation();
  const deleteEntries = useDeleteEntries();
  const lookup = useStoredEntry(entryId);
  // Keeps a deleted entry on screen while the screen slides away.
  const [deletedRow, setDeletedRow] = useState<EntryRow>();
  const row = deletedRow ?? (lookup.succeeded ? lookup.value : undefined);
  const entry = useMemo(() => row && parseEntry(row), [row]);

  function deleteEntry(): void {
    if (deletedRow || !deleteEntries([entryId])) return;
    setDeletedRow(row);
    goBack();
  }

  if (entry) {
    return <EntryDetail entry={entry} isNoteFocused={isNoteFocused} onDelete={deleteEntry} />;
  }
  return (
    <ScreenFrame title="Saved entry">
      {row ? (
        <StatePanel
          isProblem
          icon="file-alert-outline"
          title="This entry cannot be read"
          message={`It was saved as “${row.headline}”, and is kept until you delete it.`}
          actionLabel="Delete"
          actionTone="destructive"
          onAction={deleteEntry}
        />
      ) : (
        <StatePanel
          isProblem={!lookup.succeeded}
          icon="file-search-outline"
          title={lookup.succeeded ? 'No longer in history' : 'Could not read this entry'}
          message={
            lookup.succeeded
              ? 'It was deleted, or made room for a newer calculation.'
              : 'Nothing has been deleted. Go back and open it again.'
          }
          actionLabel="Go back"
          onAction={goBack}
        />
      )}
    </ScreenFrame>
  );
}
