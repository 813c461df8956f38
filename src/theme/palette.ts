import type { ModuleId } from '@/types/calculation';
import type { DrawingColor } from '@/types/drawing';

export interface TintedColor {
  color: string;
  tint: string;
}

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#E9EEF7',
  card: '#FFFFFF',
  inputFill: '#F6F8FC',
  text: '#14141F',
  secondaryText: '#474B57',
  divider: '#DDE3EC',
  inputBorder: '#7C8698',
  accent: '#075985',
  onAccent: '#FFFFFF',
  accentTint: '#E0F2FE',
  footer: '#16233A',
  footerButton: '#333E53',
  onFooter: '#FFFFFF',
  footerLabel: '#C3D0E4',
  highlight: '#FBBF24',
  onHighlight: '#14141F',
  toast: '#16233A',
  toastBorder: '#5B6B88',
  toastError: '#FCA5A5',
  error: '#991B1B',
  onError: '#FFFFFF',
  errorTint: '#FEF2F2',
  warning: '#713F12',
  warningTint: '#FEF3C7',
  success: '#166534',
  successTint: '#DCFCE7',
  scrim: 'rgba(12, 19, 32, 0.55)',
  shadow: 'rgba(20, 20, 31, 0.07)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0C1320',
  card: '#182234',
  inputFill: '#111A2A',
  text: '#F3F6FB',
  secondaryText: '#B4BFD1',
  divider: '#2A374E',
  inputBorder: '#72819B',
  accent: '#7DD3FC',
  onAccent: '#06263A',
  accentTint: '#133249',
  footer: '#24344F',
  footerButton: '#3E4C64',
  onFooter: '#FFFFFF',
  footerLabel: '#C3D0E4',
  highlight: '#FBBF24',
  onHighlight: '#14141F',
  toast: '#2E4060',
  toastBorder: '#72819B',
  toastError: '#FCA5A5',
  error: '#FCA5A5',
  onError: '#3B0A0A',
  errorTint: '#33191F',
  warning: '#FCD34D',
  warningTint: '#3A2E12',
  success: '#86EFAC',
  successTint: '#123524',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

const LIGHT_DRAWING_COLORS: Record<DrawingColor, string> = {
  label: LIGHT_COLORS.text,
  labelOnFill: '#FFFFFF',
  labelOnSoil: '#FFFFFF',
  dimensionLine: LIGHT_COLORS.secondaryText,
  matTop: '#3A475E',
  matFront: '#1F2A3D',
  matSide: '#131B29',
  laneMarking: '#FBBF24',
  looseStone: '#F2D9AE',
  compactedStone: '#DDB578',
  aggregate: '#A87B45',
  soil: '#8F5229',
  backfill: '#F3DFBD',
  bedding: '#8494AD',
  beddingToWalls: '#C5CFDE',
  stoneCover: '#9CC3B4',
  pipe: '#075985',
  pipeBore: '#FFFFFF',
  slopeFill: '#A7E0BC',
  slopeLine: '#166534',
  load: '#9A3412',
  haul: '#075985',
  dump: '#166534',
  return: '#0B76B7',
  spot: '#474B57',
  otherFleet: '#D3DBE7',
  availableFleet: '#F59E0B',
  neededFleet: '#075985',
};

const DARK_DRAWING_COLORS: Record<DrawingColor, string> = {
  ...LIGHT_DRAWING_COLORS,
  label: DARK_COLORS.text,
  labelOnFill: '#0C1320',
  dimensionLine: DARK_COLORS.secondaryText,
  matTop: '#66779A',
  matFront: '#4A5978',
  matSide: '#384560',
  soil: '#7A4523',
  backfill: '#DCC49A',
  pipe: '#1E8FD0',
  slopeFill: '#3F7A5E',
  slopeLine: '#4ADE80',
  load: '#FDBA74',
  haul: '#7DD3FC',
  dump: '#86EFAC',
  return: '#A5B4FC',
  spot: '#B4BFD1',
  otherFleet: '#3A4964',
  availableFleet: '#FBBF24',
  neededFleet: '#7DD3FC',
};

export interface Palette {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  modules: Record<ModuleId, TintedColor>;
  drawing: Record<DrawingColor, string>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    drawing: LIGHT_DRAWING_COLORS,
    modules: {
      asphalt: { color: '#334155', tint: '#E2E8F0' },
      base: { color: '#713F12', tint: '#FEF3C7' },
      truck: { color: '#075985', tint: '#E0F2FE' },
      trench: { color: '#9A3412', tint: '#FFEDD5' },
      grade: { color: '#166534', tint: '#DCFCE7' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    drawing: DARK_DRAWING_COLORS,
    modules: {
      asphalt: { color: '#CBD5E1', tint: '#2F3C54' },
      base: { color: '#FCD34D', tint: '#3A2E12' },
      truck: { color: '#7DD3FC', tint: '#14344B' },
      trench: { color: '#FDBA74', tint: '#42260F' },
      grade: { color: '#86EFAC', tint: '#123524' },
    },
  },
};
