import type { DecimalMark } from '@/types/locale';

/** The code point of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

function convertDigitsToAscii(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/**
 * Maps the typographic and script variants of a measurement to lowercase ASCII. NFKC is applied
 * only to single fractions and full-width forms, because on a whole string it turns 1½ into 11⁄2.
 */
export function normalizeNumberText(text: string, decimalMark: DecimalMark): string {
  return convertDigitsToAscii(text)
    .replace(/[\u200b\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')} `)
    .replace(/[\uff01-\uff5e]/g, (fullWidthForm) => fullWidthForm.normalize('NFKC'))
    .replace(/⁄/g, '/')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\u066a/g, '%')
    .replace(/\u066b/g, decimalMark)
    .replace(/[\s\u066c]+/g, ' ')
    .trim()
    .toLowerCase();
}
