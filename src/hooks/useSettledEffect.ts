import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTLE_DELAY_MS = 800;

/** Calls the stable `onSettle` once `text` has been unchanged for a pause in typing. */
export function useSettledEffect(text: string | undefined, onSettle: (text: string) => void): void {
  useEffect(() => {
    if (text === undefined) return undefined;
    const timer = setTimeout(() => onSettle(text), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSettle]);
}

export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
