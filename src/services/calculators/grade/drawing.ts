import type { Calculation } from '@/types/calculation';
import type { Drawing, Point, Shape } from '@/types/drawing';
import type { Formatter } from '@/utils/formatter';
import { formatResultText } from '../shared/rows';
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
import type { GradeInputs, GradeOutputs } from './calculate';

const MAXIMUM_DRAWN_RUN = 244;
const MAXIMUM_DRAWN_RISE = 132;
const RISE_LABEL_WIDTH = 62;
const TOP_MARGIN = 26;
const ANGLE_ARC_RADIUS = 84;
/** Gradients outside these limits are too thin to see at scale. */
const MINIMUM_DRAWN_GRADIENT = 0.08;
const MAXIMUM_DRAWN_GRADIENT = 8;

function getScaleCaption(gradient: number): string | undefined {
  if (gradient > MAXIMUM_DRAWN_GRADIENT) return 'Run exaggerated to show the slope';
  const isTooFlat = gradient > 0 && gradient < MINIMUM_DRAWN_GRADIENT;
  return isTooFlat ? 'Rise exaggerated to show the slope' : undefined;
}

/** Returns a label that lies along the slope, on its open side. */
function drawSlopeLabel(text: string, left: Point, right: Point): Shape {
  const angle = Math.atan2(right[1] - left[1], right[0] - left[0]);
  const position = movePoint(getMidpoint(left, right), [Math.sin(angle), -Math.cos(angle)], 10);
  const maximumWidth = Math.hypot(right[0] - left[0], right[1] - left[1]);
  return createLabel(text, position, { maximumWidth, rotation: (angle * 180) / Math.PI });
}

/** Returns the arc that marks the angle between the run and the slope. */
function drawAngleArc(toe: Point, crest: Point): Shape {
  const [deltaX, deltaY] = [crest[0] - toe[0], crest[1] - toe[1]];
  const radius = Math.min(ANGLE_ARC_RADIUS, Math.abs(deltaX) * 0.7);
  const angle = Math.atan2(deltaY, Math.abs(deltaX));
  const points = [0, 0.2, 0.4, 0.6, 0.8, 1].map((fraction) =>
    movePoint(
      toe,
      [Math.sign(deltaX) * Math.cos(angle * fraction), Math.sin(angle * fraction)],
      radius,
    ),
  );
  return createLines([points], { stroke: 'slopeLine', strokeWidth: 1.5 });
}

export function getGradeDrawings(
  { outputs }: Calculation<GradeInputs, GradeOutputs>,
  formatter: Formatter,
): Drawing[] {
  const { percent, rise, run } = outputs;
  const gradient = Math.abs(percent) / 100;
  const drawnGradient =
    gradient === 0 ? 0 : clampValue(gradient, MINIMUM_DRAWN_GRADIENT, MAXIMUM_DRAWN_GRADIENT);
  const drawnRun = Math.min(MAXIMUM_DRAWN_RUN, MAXIMUM_DRAWN_RISE / drawnGradient);
  const baseY = TOP_MARGIN + drawnRun * drawnGradient;

  // A falling grade is the mirror image of a rising one.
  const isFalling = percent < 0;
  const highSide = isFalling ? -1 : 1;
  const labelShift = rise ? (RISE_LABEL_WIDTH + 16) / 2 : 0;
  const centerX = DRAWING_WIDTH / 2 - highSide * labelShift;
  const toe: Point = [centerX - (highSide * drawnRun) / 2, baseY];
  const heel: Point = [centerX + (highSide * drawnRun) / 2, baseY];
  const crest: Point = [heel[0], TOP_MARGIN];

  const percentText = formatResultText(percent, 'percent', formatter);
  const angleText = formatResultText(outputs.angle, 'angle', formatter);
  const [left, right] = isFalling ? [crest, toe] : [toe, crest];
  const shapes = [
    createPolygon([toe, heel, crest], { fill: 'slopeFill' }),
    drawAngleArc(toe, crest),
    createLines([[toe, crest]], { stroke: 'slopeLine', strokeWidth: 4 }),
    drawSlopeLabel(`${percentText} · ${angleText}`, left, right),
  ];
  let description = `Slope of ${percentText}, or ${angleText}`;

  if (rise !== undefined && run !== undefined) {
    const runText = formatResultText(run, 'length', formatter);
    const riseText = formatResultText(Math.abs(rise), 'length', formatter);
    description += `: ${riseText} ${isFalling ? 'down' : 'up'} over ${runText}`;
    shapes.push(
      createDimensionLine(movePoint(toe, [0, 12]), movePoint(heel, [0, 12])),
      createLabel(runText, [centerX, baseY + 31], { maximumWidth: MAXIMUM_DRAWN_RUN }),
    );
    if (rise !== 0) {
      const lineTop = movePoint(crest, [highSide * 11, 0]);
      const lineBottom = movePoint(heel, [highSide * 11, 0]);
      const position = movePoint(getMidpoint(lineTop, lineBottom), [highSide * 7, 4.5]);
      const anchor = isFalling ? 'end' : 'start';
      const maximumWidth = isFalling ? position[0] : DRAWING_WIDTH - position[0];
      shapes.push(
        createDimensionLine(lineTop, lineBottom),
        createLabel(riseText, position, { anchor, maximumWidth }),
      );
    }
  }

  const height = baseY + (run === undefined ? 6 : 36);
  return [
    { width: DRAWING_WIDTH, height, shapes, description, caption: getScaleCaption(gradient) },
  ];
}
