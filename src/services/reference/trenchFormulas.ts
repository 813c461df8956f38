import type { FormulaEntry } from './types';

export const TRENCH_FORMULAS: FormulaEntry[] = [
  {
    title: 'Vertical walls',
    equations: ['bank = length × bottom width × depth'],
    terms: 'Bank volume is the soil as it lies in the ground.',
    example: '100 ft × 3 ft × 6 ft is 1,800 ft³, or 66.67 yd³.',
    isUsed: (values) => values.wallType === 'vertical' && !('endDepth' in values),
  },
  {
    title: 'Sloped walls',
    equations: [
      'bank = length × (bottom width + H × depth) × depth',
      'top width = bottom width + 2 × H × depth',
    ],
    terms: 'H:V is horizontal to vertical. At 1.5H:1V each wall lays back 1.5 for each 1 of depth.',
    example: '100 ft × 3 ft × 6 ft at 1.5H:1V is 266.67 yd³, and 21 ft across the top.',
    isUsed: (values) => values.wallType === 'sloped' && !('endDepth' in values),
  },
  {
    title: 'Benched walls',
    equations: [
      'tier width = bottom width + 2 × the bench widths below it',
      'bank = the sum of length × tier width × tier height',
    ],
    terms: 'Bench count is the number of tiers. Their heights must total the depth.',
    example: '100 ft long with a 3 ft bottom and 3 tiers of 4 × 4 ft is 488.89 yd³, 19 ft across.',
    isUsed: (values) => values.wallType === 'benched',
  },
  {
    title: 'End depth',
    equations: ['bank = L × (W × (D1 + D2) ÷ 2 + H × (D1² + D1 × D2 + D2²) ÷ 3)'],
    terms:
      'L is the length, W the bottom width, and D1 and D2 the two depths. H is the wall slope, 0 when vertical.',
    example: '300 ft with a 3 ft bottom, 6 to 12 ft deep at 1.5H:1V, is 1,700 yd³.',
    isUsed: (values) => 'endDepth' in values,
  },
  {
    title: 'Loose volume and spoil',
    equations: ['loose = bank × (1 + swell ÷ 100)', 'spoil to remove = loose'],
    terms: 'Swell is how much the soil grows once it is dug. Loose volume is what trucks carry.',
    example: '66.67 yd³ bank at 25% swell is 83.33 yd³ loose.',
  },
  {
    title: 'Pipe, bedding and backfill',
    equations: [
      'pipe = π × (OD ÷ 2)² × length',
      'bedding = length × bottom width × (bedding depth + OD ÷ 2) − pipe ÷ 2',
      'backfill = bank − pipe − bedding',
      'left over = (pipe + bedding out to the walls) × (1 + swell ÷ 100)',
    ],
    terms:
      'OD is the pipe’s outside diameter. Bedding comes up to the middle of the pipe. “Out to the walls” uses the real section in place of the bottom width, and that extra bedding comes out of the backfill.',
    example:
      'In 100 ft × 3 ft × 6 ft, a 12 in pipe on 6 in takes 2.91 yd³, with 9.66 yd³ of bedding and 54.10 yd³ of backfill. At 25% swell, 15.71 yd³ is left over.',
    isUsed: (values) => 'leftoverVolume' in values,
  },
  {
    title: 'Stone cover',
    equations: [
      'stone in all = section up to the top of the cover × length − pipe',
      'cover stone = stone in all − bedding out to the walls',
      'stone weight = stone in all × stone density',
    ],
    terms: 'Cover stone comes out of the backfill and adds to what is left over.',
    example: '300 ft × 3 ft with a 12 in pipe on 6 in and 12 in of cover needs 74.61 yd³ in all.',
    isUsed: (values) => 'stoneVolume' in values || 'stoneMass' in values,
  },
];
