import type { DecimalMark } from '@/types/locale';

// Each function takes unsigned text from normalizeNumberText and matches the whole string.

const PLAIN_DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const INDIAN_GROUPED_DECIMAL = /^([1-9]\d?(,)(?:\d{2},)+\d{3})(?:\.(\d*))?$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/;
const THREE_DIGITS_AFTER_MARK = /^(-? ?[1-9]\d{0,2})([.,])(\d{3})(?![\d.,])(.*)$/;

/** Parses 3.5, 3,5, .5, 5., 1,250.5, 1.250,5, 1 000 and 1,00,000. A single mark is decimal. */
export function parseDecimal(text: string): number | undefined {
  if (PLAIN_DECIMAL.test(text)) return Number(text.replace(',', '.'));

  const match = GROUPED_DECIMAL.exec(text) ?? INDIAN_GROUPED_DECIMAL.exec(text);
  if (!match) return undefined;
  const [, integerPart = '', , fractionDigits = ''] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
}

/** Parses 3/4, 1 1/2 and 1-1/2. It rejects 11/2, which may be 1 1/2 without its space. */
export function parseFraction(text: string): number | undefined {
  const match = FRACTION.exec(text);
  if (!match) return undefined;
  const [, whole = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : undefined;
}

/**
 * Returns the grouped and the decimal reading of text such as "1,250" when its mark is not the
 * phone's `decimalMark`. A sign before the number and a unit after it are kept.
 */
export function findAmbiguousReadings(
  text: string,
  decimalMark: DecimalMark,
): [string, string] | undefined {
  const match = THREE_DIGITS_AFTER_MARK.exec(text);
  if (!match || match[2] === decimalMark) return undefined;
  const [, leadingPart, , threeDigits = '', unitName] = match;
  const fractionDigits = threeDigits.replace(/0+$/, '');
  const fractionPart = fractionDigits === '' ? '' : decimalMark + fractionDigits;
  return [`${leadingPart}${threeDigits}${unitName}`, `${leadingPart}${fractionPart}${unitName}`];
}
