import { createContext, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { InputBoxHandle, TextEdit } from '@/components/shared/InputBox';
import { findNextFieldKey } from '@/services/drafts/describeDraft';
import type { ModuleId } from '@/types/calculation';
import type { Draft } from '@/types/draft';
import type { AppStores } from '@/store/createAppStores';

export interface FocusState {
  focusedKey: string | null;
  /** A field that takes the focus when it mounts. */
  pendingKey: string | null;
}

/** The draft and the field focus of one mounted calculator screen. */
export interface CalculatorSession {
  module: ModuleId;
  focusStore: StoreApi<FocusState>;
  getDraft(): Draft;
  updateDraft(edit: (draft: Draft) => Draft): void;
  /** Returns the function that unregisters the field. */
  registerField(key: string, handle: RefObject<InputBoxHandle | null>): () => void;
  reportFocus(key: string, isFocused: boolean): void;
  focusField(key: string): void;
  /** Moves to the next blank field, or closes the keypad when there is none. */
  advanceFocus(): void;
  editFocusedText(edit: TextEdit): void;
}

export const CalculatorSessionContext = createContext<CalculatorSession | null>(null);

export function createCalculatorSession(
  module: ModuleId,
  { draftStore }: AppStores,
): CalculatorSession {
  const handles = new Map<string, RefObject<InputBoxHandle | null>>();
  const focusStore = createStore<FocusState>(() => ({ focusedKey: null, pendingKey: null }));
  const getDraft = (): Draft => draftStore.getState().drafts[module];
  const getFocusedKey = (): string => focusStore.getState().focusedKey ?? '';

  function reportFocus(key: string, isFocused: boolean): void {
    if (isFocused) focusStore.setState({ focusedKey: key, pendingKey: null });
    else if (getFocusedKey() === key) focusStore.setState({ focusedKey: null, pendingKey: null });
  }

  function focusField(key: string): void {
    // A mounted field is also pending, because a layout change in the same event can remount it.
    focusStore.setState({ pendingKey: key });
    handles.get(key)?.current?.focus();
  }

  return {
    module,
    focusStore,
    reportFocus,
    focusField,
    getDraft,
    updateDraft: (edit) => draftStore.getState().updateDraft(module, edit),

    registerField: (key, handle) => {
      handles.set(key, handle);
      return () => {
        handles.delete(key);
        // An input that unmounts while focused sends no blur event.
        reportFocus(key, false);
      };
    },

    advanceFocus: () => {
      const nextKey = findNextFieldKey(getDraft(), getFocusedKey());
      if (nextKey) focusField(nextKey);
      else Keyboard.dismiss();
    },

    editFocusedText: (edit) => handles.get(getFocusedKey())?.current?.editText(edit),
  };
}
