import { calculateElevation } from '@/services/formulas/grade';
import type { Calculation } from '@/types/calculation';
import type { Notice, ReportRow, StakeTable } from '@/types/report';
import type { Formatter } from '@/utils/formatter';
import { isGreater } from '@/utils/tolerance';
import { formatChoiceRows, formatResultText, formatRows } from '../shared/rows';
import type { CalculatorReport } from '../types';
import type { GradeInputs, GradeOutputs } from './calculate';
import { DIRECTION_NAMES, GRADE_LABEL_NAMES, STAKES_GROUP } from './form';

type GradeCalculation = Calculation<GradeInputs, GradeOutputs>;

/** In m. A smaller rise is also shown in inches or millimetres. */
const SMALL_RISE_LIMIT = 1;

function formatRatioRow({ ratio }: GradeOutputs, formatter: Formatter): ReportRow {
  if (ratio === undefined) return { label: 'Ratio', figure: { text: 'flat', unit: '' } };
  return {
    label: 'Ratio',
    figure: { ...formatter.formatResult(ratio, 'ratio'), valueUnit: '1:N' },
    alternate: formatter.formatResult(ratio, 'slope'),
  };
}

function getResultRows({ outputs }: GradeCalculation, formatter: Formatter): ReportRow[] {
  const { rise } = outputs;
  const isSmallRise = !!rise && isGreater(SMALL_RISE_LIMIT, Math.abs(rise));
  return [
    { label: 'Percent', figure: formatter.formatResult(outputs.percent, 'percent') },
    formatRatioRow(outputs, formatter),
    ...formatRows(
      [
        { label: 'Angle', value: outputs.angle, quantity: 'angle' },
        {
          label: 'Rise',
          value: rise,
          quantity: 'length',
          alternateQuantity: isSmallRise ? 'thickness' : undefined,
        },
        { label: 'Run', value: outputs.run, quantity: 'length' },
        { label: 'Slope length', value: outputs.slopeLength, quantity: 'length' },
        {
          label: 'End elevation',
          value: outputs.endElevation,
          quantity: 'elevation',
          sectionId: STAKES_GROUP.id,
        },
      ],
      formatter,
    ),
  ];
}

function formatRatioWithDirection(calculation: GradeCalculation, formatter: Formatter): string {
  const { ratio } = calculation.outputs;
  if (ratio === undefined) return 'flat';
  return `${formatResultText(ratio, 'ratio', formatter)} ${calculation.inputs.direction}`;
}

function getSummary(calculation: GradeCalculation, formatter: Formatter): string {
  const { rise, run } = calculation.outputs;
  if (rise === undefined || run === undefined) {
    return formatRatioWithDirection(calculation, formatter);
  }
  const riseText = formatResultText(Math.abs(rise), 'length', formatter);
  const runText = formatResultText(run, 'length', formatter);
  return `${riseText} ${rise < 0 ? 'fall' : 'rise'} over ${runText}`;
}

function getNotices({ outputs }: GradeCalculation): Notice[] {
  if (outputs.run !== undefined) return [];
  const message = 'Percent and ratio say the same thing. Pick Rise or Run to get distances.';
  return [{ tone: 'info', message }];
}

/** Expands the stored grade and stake count into rows; the last row is at the full run. */
function getStakeTable(
  { inputs, outputs }: GradeCalculation,
  formatter: Formatter,
): StakeTable | undefined {
  const { startElevation = 0, stakeInterval = 0 } = inputs;
  const { stakeCount, percent, run = 0 } = outputs;
  if (stakeCount === undefined) return undefined;
  return {
    rowCount: stakeCount,
    getRow: (index) => {
      const distance = index === stakeCount - 1 ? run : index * stakeInterval;
      const elevation = calculateElevation(startElevation, percent, distance);
      return {
        distance: formatter.formatInput(distance, 'length'),
        elevation: formatter.formatResult(elevation, 'elevation'),
      };
    },
  };
}

export const gradeReport: CalculatorReport<GradeInputs, GradeOutputs> = {
  getHeadlineLabel: ({ gradeLabel = '' }) => GRADE_LABEL_NAMES[gradeLabel] ?? 'Grade',
  getHeadline: (calculation, formatter) => ({
    figure: formatter.formatResult(calculation.outputs.percent, 'percent'),
    detail: formatRatioWithDirection(calculation, formatter),
  }),
  getSubtitle: ({ gradeLabel = '' }) => GRADE_LABEL_NAMES[gradeLabel],
  getSummary,
  getChoiceRows: ({ gradeLabel = '', direction }) =>
    formatChoiceRows({
      Label: GRADE_LABEL_NAMES[gradeLabel],
      Direction: DIRECTION_NAMES[direction],
    }),
  getResultRows,
  getNotices,
  getStakeTable,
};
