export type UnitSystem = 'imperial' | 'metric';

export type DecimalMark = '.' | ',';

/** The phone's regional settings. */
export interface DeviceLocale {
  languageTag: string;
  regionCode: string;
  decimalMark: DecimalMark;
  groupSeparator: string;
  /** ISO 4217 code. */
  currencyCode: string;
  currencySymbol: string;
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
}
