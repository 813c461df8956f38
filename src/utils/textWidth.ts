// Typical advances in Inter SemiBold, as fractions of the font size.
const WIDE_ADVANCE = 0.65;
const NARROW_ADVANCE = 0.35;
const NARROW_CHARACTERS = /[.,:\sfilrt′]/g;

/** Estimates the width of mostly numeric `text` at `fontSize`, without a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const wideCount = text.replace(NARROW_CHARACTERS, '').length;
  return (wideCount * WIDE_ADVANCE + (text.length - wideCount) * NARROW_ADVANCE) * fontSize;
}

/** Returns the largest size up to `maximumSize` at which `text` fits `width`. */
export function fitFontSize(text: string, width: number, maximumSize: number): number {
  return Math.min(maximumSize, width / estimateTextWidth(text, 1));
}
