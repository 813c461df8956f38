import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { PINNED_FONT_SCALE_LIMIT } from '@/theme/metrics';

const FontScaleLimitContext = createContext<number | undefined>(undefined);

interface Props extends PropsWithChildren {
  /** Lifts an outer limit, for a dialog that a pinned bar opens. */
  isLifted?: boolean;
}

/** Limits how far the text inside scales, so that a pinned bar leaves room for the content. */
export function FontScaleLimit({ isLifted, children }: Props): ReactElement {
  const limit = isLifted ? undefined : PINNED_FONT_SCALE_LIMIT;
  return <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>;
}

/** Returns undefined where text scales without a limit. */
export function useFontScaleLimit(): number | undefined {
  return useContext(FontScaleLimitContext);
}
