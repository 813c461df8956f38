import { type ReactElement, useState } from 'react';
import { ActionButton } from '@/components/shared/ActionButton';
import { Chip } from '@/components/shared/Chip';
import { ConfirmationDialog } from '@/components/shared/ConfirmationDialog';
import { showErrorToast, showToast } from '@/components/shared/toasts';
import { useAppStores } from '@/hooks/useAppStores';
import { useScreenSize } from '@/hooks/useScreenSize';
import { formatCalculationCount } from '@/utils/formatCount';

interface Props {
  entryCount: number;
}

export function ClearAllButton({ entryCount }: Props): ReactElement {
  const { entryStore, locale } = useAppStores();
  const { isNarrow } = useScreenSize();
  const [isConfirming, setConfirming] = useState(false);
  const buttonProps = { label: 'Clear all', onPress: () => setConfirming(true) };

  function clearHistory(): void {
    if (entryStore.getState().clearEntries()) showToast('History cleared');
    else showErrorToast('Could not clear history');
  }

  return (
    <>
      {isNarrow ? (
        <ActionButton {...buttonProps} icon="delete-sweep-outline" tone="card" isIconOnly />
      ) : (
        <Chip {...buttonProps} />
      )}
      {isConfirming && (
        <ConfirmationDialog
          title="Clear all history?"
          message={`This deletes ${formatCalculationCount(entryCount, locale)}, including any that a search or filter is hiding. It cannot be undone.`}
          actionLabel="Delete all"
          onConfirm={clearHistory}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
