import { useState } from 'react';
import { useSettledEffect } from './useSettledEffect';

/** Returns `text` once it has been unchanged for a pause in typing, and undefined until then. */
export function useSettledValue(text: string | undefined): string | undefined {
  const [settledText, setSettledText] = useState<string>();
  if (settledText !== undefined && settledText !== text) setSettledText(undefined);
  useSettledEffect(text, setSettledText);
  return settledText;
}
