import type { Calculation } from '@/types/calculation';
import type { Drawing, Point, Shape } from '@/types/drawing';
import type { Formatter } from '@/utils/formatter';
import { INCH } from '@/utils/units';
import { readAreas } from '../shared/areas';
import { formatInputText } from '../shared/rows';
import {
  clampValue,
  createDimensionLine,
  createLabel,
  createLines,
  createPolygon,
  DRAWING_WIDTH,
  getMidpoint,
  movePoint,
} from '../shared/shapes';
import type { AsphaltInputs, AsphaltOutputs } from './calculate';

/** The screen directions of the mat's length and width. */
const ALONG: Point = [0.95, -0.31];
const ACROSS: Point = [0.95, 0.31];
const DOWN: Point = [0, 1];
/** The drawn length plus the drawn width. */
const EDGE_TOTAL = 250;
const LEFT_MARGIN = 22;
const TOP_MARGIN = 26;

interface MatOutline {
  startLeft: Point;
  startRight: Point;
  endLeft: Point;
  endRight: Point;
}

/** Proportions follow the inputs logarithmically, because a lane is 100 times its width. */
function getOutline(length: number, startWidth: number, endWidth: number): MatOutline {
  const maximumWidth = Math.max(startWidth, endWidth);
  const lengthFraction = clampValue(0.5 + 0.13 * Math.log10(length / maximumWidth), 0.3, 0.76);
  const drawnLength = EDGE_TOTAL * lengthFraction;
  const widthScale = (EDGE_TOTAL - drawnLength) / maximumWidth;
  const startLeft: Point = [LEFT_MARGIN, TOP_MARGIN - ALONG[1] * drawnLength];
  const endLeft = movePoint(startLeft, ALONG, drawnLength);
  return {
    startLeft,
    endLeft,
    startRight: movePoint(startLeft, ACROSS, startWidth * widthScale),
    endRight: movePoint(endLeft, ACROSS, endWidth * widthScale),
  };
}

function drawMat(outline: MatOutline, drawnThickness: number): Shape[] {
  const { startLeft, startRight, endLeft, endRight } = outline;
  const lowerPoint = (point: Point): Point => movePoint(point, DOWN, drawnThickness);
  const startCenter = getMidpoint(startLeft, startRight);
  const endCenter = getMidpoint(endLeft, endRight);
  const frontFace = [startLeft, startRight, lowerPoint(startRight), lowerPoint(startLeft)];
  const sideFace = [startRight, endRight, lowerPoint(endRight), lowerPoint(startRight)];
  return [
    createPolygon(frontFace, { fill: 'matFront' }),
    createPolygon(sideFace, { fill: 'matSide' }),
    createPolygon([startLeft, endLeft, endRight, startRight], { fill: 'matTop' }),
    createLines([[movePoint(startCenter, ALONG, 10), movePoint(endCenter, ALONG, -10)]], {
      stroke: 'laneMarking',
      strokeWidth: 2.5,
      dashArray: '11 8',
    }),
  ];
}

export function getAsphaltDrawings(
  { inputs }: Calculation<AsphaltInputs, AsphaltOutputs>,
  formatter: Formatter,
): Drawing[] {
  const areas = readAreas(inputs);
  const { length, width: startWidth, thickness } = inputs;
  const endWidth = areas[0]?.endWidth ?? startWidth;
  const lengthText = formatInputText(length, 'length', formatter);
  const startWidthText = formatInputText(startWidth, 'length', formatter);
  const endWidthText = formatInputText(endWidth, 'length', formatter);
  const thicknessText = formatInputText(thickness, 'thickness', formatter);
  const isTaper = endWidthText !== startWidthText;

  const outline = getOutline(length, startWidth, endWidth);
  const { startLeft, startRight, endLeft, endRight } = outline;
  const drawnThickness = clampValue(4 + (2.5 * thickness) / INCH, 5, 22);
  const lengthStart = movePoint(startLeft, [-3, -10]);
  const lengthEnd = movePoint(endLeft, [-3, -10]);
  const widthStart = movePoint(startLeft, [-3, drawnThickness + 10]);
  const widthEnd = movePoint(startRight, [-3, drawnThickness + 10]);
  const thicknessTop = movePoint(endRight, [10, 0]);
  const lengthLabelPoint = movePoint(getMidpoint(lengthStart, lengthEnd), [-2, -7]);
  const widthLabelPoint = movePoint(getMidpoint(widthStart, widthEnd), [-5, 16]);

  const shapes = [
    ...drawMat(outline, drawnThickness),
    createDimensionLine(lengthStart, lengthEnd),
    createDimensionLine(widthStart, widthEnd),
    createDimensionLine(thicknessTop, movePoint(thicknessTop, DOWN, drawnThickness)),
    createLabel(lengthText, lengthLabelPoint, { maximumWidth: 96, rotation: -18 }),
    createLabel(startWidthText, widthLabelPoint, {
      maximumWidth: 72,
      rotation: startWidth === 0 ? 0 : 18,
    }),
    createLabel(thicknessText, movePoint(thicknessTop, [8, drawnThickness / 2 + 4.5]), {
      anchor: 'start',
      maximumWidth: DRAWING_WIDTH - thicknessTop[0] - 8,
    }),
  ];
  if (isTaper) {
    const [lineStart, lineEnd] = [movePoint(endLeft, [6, -9]), movePoint(endRight, [6, -9])];
    const position = movePoint(getMidpoint(lineStart, lineEnd), [6, -6]);
    shapes.push(
      createDimensionLine(lineStart, lineEnd),
      createLabel(endWidthText, position, { anchor: 'start', maximumWidth: 80 }),
    );
  }

  const widthText = isTaper ? `${startWidthText} to ${endWidthText}` : startWidthText;
  const lowestY = Math.max(widthEnd[1] + 8, widthLabelPoint[1] + 14, endRight[1] + 30);
  return [
    {
      width: DRAWING_WIDTH,
      height: lowestY,
      shapes,
      description: `Asphalt mat ${lengthText} long, ${widthText} wide and ${thicknessText} thick`,
      caption: areas.length > 1 ? `Drawing shows area 1 of ${areas.length}` : undefined,
    },
  ];
}
