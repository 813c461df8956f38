import { formatFixed, type Separators } from './formatNumber';

export function formatCount(count: number, separators: Separators): string {
  return formatFixed(count, 0, separators);
}

export function formatCalculationCount(count: number, separators: Separators): string {
  return `${formatCount(count, separators)} ${count === 1 ? 'calculation' : 'calculations'}`;
}
