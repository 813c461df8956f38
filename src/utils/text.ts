import type { Figure } from '@/types/report';

/** Returns the text between a number and `unit`: none in 25%, 14°, 2/h and 4H:1V. */
export function getUnitSeparator(unit: string): string {
  return /^(?:$|[%°/]|H:)/.test(unit) ? '' : ' ';
}

export function joinFigure({ text, unit }: Figure): string {
  return text + getUnitSeparator(unit) + unit;
}

/** Joins items as "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export function joinWithAnd(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps each number in a sentence on the same line as the unit after it. */
export function bindUnits(sentence: string): string {
  return sentence.replace(/(\d) (?=[a-z])/g, '$1\u00a0');
}

const LONG_NUMBER = /\d(?:\D?\d){12,}/g;

/** Lets a number that is too long for one line break after a separator, not inside a group. */
export function allowGroupBreaks(text: string): string {
  return text.replace(LONG_NUMBER, (number) => number.replace(/\D(?=\d{3})/g, '$&\u200b'));
}
