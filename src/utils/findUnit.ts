import type { Dimension, Unit } from '@/types/units';
import { UNITS } from './units';

/** Ignores case, spaces, carets and the dot of an abbreviation, but not a decimal mark. */
function normalizeUnitName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[ ^]|\.(?!\d)/g, '')
    .replace('²', '2')
    .replace('³', '3');
}

/**
 * Returns the unit that `name` spells. A name with two meanings, such as "yards", resolves to the
 * unit of `preferredDimension`.
 */
export function findUnit(name: string, preferredDimension: Dimension): Unit | undefined {
  const normalizedName = normalizeUnitName(name);
  const matches = Object.values<Unit>(UNITS).filter((unit) =>
    [unit.symbol, unit.spokenName, ...unit.aliases].some(
      (spelling) => spelling !== '' && normalizeUnitName(spelling) === normalizedName,
    ),
  );
  return matches.find((unit) => unit.dimension === preferredDimension) ?? matches[0];
}
