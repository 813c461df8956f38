import type { ColorScheme } from './palette';

const DAY_COLORS = {
  sky: '#D5E5F7',
  outerHalo: '#E2E9F6',
  middleHalo: '#F3E9E6',
  innerHalo: '#FCE6CC',
  sun: '#FDC877',
  farHill: '#B4CBEA',
  middleHill: '#8FB2DF',
  nearHill: '#6C99D1',
  road: '#1F2A3D',
  roadEdge: '#E2E8F0',
  machineFrame: '#1F2A3D',
  machineBody: '#F59E0B',
  wheelHub: '#CBD5E1',
  truckBed: '#0B76B7',
  truckRib: '#075985',
  window: '#E0F2FE',
  baseFront: '#E0BC86',
  baseSide: '#C9A066',
  subgradeSide: '#8A6233',
  earth: '#B8703C',
  topsoil: '#7C4520',
  flag: '#EA580C',
};

const NIGHT_COLORS: typeof DAY_COLORS = {
  ...DAY_COLORS,
  sky: '#101B33',
  outerHalo: '#14213D',
  middleHalo: '#1A2A4B',
  innerHalo: '#26395F',
  sun: '#E9EEF7',
  farHill: '#2B426B',
  middleHill: '#243A60',
  nearHill: '#2F4A78',
  road: '#0A101C',
  machineFrame: '#66779A',
  wheelHub: '#182234',
};

/** The colours of the illustrations on Home. */
export const ARTWORK_COLORS: Record<ColorScheme, typeof DAY_COLORS> = {
  light: DAY_COLORS,
  dark: NIGHT_COLORS,
};
