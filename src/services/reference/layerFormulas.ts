import type { FormulaEntry } from './types';

const TAPER_FORMULA: FormulaEntry = {
  title: 'Areas and tapers',
  equations: [
    'each area = length × (width + end width) ÷ 2 × count',
    'area = the sum of the areas',
  ],
  terms: 'A blank end width makes a rectangle. One end of a taper may be 0.',
  example: '2,640 × 12 ft, a 180 ft taper from 0 to 12 ft and three of 30 × 20 ft are 34,560 ft².',
  isUsed: (values) => ['endWidth', 'count', 'partArea'].some((key) => key in values),
};

const WASTE_FORMULA: FormulaEntry = {
  title: 'Waste',
  equations: ['tonnage = net tonnage × (1 + waste ÷ 100)'],
  terms: 'Waste, or moisture in stone, adds to the weight. It does not change the volume.',
  example: '145.00 tons with 5% waste is 152.25 tons.',
  isUsed: (values) => Boolean(values.waste),
};

const ORDER_FORMULAS: FormulaEntry[] = [
  {
    title: 'Loads',
    equations: [
      'full loads = tonnage ÷ load size, rounded down',
      'one load covers = load size ÷ (width × thickness × density)',
    ],
    terms: 'What is left after the full loads is the part load. The distance needs a single width.',
    example:
      '145 tons at 22 tons a load is 6 loads + 13.00 tons. At 12 ft × 2 in and 145 pcf, a load covers 151.72 ft.',
    isUsed: (values) => 'fullLoads' in values,
  },
  {
    title: 'Price',
    equations: ['cost = tonnage × price'],
    terms:
      'The tonnage is unrounded and includes waste. The price is per ton, or per tonne in metric.',
    example: '145.00 tons at 85 a ton cost 12,325.00.',
    isUsed: (values) => 'cost' in values,
  },
];

export const ASPHALT_FORMULAS: FormulaEntry[] = [
  {
    title: 'Tonnage',
    equations: ['area = length × width', 'volume = area × thickness', 'tonnage = volume × density'],
    terms:
      'Thickness and density are after compaction. In imperial, inches are divided by 12 and pounds by 2,000.',
    example: '1,000 ft × 12 ft × 2 in is 2,000 ft³. At 145 pcf that is 145.00 tons.',
  },
  WASTE_FORMULA,
  {
    title: 'Spread rate',
    equations: ['spread rate = thickness × density'],
    terms: 'The weight of mix on each square yard or square meter.',
    example: '2 in at 145 pcf is 217.50 lb/yd².',
  },
  TAPER_FORMULA,
  ...ORDER_FORMULAS,
  {
    title: 'Yield check',
    equations: [
      'actual rate = weight placed ÷ (length paved × width)',
      'actual thickness = actual rate ÷ density',
      'percent over = (actual rate ÷ spread rate − 1) × 100',
      'to finish = actual rate × width × (length − length paved)',
    ],
    terms: 'It compares the tickets with the plan before waste, on a single rectangular area.',
    example:
      'On 2,640 × 12 ft at 1.5 in, 210 tons over 1,800 ft is 175 lb/yd², 1.61 in and 7.28% over, with 98.00 tons to finish.',
    isUsed: (values) => 'overrunPercent' in values,
  },
  {
    title: 'Tack coat',
    equations: ['tack = area × applied rate'],
    terms: 'The applied rate is what leaves the spray bar. Gallons are US gallons.',
    example: '1,333.33 yd² at 0.06 gal/yd² is 80 gal.',
    isUsed: (values) => 'tackVolume' in values,
  },
  {
    title: 'Paver',
    equations: [
      'paver speed = delivery rate ÷ (width × spread rate)',
      'paving time = tonnage ÷ delivery rate',
      'loose depth = thickness × (1 + roll-down ÷ 100)',
    ],
    terms: 'Roll-down is the extra depth behind the screed that rolling takes out.',
    example: '200 tons/h on 12 ft × 2 in is 22.99 ft/min. At 25%, lay 2.50 in for a 2 in mat.',
    isUsed: (values) => 'pavingTime' in values || 'looseDepth' in values,
  },
];

export const BASE_FORMULAS: FormulaEntry[] = [
  {
    title: 'Volumes',
    equations: [
      'area = length × width',
      'compacted volume = area × compacted depth',
      'loose volume = compacted volume × compaction factor',
    ],
    terms:
      'Loose is the stone as delivered. The compaction factor, 1.0 to 2.0, is loose volume divided by compacted volume.',
    example: '100 m × 10 m × 0.3 m is 300 m³ compacted. At 1.25 it is 375 m³ loose.',
  },
  {
    title: 'Tonnage',
    equations: ['tonnage = compacted volume × compacted density'],
    terms: 'Compaction changes the volume, not the weight, so the factor plays no part.',
    example: '100 ft × 10 ft × 6 in is 500 ft³. At 135 pcf that is 33.75 tons.',
  },
  WASTE_FORMULA,
  {
    title: 'Spread rate',
    equations: ['area covered = 1 ton (or tonne) ÷ spread rate'],
    terms: 'The spread rate never changes the tonnage.',
    example: 'At 326.25 lb/yd², one ton covers 6.13 yd².',
    isUsed: (values) => 'coverage' in values,
  },
  TAPER_FORMULA,
  ...ORDER_FORMULAS,
];
