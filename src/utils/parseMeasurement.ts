import type { ParseResult } from '@/types/draft';
import type { DeviceLocale, UnitSystem } from '@/types/locale';
import type { Dimension, Quantity, Unit } from '@/types/units';
import { findUnit } from './findUnit';
import { normalizeNumberText } from './normalizeNumberText';
import { findAmbiguousReadings, parseDecimal, parseFraction } from './parseNumber';
import { getUnit, STATION_OFFSET_DIGITS } from './quantities';
import { UNITS } from './units';

/** Longer text is refused before any pattern runs on it. */
const MAXIMUM_TEXT_LENGTH = 40;

const AMOUNT_AND_UNIT = /^([\d.,][\d.,/ -]*?) ?(\/?[^\d.,/ -].*)?$/;
const FEET_AND_INCHES =
  /^([\d., ]+?) ?(?:'|ft(?![23]$)\.?|feet|foot)[ -]*(\d[\d.,/ -]*?|[.,]\d+) ?(?:"|in\.?|inch|inches)?$/;
const STATION = /^(?:sta\.? ?|ch\.? ?)?(\d+) ?\+ ?(\d*)([.,]\d*)?$/;
const RATIO_PREFIX = /^1 ?(?::|in|to) ?/;
/** A lone mark, or the start of a fraction, of a digit group or of the inches after feet. */
const INCOMPLETE_FORMS = [
  /^[.,]?$/,
  /^\d+[ -]?\d*\/?\d?$/,
  /^\d{1,3}([., ])(?:\d{3}\1)+\d{0,2}$/,
  /^\d+ ?'[ -]*[.,]?$/,
];

const DIMENSION_NAMES: Record<Dimension, string> = {
  length: 'a length',
  area: 'an area',
  volume: 'a volume',
  mass: 'a weight',
  density: 'a density',
  massPerArea: 'a spread rate',
  areaPerMass: 'a coverage',
  volumePerArea: 'a spray rate',
  volumeRate: 'a volume per hour',
  massRate: 'a weight per hour',
  speed: 'a speed',
  time: 'a time',
  frequency: 'a rate',
  percent: 'a percentage',
  angle: 'an angle',
  slope: 'an H:V slope',
  ratio: 'the N of 1:N',
  price: 'a price',
  number: 'a plain number',
};

const NOT_A_NUMBER_MESSAGE = 'That is not a number';

function createValidResult(typedMagnitude: number, unit: Unit): ParseResult {
  return { status: 'valid', value: typedMagnitude * unit.siFactor, typedMagnitude };
}

function createInvalidResult(message: string, isIncomplete = false): ParseResult {
  return { status: 'invalid', message, isIncomplete };
}

function rejectMalformedNumber(text: string): ParseResult {
  const isIncomplete = INCOMPLETE_FORMS.some((form) => form.test(text));
  return createInvalidResult(NOT_A_NUMBER_MESSAGE, isIncomplete);
}

function createDimensionError(unitName: string, typedUnit: Unit, fieldUnit: Unit): ParseResult {
  const typedName = DIMENSION_NAMES[typedUnit.dimension];
  const expectedName = DIMENSION_NAMES[fieldUnit.dimension];
  return createInvalidResult(`“${unitName}” is ${typedName}, but this field takes ${expectedName}`);
}

function parseStation(match: RegExpExecArray, unitSystem: UnitSystem): ParseResult {
  const [, stationNumber, offset = '', fractionPart = ''] = match;
  const digitCount = STATION_OFFSET_DIGITS[unitSystem];
  if (offset.length !== digitCount) {
    const example = unitSystem === 'imperial' ? '12+38' : '2+340';
    const message = `A station has ${digitCount} digits after the +, as in ${example}`;
    return createInvalidResult(message, offset.length < digitCount);
  }
  const distance = Number(`${stationNumber}${offset}${fractionPart.replace(',', '.')}`);
  return createValidResult(distance, getUnit('station', unitSystem));
}

function parseFeetAndInches(match: RegExpExecArray, fieldUnit: Unit): ParseResult {
  if (fieldUnit.dimension !== 'length') return createDimensionError('ft', UNITS.foot, fieldUnit);
  const [, feetText = '', inchText = ''] = match;
  const feet = parseDecimal(feetText);
  const inches = parseDecimal(inchText) ?? parseFraction(inchText);
  if (feet === undefined || inches === undefined)
    return createInvalidResult(NOT_A_NUMBER_MESSAGE, true);
  // Three digits after the mark indicate Swiss grouping (1'000), not inches.
  if (inches >= 12 || /^\d{3}/.test(inchText))
    return createInvalidResult('Inches after feet must be under 12');
  return createValidResult(feet + inches / 12, UNITS.foot);
}

function parseAmountAndUnit(text: string, fieldUnit: Unit): ParseResult {
  const [, amountText = '', unitName] = AMOUNT_AND_UNIT.exec(text) ?? [];
  const unit = unitName === undefined ? fieldUnit : findUnit(unitName, fieldUnit.dimension);
  if (!unit) return rejectMalformedNumber(text);
  if (unit.dimension !== fieldUnit.dimension) {
    return createDimensionError(unitName ?? '', unit, fieldUnit);
  }

  // In a ratio, 1/4 can mean either 1:4 or 1:0.25.
  const fraction = unit.dimension === 'ratio' ? undefined : parseFraction(amountText);
  const amount = parseDecimal(amountText) ?? fraction;
  if (amount !== undefined) return createValidResult(amount, unit);
  if (/^\d+\/\d+$/.test(amountText))
    return createInvalidResult('Write that as a decimal, or like 1 1/2', true);
  return rejectMalformedNumber(text);
}

function parseUnsigned(text: string, quantity: Quantity, unitSystem: UnitSystem): ParseResult {
  const fieldUnit = getUnit(quantity, unitSystem);
  const station = STATION.exec(text);
  if (station && quantity === 'station') return parseStation(station, unitSystem);
  if (station && quantity === 'length')
    return createInvalidResult('That is a station, not a length');
  const feetAndInches = FEET_AND_INCHES.exec(text);
  if (feetAndInches) return parseFeetAndInches(feetAndInches, fieldUnit);
  return parseAmountAndUnit(text, fieldUnit);
}

/** Removes what the field already displays: the "1:" of a ratio or the currency of a price. */
function removeAffix(text: string, quantity: Quantity, locale: DeviceLocale): string {
  if (quantity === 'ratio') return text.replace(RATIO_PREFIX, '');
  if (quantity !== 'price') return text;
  const symbol = locale.currencySymbol.toLowerCase();
  if (text.startsWith(symbol)) return text.slice(symbol.length).trim();
  return text.endsWith(symbol) ? text.slice(0, -symbol.length).trim() : text;
}

/** Parses the whole of `rawText` as a value of `quantity`. It never reads part of a string. */
export function parseMeasurement(
  rawText: string,
  quantity: Quantity,
  unitSystem: UnitSystem,
  locale: DeviceLocale,
): ParseResult {
  const trimmedText = rawText.trim();
  if (trimmedText.length > MAXIMUM_TEXT_LENGTH)
    return createInvalidResult('That is too long to be a number');
  const normalizedText = normalizeNumberText(trimmedText, locale.decimalMark);
  if (normalizedText === '') return { status: 'blank' };

  const text = removeAffix(normalizedText, quantity, locale);
  const result = parseUnsigned(text.replace(/^[+-] ?/, ''), quantity, unitSystem);
  if (result.status !== 'valid') return result;

  const readings = findAmbiguousReadings(text.replace(/^\+ ?/, ''), locale.decimalMark);
  if (readings) return { status: 'ambiguous', readings };
  return text.startsWith('-') && result.value !== 0 ? { ...result, value: -result.value } : result;
}
