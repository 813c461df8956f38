import { useCallback, useRef, useState } from 'react';
import { SAVE_FAILED_MESSAGE, showErrorToast } from '@/components/shared/toasts';
import { useAppStores } from '@/hooks/useAppStores';
import { useOnLeave } from '@/hooks/useOnLeave';
import { useSettledEffect } from '@/hooks/useSettledEffect';
import type { CalcEntry } from '@/types/storage';
import { limitNoteEdit } from '@/utils/notes';

interface NoteEditor {
  note: string;
  editNote(text: string): void;
  /** Writes a pending edit now. */
  saveNote(): void;
}

/** Holds a note while it is typed, and stores it at each pause and on leaving the screen. */
export function useNoteEditor({ id, note: storedNote }: CalcEntry): NoteEditor {
  const { entryStore } = useAppStores();
  const [note, setNote] = useState(storedNote);
  const pendingNoteRef = useRef<string | null>(null);

  const saveNote = useCallback(() => {
    if (pendingNoteRef.current === null) return;
    if (entryStore.getState().updateNote(id, pendingNoteRef.current)) pendingNoteRef.current = null;
    else showErrorToast(SAVE_FAILED_MESSAGE);
  }, [entryStore, id]);

  useSettledEffect(note, saveNote);
  useOnLeave(saveNote);

  function editNote(text: string): void {
    pendingNoteRef.current = limitNoteEdit(note, text);
    setNote(pendingNoteRef.current);
  }

  return { note, editNote, saveNote };
}
