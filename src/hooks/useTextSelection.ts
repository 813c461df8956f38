import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';

interface TextSelection {
  isAllSelected(): boolean;
  selectAll(): void;
  /** Takes effect once the next change of the text has rendered. */
  moveCaretToEnd(): void;
  trackSelection(event: TextInputSelectionChangeEvent): void;
}

/** Sets the selection with one-off commands, because the `selection` prop locks the caret. */
export function useTextSelection(
  inputRef: RefObject<TextInput | null>,
  text: string,
): TextSelection {
  const isAllSelectedRef = useRef(false);
  const isCaretPendingRef = useRef(false);

  useEffect(() => {
    if (isCaretPendingRef.current) inputRef.current?.setSelection(text.length, text.length);
    isCaretPendingRef.current = false;
    isAllSelectedRef.current = false;
  }, [inputRef, text]);

  return {
    isAllSelected: () => isAllSelectedRef.current,
    selectAll: () => {
      if (text === '') return;
      inputRef.current?.setSelection(0, text.length);
      isAllSelectedRef.current = true;
    },
    moveCaretToEnd: () => {
      isCaretPendingRef.current = true;
    },
    trackSelection: ({ nativeEvent: { selection } }) => {
      isAllSelectedRef.current = selection.end - selection.start === text.length;
    },
  };
}
