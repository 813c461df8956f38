import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { StatePanel } from '@/components/shared/StatePanel';
import { useAppStores } from '@/hooks/useAppStores';

const PROBLEMS = {
  open: {
    title: 'Could not read history',
    message: 'Nothing has been deleted. The calculators still work.',
  },
  failed: {
    title: 'History could not be opened',
    message:
      'Nothing has been deleted, and the calculators still work. If the phone is out of space, free some and try again.',
  },
  newerVersion: {
    title: 'Update Roadbed to see your history',
    message: 'It was saved by a newer version and is untouched. The calculators still work.',
  },
};

interface Props {
  onRetryRead: () => void;
}

export function StorageProblem({ onRetryRead }: Props): ReactElement {
  const { status, openStorage } = useStore(useAppStores().storageStore);
  return (
    <StatePanel
      isProblem
      icon="database-alert-outline"
      {...PROBLEMS[status === 'opening' ? 'failed' : status]}
      actionLabel="Try again"
      onAction={status === 'open' ? onRetryRead : openStorage}
    />
  );
}
