import type { DeviceLocale } from '@/types/locale';

/** Digits beyond these are floating-point noise. */
const RELIABLE_DIGIT_COUNT = 13;
const MAXIMUM_DECIMALS = 20;
/** In units of the last displayed digit. A difference of large values carries their noise. */
const TIE_TOLERANCE = 1e-6;

export type Separators = Pick<DeviceLocale, 'decimalMark' | 'groupSeparator'>;

const formatsByDecimals = new Map<number, Intl.NumberFormat>();

function getNumberFormat(decimals: number): Intl.NumberFormat {
  let format = formatsByDecimals.get(decimals);
  if (!format) {
    const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    format = new Intl.NumberFormat('en-US', options);
    formatsByDecimals.set(decimals, format);
  }
  return format;
}

export function removeNoise(value: number): number {
  return Number(value.toPrecision(RELIABLE_DIGIT_COUNT));
}

/** Rounds half away from zero after removing floating-point noise. */
export function roundToDecimals(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const scaledMagnitude = removeNoise(Math.abs(value) * scale);
  return Math.sign(value) * removeNoise(Math.round(scaledMagnitude + TIE_TOLERANCE) / scale);
}

/** Returns the decimals that show `digitCount` significant digits of `value`. */
export function countDecimalsForDigits(value: number, digitCount: number): number {
  if (value === 0) return 0;
  const decimals = digitCount - 1 - Math.floor(Math.log10(removeNoise(Math.abs(value))));
  return Math.min(Math.max(decimals, 0), MAXIMUM_DECIMALS);
}

/**
 * Formats `value` with exactly `decimals` decimals and no exponent. The separators come from the
 * phone's settings, which a user can change independently of its language.
 */
export function formatFixed(value: number, decimals: number, separators: Separators): string {
  const rounded = roundToDecimals(value, decimals);
  const digits = getNumberFormat(decimals)
    .format(Math.abs(rounded))
    .replace(/[.,]/g, (mark) =>
      mark === '.' ? separators.decimalMark : separators.groupSeparator,
    );
  return rounded < 0 ? `−${digits}` : digits;
}

/** Formats `value` with at most `decimals` decimals and no trailing zero. */
export function formatTrimmed(value: number, decimals: number, separators: Separators): string {
  const text = formatFixed(value, decimals, separators);
  return decimals === 0 ? text : text.replace(/[.,]?0+$/, '');
}
