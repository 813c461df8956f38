import type { DeviceLocale, UnitSystem } from '@/types/locale';
import type { Figure } from '@/types/report';
import type { Dimension, Quantity, Unit } from '@/types/units';
import { getCurrencyTemplate } from './currency';
import {
  countDecimalsForDigits,
  formatFixed,
  formatTrimmed,
  removeNoise,
  roundToDecimals,
} from './formatNumber';
import { getUnit, STATION_OFFSET_DIGITS } from './quantities';
import { isClose } from './tolerance';
import { UNITS } from './units';

const INPUT_DIGIT_COUNT = 6;
const MINIMUM_INPUT_DECIMALS = 3;
const MAXIMUM_RESULT_DECIMALS = 6;
const SMALLEST_RESULT = 10 ** -MAXIMUM_RESULT_DECIMALS;
const FIXED_DECIMAL_DIMENSIONS: Dimension[] = ['mass', 'percent', 'angle'];
const SURVEY_DECIMALS: Record<UnitSystem, number> = { imperial: 2, metric: 3 };

/** Turns SI values into text for one unit system, decimal setting and locale. */
export interface Formatter {
  unitSystem: UnitSystem;
  locale: DeviceLocale;
  formatResult(siValue: number, quantity: Quantity): Figure;
  /** Formats a result with no decimals, for a chart label. */
  formatWhole(siValue: number, quantity: Quantity): Figure;
  /** Formats an input in full, whatever the decimal setting. */
  formatInput(siValue: number, quantity: Quantity): Figure;
  /** Formats the text of an input field, which parseMeasurement reads back. */
  formatFieldText(siValue: number, quantity: Quantity): string;
  /** Formats a count before rounding, with enough decimals to show that it is not whole. */
  formatUnroundedCount(count: number): Figure;
  formatMoney(amount: number, currencyCode: string): Figure;
}

function countInputDecimals(value: number, unit: Unit): number {
  const isConvertedDensity =
    unit === UNITS.kilogramPerCubicMeter && value > 1 && !isClose(roundToDecimals(value, 2), value);
  if (isConvertedDensity) return 0;
  return Math.max(countDecimalsForDigits(value, INPUT_DIGIT_COUNT), MINIMUM_INPUT_DECIMALS);
}

function createFigure(numberText: string, value: number, unit: Unit): Figure {
  return {
    text: (unit.prefix ?? '') + numberText,
    unit: numberText === '1' ? (unit.singularSymbol ?? unit.symbol) : unit.symbol,
    value: removeNoise(value),
  };
}

export function createFormatter(
  unitSystem: UnitSystem,
  decimals: number,
  locale: DeviceLocale,
): Formatter {
  const ungroupedSeparators = { decimalMark: locale.decimalMark, groupSeparator: '' };

  /** Adds decimals where `decimalCount` would make a nonzero value read as 0. */
  function formatNonzero(value: number, decimalCount: number, keepsZeros: boolean): string {
    const rounded = roundToDecimals(value, decimalCount);
    if (rounded !== 0 || value === 0) {
      return formatFixed(
        value,
        keepsZeros || !Number.isInteger(rounded) ? decimalCount : 0,
        locale,
      );
    }
    if (removeNoise(Math.abs(value)) < SMALLEST_RESULT) {
      const bound = formatFixed(
        Math.sign(value) * SMALLEST_RESULT,
        MAXIMUM_RESULT_DECIMALS,
        locale,
      );
      return (value > 0 ? '<' : '>') + bound;
    }
    return formatTrimmed(value, countDecimalsForDigits(value, 1), locale);
  }

  function formatStation(distance: number): string {
    const digitCount = STATION_OFFSET_DIGITS[unitSystem];
    const decimalCount = SURVEY_DECIMALS[unitSystem];
    const isWhole = Number.isInteger(roundToDecimals(distance, decimalCount));
    const text = formatFixed(distance, isWhole ? 0 : decimalCount, ungroupedSeparators);
    return text.replace(/^\d+/, (integerDigits) => {
      const padded = integerDigits.padStart(digitCount + 1, '0');
      return `${padded.slice(0, -digitCount)}+${padded.slice(-digitCount)}`;
    });
  }

  function formatResult(siValue: number, quantity: Quantity): Figure {
    const unit = getUnit(quantity, unitSystem);
    const value = siValue / unit.siFactor;
    const numberText =
      quantity === 'elevation'
        ? formatFixed(value, Math.max(decimals, SURVEY_DECIMALS[unitSystem]), locale)
        : formatNonzero(value, decimals, FIXED_DECIMAL_DIMENSIONS.includes(unit.dimension));
    return createFigure(numberText, value, unit);
  }

  function formatWhole(siValue: number, quantity: Quantity): Figure {
    const unit = getUnit(quantity, unitSystem);
    const value = siValue / unit.siFactor;
    return createFigure(formatNonzero(value, 0, false), value, unit);
  }

  function formatInput(siValue: number, quantity: Quantity): Figure {
    const unit = getUnit(quantity, unitSystem);
    const value = siValue / unit.siFactor;
    if (quantity === 'station') {
      return { ...createFigure(formatStation(value), value, UNITS.count), valueUnit: unit.symbol };
    }
    const decimalCount = countInputDecimals(value, unit);
    const surveyDecimals = SURVEY_DECIMALS[unitSystem];
    const isPaddedElevation =
      quantity === 'elevation' &&
      roundToDecimals(value, decimalCount) === roundToDecimals(value, surveyDecimals);
    const numberText = isPaddedElevation
      ? formatFixed(value, surveyDecimals, locale)
      : formatTrimmed(value, decimalCount, locale);
    return createFigure(numberText, value, unit);
  }

  function formatFieldText(siValue: number, quantity: Quantity): string {
    const unit = getUnit(quantity, unitSystem);
    const value = siValue / unit.siFactor;
    return formatTrimmed(value, countInputDecimals(value, unit), ungroupedSeparators);
  }

  function formatUnroundedCount(count: number): Figure {
    const distanceToInteger = Number((count - Math.round(count)).toPrecision(1));
    const decimalCount = isClose(count, Math.round(count))
      ? 0
      : Math.max(decimals, 2, countDecimalsForDigits(distanceToInteger, 1));
    return createFigure(formatFixed(count, decimalCount, locale), count, UNITS.count);
  }

  function formatMoney(amount: number, currencyCode: string): Figure {
    const template = getCurrencyTemplate(currencyCode, locale.languageTag);
    const text = template.replace('0', formatNonzero(amount, decimals, true));
    return { text, unit: '', value: removeNoise(amount), valueUnit: currencyCode };
  }

  return {
    unitSystem,
    locale,
    formatResult,
    formatWhole,
    formatInput,
    formatFieldText,
    formatUnroundedCount,
    formatMoney,
  };
}
