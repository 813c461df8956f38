import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

interface FooterState {
  height: number;
}

const useFooterStore = create<FooterState>(() => ({ height: 0 }));

/** Returns the height of the focused screen's pinned footer, or 0 when it has none. */
export function useFooterHeight(): number {
  return useFooterStore((state) => state.height);
}

/** Returns the `onLayout` handler that publishes a footer's height while its screen is focused. */
export function usePublishFooterHeight(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const state = { height };
      useFooterStore.setState(state, true);
      return () => {
        // The next screen's footer can publish before this cleanup runs.
        if (useFooterStore.getState() === state) useFooterStore.setState({ height: 0 });
      };
    }, [height]),
  );

  return (event) => setHeight(event.nativeEvent.layout.height);
}
