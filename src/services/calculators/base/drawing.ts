import type { Calculation } from '@/types/calculation';
import type { Drawing, DrawingColor, Point, Shape } from '@/types/drawing';
import type { Formatter } from '@/utils/formatter';
import { INCH } from '@/utils/units';
import { formatResultText } from '../shared/rows';
import {
  clampValue,
  createCircles,
  createLabel,
  createLines,
  createRectangle,
  DRAWING_WIDTH,
} from '../shared/shapes';
import type { BaseInputs, BaseOutputs } from './calculate';

const BLOCK_WIDTH = 132;
const LABEL_BAND_HEIGHT = 24;
const SUBGRADE_HEIGHT = 24;
const STONE_COLUMN_COUNT = 8;
const STONE_ROW_COUNT = 3;

interface Block {
  left: number;
  height: number;
  fill: DrawingColor;
  name: string;
  depthText: string;
}

/** Both blocks hold the same stones, so the compacted one shows them packed closer. */
function getStoneCenters({ left, height }: Block, top: number): Point[] {
  return Array.from({ length: STONE_COLUMN_COUNT * STONE_ROW_COUNT }, (_, index): Point => {
    const column = index % STONE_COLUMN_COUNT;
    const row = Math.floor(index / STONE_COLUMN_COUNT);
    const columnOffset = row % 2 === 0 ? 0.5 : 1;
    const rowOffset = column % 2 === 0 ? 0.45 : 0.65;
    return [
      left + ((column + columnOffset) * BLOCK_WIDTH) / (STONE_COLUMN_COUNT + 0.5),
      top + ((row + rowOffset) * height) / (STONE_ROW_COUNT + 0.1),
    ];
  });
}

function drawBlock(block: Block, subgradeY: number): Shape[] {
  const top = subgradeY - block.height;
  const centerX = block.left + BLOCK_WIDTH / 2;
  const stones = getStoneCenters(block, top);
  const largeStones = stones.filter((_, index) => index % 3 === 0);
  const maximumWidth = BLOCK_WIDTH;
  return [
    createRectangle([block.left, top], [BLOCK_WIDTH, block.height], 2, block.fill),
    createCircles(stones, 1.9, { fill: 'aggregate' }),
    createCircles(largeStones, 3.2, { fill: 'aggregate' }),
    createLabel(block.depthText, [centerX, top - 7], { maximumWidth }),
    createLabel(block.name, [centerX, subgradeY + 16.5], { maximumWidth, color: 'labelOnSoil' }),
  ];
}

export function getBaseDrawings(
  { inputs, outputs }: Calculation<BaseInputs, BaseOutputs>,
  formatter: Formatter,
): Drawing[] {
  const compactedHeight = clampValue(20 + (3 * inputs.depth) / INCH, 28, 56);
  const loose: Block = {
    left: 10,
    height: compactedHeight * inputs.compactionFactor,
    fill: 'looseStone',
    name: 'Loose',
    depthText: formatResultText(outputs.looseDepth, 'thickness', formatter),
  };
  const compacted: Block = {
    left: DRAWING_WIDTH - BLOCK_WIDTH - 10,
    height: compactedHeight,
    fill: 'compactedStone',
    name: 'Compacted',
    depthText: formatResultText(inputs.depth, 'thickness', formatter),
  };

  const subgradeY = LABEL_BAND_HEIGHT + loose.height;
  const arrowY = subgradeY - compactedHeight / 2;
  const tip: Point = [DRAWING_WIDTH / 2 + 11, arrowY];
  const shaft: Point[] = [[tip[0] - 22, arrowY], tip];
  const head: Point[] = [[tip[0] - 7, arrowY - 7], tip, [tip[0] - 7, arrowY + 7]];
  return [
    {
      width: DRAWING_WIDTH,
      height: subgradeY + SUBGRADE_HEIGHT,
      shapes: [
        createRectangle([0, subgradeY], [DRAWING_WIDTH, SUBGRADE_HEIGHT], 6, 'soil'),
        ...drawBlock(loose, subgradeY),
        ...drawBlock(compacted, subgradeY),
        createLines([shaft, head], { stroke: 'dimensionLine', strokeWidth: 2 }),
      ],
      description: `A loose layer of ${loose.depthText} rolls down to ${compacted.depthText}`,
    },
  ];
}
