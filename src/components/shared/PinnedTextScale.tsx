import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { PINNED_FONT_SCALE_LIMIT } from '@/theme/metrics';

const FontScaleLimitContext = createContext<number | undefined>(undefined);

/** Limits how far the text inside scales, so that a pinned bar leaves room for the content. */
export function PinnedTextScale({ children }: PropsWithChildren): ReactElement {
  return <FontScaleLimitContext value={PINNED_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>;
}

/** Returns undefined where text scales without a limit. */
export function useFontScaleLimit(): number | undefined {
  return useContext(FontScaleLimitContext);
}
