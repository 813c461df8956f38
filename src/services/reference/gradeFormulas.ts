import type { FormulaEntry } from './types';

export const GRADE_FORMULAS: FormulaEntry[] = [
  {
    title: 'Percent, ratio and angle',
    equations: ['percent = rise ÷ run × 100', 'N = run ÷ rise', 'angle = arctan(rise ÷ run)'],
    terms:
      'Run is measured level. A ratio of 1:N is 1 vertical to N horizontal, so 1:4 is 4H:1V. A falling grade is negative.',
    example: 'A rise of 1 over a run of 4 is 25.00%, 1:4 and 14.04°.',
  },
  {
    title: 'Distances',
    equations: [
      'rise = run × percent ÷ 100',
      'run = rise ÷ percent × 100',
      'slope length = √(rise² + run²)',
    ],
    terms: 'Slope length is measured along the ground.',
    example: '2% over 12 ft is 0.24 ft, or 2.88 in. A 1 ft rise over 12 ft is 12.04 ft long.',
    isUsed: (values) => 'slopeLength' in values,
  },
  {
    title: 'Stakes',
    equations: ['elevation = start elevation + distance × percent ÷ 100'],
    terms: 'There is a stake at each interval, and the last is at the full run.',
    example: 'From 100.00 ft, falling 2% over 60 ft at 25 ft: 100.00, 99.50, 99.00 and 98.80.',
    isUsed: (values) => 'endElevation' in values,
  },
];
