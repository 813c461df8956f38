import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls the memoized `onLeave` when the screen loses focus or unmounts, and when the app stops
 * being active. That includes iOS's "inactive", because the app switcher can end the app from it.
 */
export function useOnLeave(onLeave: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') onLeave();
      });
      return () => {
        subscription.remove();
        onLeave();
      };
    }, [onLeave]),
  );
}
