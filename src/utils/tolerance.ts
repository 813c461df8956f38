const RELATIVE_TOLERANCE = 1e-9;

export function isClose(first: number, second: number): boolean {
  const scale = Math.max(Math.abs(first), Math.abs(second));
  return Math.abs(first - second) <= RELATIVE_TOLERANCE * scale;
}

export function isGreater(value: number, limit: number): boolean {
  return value > limit && !isClose(value, limit);
}

export function isWithin(value: number, range: { minimum: number; maximum: number }): boolean {
  return !isGreater(range.minimum, value) && !isGreater(value, range.maximum);
}

/** Returns minuend − subtrahend, or exactly 0 when they differ only by floating-point noise. */
export function subtractWithTolerance(minuend: number, subtrahend: number): number {
  return isClose(minuend, subtrahend) ? 0 : minuend - subtrahend;
}

function snapToInteger(value: number): number {
  const nearestInteger = Math.round(value);
  return isClose(value, nearestInteger) ? nearestInteger : value;
}

export function roundUp(value: number): number {
  return Math.ceil(snapToInteger(value));
}

export function roundDown(value: number): number {
  return Math.floor(snapToInteger(value));
}
