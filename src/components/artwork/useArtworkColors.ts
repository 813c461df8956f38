import { ARTWORK_COLORS } from '@/theme/artworkColors';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

/** Returns the illustration colours together with the diagram colours that they share. */
export function useArtworkColors(): Palette['drawing'] & typeof ARTWORK_COLORS.light {
  const { scheme, drawing } = usePalette();
  return { ...drawing, ...ARTWORK_COLORS[scheme] };
}
