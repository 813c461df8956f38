// Upper bounds on advances in Inter SemiBold, as fractions of the font size.
const DIGIT_ADVANCE = 0.65;
const PUNCTUATION_ADVANCE = 0.32;

/** Estimates the width of mostly numeric `text` at `fontSize`, without a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const glyphCount = text.replace(/[.,:\s]/g, '').length;
  return (glyphCount * DIGIT_ADVANCE + (text.length - glyphCount) * PUNCTUATION_ADVANCE) * fontSize;
}

/** Returns the largest size up to `maximumSize` at which `text` fits `width`. */
export function fitFontSize(text: string, width: number, maximumSize: number): number {
  return Math.min(maximumSize, width / estimateTextWidth(text, 1));
}
