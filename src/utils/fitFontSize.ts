/** The advance of a tabular digit in Inter, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;

/** Returns the largest size up to `maximumSize` at which `characterCount` digits fit `width`. */
export function fitFontSize(characterCount: number, width: number, maximumSize: number): number {
  return Math.min(maximumSize, width / (characterCount * DIGIT_WIDTH_RATIO));
}
