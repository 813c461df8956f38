export type DrawingColor =
  | 'label'
  | 'labelOnFill'
  | 'labelOnSoil'
  | 'dimensionLine'
  | 'matTop'
  | 'matFront'
  | 'matSide'
  | 'laneMarking'
  | 'looseStone'
  | 'compactedStone'
  | 'aggregate'
  | 'soil'
  | 'backfill'
  | 'bedding'
  | 'beddingToWalls'
  | 'stoneCover'
  | 'pipe'
  | 'pipeBore'
  | 'slopeFill'
  | 'slopeLine'
  | 'load'
  | 'haul'
  | 'dump'
  | 'return'
  | 'spot'
  | 'otherFleet'
  | 'availableFleet'
  | 'neededFleet';

export type Point = readonly [x: number, y: number];

export interface PathShape {
  kind: 'path';
  /** SVG path data. */
  data: string;
  fill?: DrawingColor;
  stroke?: DrawingColor;
  strokeWidth?: number;
  dashArray?: string;
}

export interface LabelShape {
  kind: 'label';
  text: string;
  /** The anchor point on the baseline. */
  position: Point;
  anchor: 'start' | 'middle' | 'end';
  fontSize: number;
  color: DrawingColor;
  /** Clockwise degrees about `position`. */
  rotation: number;
}

export type Shape = PathShape | LabelShape;

export interface LegendItem {
  label: string;
  color: DrawingColor;
}

/** Renderer-independent geometry, shared by the screens and the PDF sheet. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
  /** The text alternative for screen readers. */
  description: string;
  title?: string;
  legend?: LegendItem[];
  caption?: string;
}
