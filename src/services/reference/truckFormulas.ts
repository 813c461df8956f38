import type { FormulaEntry } from './types';

export const TRUCK_FORMULAS: FormulaEntry[] = [
  {
    title: 'Cycle',
    equations: [
      'travel = distance ÷ loaded speed + distance ÷ empty speed',
      'cycle = load + travel + dump + spot',
      'effective cycle = cycle ÷ (efficiency ÷ 100)',
    ],
    terms:
      'Distance is one way. Spot time is queuing and backing into place. Efficiency is the share of each hour spent working.',
    example:
      '5 mi at 25 and 30 mph is 22 min of travel. With 3 min to load, 3 to dump and 2 to spot, the cycle is 30 min.',
  },
  {
    title: 'Trucks needed',
    equations: [
      'trips per hour = 60 min ÷ effective cycle',
      'trips a shift = shift ÷ effective cycle, rounded down',
      'truck rate = capacity × trips per hour',
      'trucks needed = production ÷ truck rate, rounded up',
    ],
    terms: 'Production and capacity are both loose volume: the soil after digging.',
    example: '12 yd³ at 2 trips an hour is 24 yd³/h. 200 yd³/h needs 8.33, so 9 trucks.',
  },
  {
    title: 'Daily volume',
    equations: ['daily volume = shift × the lesser of production and (trucks × truck rate)'],
    terms:
      'Trucks is the number available, or else the number needed. With too few the haul is truck-limited, and with spare ones it is loader-limited.',
    example: 'At 24 yd³/h each for 8 h, 7 trucks haul 1,344 yd³. 9 haul all 1,600 yd³.',
  },
  {
    title: 'Loader ceiling',
    equations: ['most that one loader can load = capacity ÷ load time'],
    terms: 'It is shown when it is below the production rate.',
    example: '12 yd³ every 5 min is 144 yd³/h.',
    isUsed: (values) => 'loaderCeiling' in values,
  },
  {
    title: 'Weight limit',
    equations: ['volume per load = the lesser of capacity and payload ÷ loose density'],
    terms: 'The volume per load then replaces the capacity in every other formula.',
    example: '20 tons at 3,600 lb/yd³ is 11.11 yd³, so weight governs a 12 yd³ truck.',
    isUsed: (values) => 'loadVolume' in values,
  },
  {
    title: 'Quantity',
    equations: [
      'loads = quantity ÷ volume per load, rounded up',
      'shifts = quantity ÷ daily volume, rounded up',
    ],
    terms: 'The quantity is loose volume.',
    example: '625 yd³ is 53 loads of 12 yd³, or 57 loads of 11.11 yd³.',
    isUsed: (values) => 'loadCount' in values,
  },
];
