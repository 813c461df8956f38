import { useContext } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/hooks/useAppStores';
import type { Draft } from '@/types/draft';
import {
  type CalculatorSession,
  CalculatorSessionContext,
  type FocusState,
} from '../calculatorSession';

export function useSession(): CalculatorSession {
  const session = useContext(CalculatorSessionContext);
  if (!session) throw new Error('useSession requires a CalculatorSessionContext provider');
  return session;
}

/** Subscribes to one part of the draft, so that a keystroke re-renders only what it changes. */
export function useDraft<Selected>(selector: (draft: Draft) => Selected): Selected {
  const { module } = useSession();
  return useStore(useAppStores().draftStore, (state) => selector(state.drafts[module]));
}

export function useFocus<Selected>(selector: (state: FocusState) => Selected): Selected {
  return useStore(useSession().focusStore, selector);
}
