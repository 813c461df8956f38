import { calculateWidthAtHeight, type TrenchSection } from '@/services/formulas/trench';
import type { Calculation } from '@/types/calculation';
import type { Drawing, LegendItem, Point, Shape } from '@/types/drawing';
import type { Formatter } from '@/utils/formatter';
import { isGreater } from '@/utils/tolerance';
import { formatInputText, formatResultText } from '../shared/rows';
import {
  createCircles,
  createDimensionLine,
  createLabel,
  createLines,
  createPolygon,
  createRectangle,
  DRAWING_WIDTH,
} from '../shared/shapes';
import { getTrenchSection, type TrenchInputs, type TrenchOutputs } from './calculate';

type TrenchCalculation = Calculation<TrenchInputs, TrenchOutputs>;

const CENTER_X = DRAWING_WIDTH / 2;
const GROUND_Y = 32;
const MAXIMUM_DRAWN_WIDTH = 190;
const MAXIMUM_DRAWN_DEPTH = 124;
/** A thinner section is exaggerated to this size. */
const MINIMUM_DRAWN_SIZE = 14;
const MINIMUM_GROUND_HEIGHT = 40;

/** Maps (distance from the centre line, height above the bottom), in m, to the drawing. */
type Projection = (offset: number, height: number) => Point;

/** Returns the right wall from the bottom up to `height`, as (offset, height) pairs in m. */
function getWallProfile(section: TrenchSection, height: number): Point[] {
  const profile: Point[] = [[section.bottomWidth / 2, 0]];
  if (section.wall === 'benched') {
    for (let tier = 1; isGreater(height, tier * section.tierHeight); tier += 1) {
      const benchHeight = tier * section.tierHeight;
      const innerOffset = calculateWidthAtHeight(section, benchHeight) / 2;
      profile.push([innerOffset, benchHeight], [innerOffset + section.benchWidth, benchHeight]);
    }
  }
  return [...profile, [calculateWidthAtHeight(section, height) / 2, height]];
}

function getOutline(section: TrenchSection, height: number, project: Projection): Point[] {
  const profile = getWallProfile(section, height);
  const leftWall = profile.map(([offset, y]) => project(-offset, y)).reverse();
  return [...leftWall, ...profile.map(([offset, y]) => project(offset, y))];
}

interface Layer extends LegendItem {
  shape: Shape;
}

/** Returns what fills the trench, back to front. */
function drawLayers(
  { inputs, outputs }: TrenchCalculation,
  depth: number,
  scale: number,
  project: Projection,
): Layer[] {
  const { bottomWidth, pipeDiameter, beddingDepth, coverDepth = 0 } = inputs;
  const section = getTrenchSection(inputs);
  const beddingHeight = beddingDepth + pipeDiameter / 2;
  const layers: Layer[] = [];
  const addLayer = (item: LegendItem, layerSection: TrenchSection, height: number): void => {
    const outline = getOutline(layerSection, height, project);
    const style = { fill: item.color, stroke: item.color, strokeWidth: 0.8 };
    layers.push({ ...item, shape: createPolygon(outline, style) });
  };

  addLayer({ label: 'Backfill', color: 'backfill' }, section, depth);
  if (outputs.coverVolume) {
    const coverHeight = beddingDepth + pipeDiameter + coverDepth;
    addLayer({ label: 'Stone cover', color: 'stoneCover' }, section, coverHeight);
  }
  if (isGreater(outputs.wallBeddingVolume, outputs.beddingVolume)) {
    addLayer({ label: 'Extra bedding', color: 'beddingToWalls' }, section, beddingHeight);
  }
  if (beddingHeight > 0) {
    const verticalSection: TrenchSection = { wall: 'sloped', bottomWidth, slope: 0 };
    addLayer({ label: 'Bedding', color: 'bedding' }, verticalSection, beddingHeight);
  }
  if (pipeDiameter > 0) {
    const radius = Math.max((pipeDiameter / 2) * scale - 1, 1);
    const style = { fill: 'pipeBore', stroke: 'pipe', strokeWidth: 2 } as const;
    const shape = createCircles([project(0, beddingHeight)], radius, style);
    layers.push({ label: 'Pipe', color: 'pipe', shape });
  }
  return layers;
}

function describeWalls({ wallSlope, benchCount }: TrenchInputs, formatter: Formatter): string {
  if (wallSlope !== undefined) return formatInputText(wallSlope, 'slope', formatter);
  if (benchCount === undefined) return 'Vertical';
  return benchCount === 1 ? '1 tier' : `${benchCount} tiers`;
}

export function getTrenchDrawings(calculation: TrenchCalculation, formatter: Formatter): Drawing[] {
  const { inputs, outputs } = calculation;
  const { bottomWidth, endDepth = inputs.depth } = inputs;
  const depth = Math.max(inputs.depth, endDepth);
  const shallowDepth = Math.min(inputs.depth, endDepth);
  const scale = Math.min(MAXIMUM_DRAWN_WIDTH / outputs.topWidth, MAXIMUM_DRAWN_DEPTH / depth);
  const widthScale = Math.max(scale, MINIMUM_DRAWN_SIZE / outputs.topWidth);
  const depthScale = Math.max(scale, MINIMUM_DRAWN_SIZE / depth);
  const bottomY = GROUND_Y + depth * depthScale;
  const project: Projection = (offset, height) => [
    CENTER_X + offset * widthScale,
    bottomY - height * depthScale,
  ];
  const groundHeight = Math.max(depth * depthScale + 14, MINIMUM_GROUND_HEIGHT);
  const drawWidthLine = (width: number, y: number): Shape =>
    createDimensionLine([project(-width / 2, 0)[0], y], [project(width / 2, 0)[0], y]);

  const bottomText = formatResultText(bottomWidth, 'length', formatter);
  const topText = formatResultText(outputs.topWidth, 'length', formatter);
  const depthText = formatResultText(depth, 'length', formatter);
  const wallText = describeWalls(inputs, formatter);
  const sideLabelY = GROUND_Y + groundHeight / 2;
  const soilWidth = project(-outputs.topWidth / 2, 0)[0];
  const sideLabel = { maximumWidth: soilWidth - 12, color: 'labelOnSoil' } as const;
  const lowerLineY = GROUND_Y + groundHeight + 9;
  const depthLineX = DRAWING_WIDTH - 11;
  const layers = drawLayers(calculation, depth, scale, project);

  const shapes = [
    createRectangle([0, GROUND_Y], [DRAWING_WIDTH, groundHeight], 6, 'soil'),
    ...layers.map(({ shape }) => shape),
    drawWidthLine(outputs.topWidth, GROUND_Y - 9),
    drawWidthLine(bottomWidth, lowerLineY),
    createDimensionLine([depthLineX, GROUND_Y + 3], [depthLineX, bottomY], 'labelOnSoil'),
    createLabel(topText, [CENTER_X, GROUND_Y - 18], { maximumWidth: DRAWING_WIDTH }),
    createLabel(bottomText, [CENTER_X, lowerLineY + 19], { maximumWidth: DRAWING_WIDTH }),
    createLabel(wallText, [7, sideLabelY], { ...sideLabel, anchor: 'start' }),
    createLabel(depthText, [depthLineX - 8, sideLabelY], {
      ...sideLabel,
      maximumWidth: soilWidth - 22,
      anchor: 'end',
    }),
  ];

  const captions: string[] = [];
  if (widthScale > scale) captions.push('Width exaggerated.');
  if (depthScale > scale) captions.push('Depth exaggerated.');
  if (isGreater(depth, shallowDepth)) {
    const offset = calculateWidthAtHeight(getTrenchSection(inputs), shallowDepth) / 2;
    const line = [project(-offset, shallowDepth), project(offset, shallowDepth)];
    shapes.push(createLines([line], { stroke: 'soil', strokeWidth: 1.5, dashArray: '5 4' }));
    const shallowText = formatResultText(shallowDepth, 'length', formatter);
    captions.push(`Deep end shown. Dashed line: the ${shallowText} end.`);
  }

  return [
    {
      width: DRAWING_WIDTH,
      height: lowerLineY + 23,
      shapes,
      legend: layers.length > 1 ? layers.map(({ label, color }) => ({ label, color })) : [],
      caption: captions.join(' ') || undefined,
      description: `Trench section ${depthText} deep, ${bottomText} wide at the bottom and ${topText} at the top. Walls: ${wallText}`,
    },
  ];
}
