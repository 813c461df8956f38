import type { Calculation } from '@/types/calculation';
import type { Notice, ReportRow } from '@/types/report';
import type { Formatter } from '@/utils/formatter';
import { isGreater } from '@/utils/tolerance';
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
  const { wallBeddingVolume, beddingVolume } = outputs;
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
      value: isGreater(wallBeddingVolume, beddingVolume) ? wallBeddingVolume : undefined,
      quantity: 'volume',
      caption: 'the difference comes out of backfill',
    },
    ...defineStoneRows(outputs),
    { label: 'Backfill volume', value: outputs.backfillVolume, quantity: 'volume' },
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

function getNotices({ inputs }: TrenchCalculation): Notice[] {
  const maximumDepth = Math.max(inputs.depth, inputs.endDepth ?? 0);
  if (inputs.wallType === 'vertical' && isGreater(PROTECTIVE_SYSTEM_DEPTH, maximumDepth)) return [];
  const message =
    'US rules require a protective system from 5 ft deep, and an engineer’s design for sloping or benching beyond 20 ft.';
  return [{ tone: 'info', message }];
}

function getSummary({ inputs }: TrenchCalculation, formatter: Formatter): string {
  const sizeText = [inputs.length, inputs.bottomWidth, inputs.depth]
    .map((value) => formatInputText(value, 'length', formatter))
    .join(' × ');
  if (inputs.endDepth === undefined) return sizeText;
  return `${sizeText} to ${formatInputText(inputs.endDepth, 'length', formatter)}`;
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
