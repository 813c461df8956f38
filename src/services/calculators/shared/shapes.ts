import type { DrawingColor, LabelShape, PathShape, Point } from '@/types/drawing';
import { fitFontSize } from '@/utils/textWidth';

export const DRAWING_WIDTH = 326;
export const LABEL_FONT_SIZE = 13;

const MINIMUM_LABEL_FONT_SIZE = 9;
const TICK_LENGTH = 5;

type PathStyle = Omit<PathShape, 'kind' | 'data'>;

interface LabelOptions {
  /** The font shrinks to fit this width. Text that would be illegible becomes an ellipsis. */
  maximumWidth: number;
  anchor?: LabelShape['anchor'];
  color?: DrawingColor;
  rotation?: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function movePoint([x, y]: Point, [deltaX, deltaY]: Point, distance = 1): Point {
  return [x + deltaX * distance, y + deltaY * distance];
}

export function getMidpoint(start: Point, end: Point): Point {
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}

function joinPoints(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createPolygon(points: Point[], style: PathStyle): PathShape {
  return { kind: 'path', data: `${joinPoints(points)}Z`, ...style };
}

export function createLines(polylines: Point[][], style: PathStyle): PathShape {
  return { kind: 'path', data: polylines.map(joinPoints).join(''), ...style };
}

export function createRectangle(
  [x, y]: Point,
  [width, height]: Point,
  cornerRadius: number,
  fill: DrawingColor,
): PathShape {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const drawCorner = (signX: number, signY: number): string =>
    `a${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 1 ${(signX * radius).toFixed(2)} ${(signY * radius).toFixed(2)}`;
  const straightWidth = (width - 2 * radius).toFixed(2);
  const straightHeight = (height - 2 * radius).toFixed(2);
  const data =
    `${joinPoints([[x + radius, y]])}h${straightWidth}${drawCorner(1, 1)}` +
    `v${straightHeight}${drawCorner(-1, 1)}h-${straightWidth}${drawCorner(-1, -1)}` +
    `v-${straightHeight}${drawCorner(1, -1)}Z`;
  return { kind: 'path', data, fill };
}

export function createCircles(centers: Point[], radius: number, style: PathStyle): PathShape {
  const arc = `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 1 0`;
  const diameter = (2 * Number(radius.toFixed(1))).toFixed(1);
  const data = centers
    .map(([x, y]) => `${joinPoints([[x - radius, y]])}${arc} ${diameter} 0${arc} -${diameter} 0Z`)
    .join('');
  return { kind: 'path', data, ...style };
}

/** Returns a line from `start` to `end` with a perpendicular tick at each end. */
export function createDimensionLine(
  start: Point,
  end: Point,
  stroke: DrawingColor = 'dimensionLine',
): PathShape {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const normal: Point = [-Math.sin(angle), Math.cos(angle)];
  const ticks = [start, end].map((point) => [
    movePoint(point, normal, -TICK_LENGTH),
    movePoint(point, normal, TICK_LENGTH),
  ]);
  return createLines([[start, end], ...ticks], { stroke, strokeWidth: 1.2 });
}

export function createLabel(text: string, position: Point, options: LabelOptions): LabelShape {
  const { maximumWidth, anchor = 'middle', color = 'label', rotation = 0 } = options;
  const fontSize = fitFontSize(text, maximumWidth, LABEL_FONT_SIZE);
  if (fontSize < MINIMUM_LABEL_FONT_SIZE)
    return createLabel('…', position, { ...options, maximumWidth: Infinity });
  return { kind: 'label', text, position, anchor, color, rotation, fontSize };
}
