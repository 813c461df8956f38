import type { Calculation } from '@/types/calculation';
import type { Notice, ReportRow } from '@/types/report';
import type { Formatter } from '@/utils/formatter';
import { isGreater, subtractWithTolerance } from '@/utils/tolerance';
import { FOOT } from '@/utils/units';
import {
  formatChoiceRows,
  formatInputText,
  formatResultText,
  formatRows,
  type RowDefinition,
} from '../shared/rows';
import type { CalculatorReport } from '../types';
import type { TrenchInputs, TrenchOutputs } from './calculate';
import { STONE_COVER_GROUP, WALL_TYPE_NAMES } from './form';

type TrenchCalculation = Calculation<TrenchInputs, TrenchOutputs>;

const PROTECTIVE_SYSTEM_DEPTH = 5 * FOOT;

function defineStoneRows({ coverVolume, stoneVolume, stoneMass }: TrenchOutputs): RowDefinition[] {
  const sectionId = STONE_COVER_GROUP.id;
  const caption = 'bedding and cover, out to the walls';
  return [
    { label: 'Cover stone', value: coverVolume, quantity: 'volume', sectionId },
    { label: 'Stone in all', value: stoneVolume, quantity: 'volume', caption, sectionId },
    { label: 'Stone weight', value: stoneMass, quantity: 'mass', sectionId },
  ];
}

function getResultRows({ inputs, outputs }: TrenchCalculation, formatter: Formatter): ReportRow[] {
  const { wallBeddingVolume, beddingVolume, backfillVolume } = outputs;
  const hasExtraBedding = isGreater(wallBeddingVolume, beddingVolume);
  const definitions: RowDefinition[] = [
    {
      label: 'Bank volume',
      value: outputs.bankVolume,
      quantity: 'volume',
      alternateQuantity: 'volumeInFeet',
      caption: 'in the ground',
    },
    {
      label: 'Loose volume',
      value: outputs.looseVolume,
      quantity: 'volume',
      caption: 'once dug, with swell',
    },
    { label: 'Pipe volume', value: outputs.pipeVolume, quantity: 'volume' },
    { label: 'Bedding volume', value: beddingVolume, quantity: 'volume' },
    {
      label: 'Bedding out to the walls',
      value: hasExtraBedding ? wallBeddingVolume : undefined,
      quantity: 'volume',
      caption: 'the difference comes out of backfill',
    },
    ...defineStoneRows(outputs),
    { label: 'Backfill volume', value: backfillVolume, quantity: 'volume' },
    {
      label: 'Backfill if bedded to the walls',
      value: hasExtraBedding
        ? subtractWithTolerance(backfillVolume + beddingVolume, wallBeddingVolume)
        : undefined,
      quantity: 'volume',
    },
    {
      label: 'Spoil to remove',
      value: outputs.looseVolume,
      quantity: 'volume',
      caption: 'if all soil is hauled away',
    },
    { label: 'Left over if soil is reused', value: outputs.leftoverVolume, quantity: 'volume' },
    {
      label: 'Top width',
      value: outputs.topWidth,
      quantity: 'length',
      caption: inputs.endDepth === undefined ? undefined : 'at the deep end',
    },
  ];
  return formatRows(definitions, formatter);
}

function getNotices({ inputs }: TrenchCalculation, { unitSystem }: Formatter): Notice[] {
  const isShallow = isGreater(
    PROTECTIVE_SYSTEM_DEPTH,
    Math.max(inputs.depth, inputs.endDepth ?? 0),
  );
  if (isShallow && inputs.wallType === 'vertical') return [];
  const [protectedDepth, engineeredDepth] =
    unitSystem === 'imperial' ? ['5 ft', '20 ft'] : ['5 ft (1.5 m)', '20 ft (6.1 m)'];
  const message = `US rules require a protective system from ${protectedDepth} deep, and an engineer’s design for sloping or benching beyond ${engineeredDepth}.`;
  return [{ tone: isShallow ? 'info' : 'warning', message }];
}

function getSummary({ inputs }: TrenchCalculation, formatter: Formatter): string {
  const { length, bottomWidth, depth, endDepth, wallType } = inputs;
  const formatLength = (value: number): string => formatInputText(value, 'length', formatter);
  const sizeText = [length, bottomWidth, depth].map(formatLength).join(' × ');
  const endText = endDepth === undefined ? '' : ` to ${formatLength(endDepth)}`;
  return sizeText + endText + (wallType === 'vertical' ? '' : ` · ${wallType}`);
}

export const trenchReport: CalculatorReport<TrenchInputs, TrenchOutputs> = {
  footnote: 'This gives quantities, not a trench safety design.',
  getHeadlineLabel: () => 'Bank volume',
  getHeadline: ({ outputs }, formatter) => ({
    figure: formatter.formatResult(outputs.bankVolume, 'volume'),
    suffix: 'bank',
    detail: `${formatResultText(outputs.looseVolume, 'volume', formatter)} loose`,
  }),
  getSummary,
  getChoiceRows: (inputs) =>
    formatChoiceRows({ Walls: WALL_TYPE_NAMES[inputs.wallType], Soil: inputs.soilName }),
  getResultRows,
  getNotices,
};
