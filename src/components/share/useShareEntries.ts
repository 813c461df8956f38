import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { showErrorToast } from '@/components/shared/toasts';
import { useAppStores } from '@/hooks/useAppStores';
import { shareEntries, type ShareFormat } from '@/services/export/shareEntries';
import type { CalcEntry } from '@/types/storage';
import type { Formatter } from '@/utils/formatter';

interface Options {
  entries: CalcEntry[];
  formatter: Formatter;
  title: string;
  onFinish: () => void;
}

interface EntrySharing {
  /** The entries exported so far, or null before a share starts. */
  doneCount: number | null;
  startShare(format: ShareFormat): Promise<void>;
}

/** Runs one share, oldest entry first. Unmounting cancels an export that is being prepared. */
export function useShareEntries({ entries, formatter, title, onFinish }: Options): EntrySharing {
  const { services } = useAppStores();
  const [doneCount, setDoneCount] = useState<number | null>(null);
  const runRef = useRef<AbortController>(null);
  useEffect(() => () => runRef.current?.abort(), []);

  async function startShare(format: ShareFormat): Promise<void> {
    if (runRef.current) return;
    runRef.current = new AbortController();
    const { signal } = runRef.current;
    const onProgress = (count: number): void => {
      if (signal.aborted) throw new Error('The export was cancelled');
      setDoneCount(count);
    };

    Keyboard.dismiss();
    setDoneCount(0);
    const sortedEntries = [...entries].sort((first, second) => first.sequence - second.sequence);
    const request = { entries: sortedEntries, formatter, onProgress };
    try {
      await shareEntries(format, request, title, services, signal);
    } catch {
      if (!signal.aborted) showErrorToast('Could not share');
    }
    if (!signal.aborted) onFinish();
  }

  return { doneCount, startShare };
}
