export type Dimension =
  | 'length'
  | 'area'
  | 'volume'
  | 'mass'
  | 'density'
  | 'massPerArea'
  | 'areaPerMass'
  | 'volumePerArea'
  | 'volumeRate'
  | 'massRate'
  | 'speed'
  | 'time'
  | 'frequency'
  | 'percent'
  | 'angle'
  | 'slope'
  | 'ratio'
  | 'price'
  | 'number';

export interface Unit {
  symbol: string;
  /** Replaces `symbol` when the displayed number is exactly 1. */
  singularSymbol?: string;
  /** Text before the number, as in 1:4. */
  prefix?: string;
  /** The name that a screen reader speaks. */
  spokenName: string;
  dimension: Dimension;
  /** The size of one unit in SI units. */
  siFactor: number;
  /** Accepted spellings besides `symbol` and `spokenName`. */
  aliases: string[];
}

/** What a value measures, which decides its unit in each unit system. */
export type Quantity =
  | 'length'
  | 'thickness'
  | 'baseDepth'
  | 'haulDistance'
  | 'station'
  | 'elevation'
  | 'area'
  | 'areaInYards'
  | 'volume'
  | 'volumeInFeet'
  | 'liquidVolume'
  | 'mass'
  | 'density'
  | 'looseDensity'
  | 'spreadRate'
  | 'coverage'
  | 'tackRate'
  | 'productionRate'
  | 'deliveryRate'
  | 'truckSpeed'
  | 'paverSpeed'
  | 'minutes'
  | 'hours'
  | 'tripRate'
  | 'percent'
  | 'angle'
  | 'slope'
  | 'ratio'
  | 'price'
  | 'factor'
  | 'count'
  | 'trucks'
  | 'loads'
  | 'shifts'
  | 'tripsPerShift';
