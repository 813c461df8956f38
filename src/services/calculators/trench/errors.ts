import type { FieldError } from '@/types/form';
import { isGreater } from '@/utils/tolerance';
import type { TrenchInputs } from './calculate';

/** In m. It admits heights rounded to two decimals, such as 3 × 3.33 ft for 10 ft. */
const BENCH_TOTAL_TOLERANCE = 0.01;

function findBenchErrors({ depth, benchCount, benchHeight }: Partial<TrenchInputs>): FieldError[] {
  if (depth === undefined || benchCount === undefined || benchHeight === undefined) return [];
  if (!isGreater(Math.abs(benchCount * benchHeight - depth), BENCH_TOTAL_TOLERANCE)) return [];
  return [{ fieldKey: 'benchHeight', message: 'Bench heights must total trench depth' }];
}

function findPipeZoneErrors(inputs: Partial<TrenchInputs>): FieldError[] {
  const { bottomWidth, depth, pipeDiameter = 0, beddingDepth = 0, coverDepth = 0 } = inputs;
  if (bottomWidth === undefined || depth === undefined) return [];
  const shallowDepth = Math.min(depth, inputs.endDepth ?? depth);
  const pipeTopHeight = beddingDepth + pipeDiameter;

  const isPipeTooLarge = !isGreater(Math.min(bottomWidth, shallowDepth), pipeDiameter);
  const isAboveGround = isGreater(pipeTopHeight, shallowDepth);
  if (pipeDiameter > 0 && (isPipeTooLarge || isAboveGround)) {
    return [{ fieldKey: 'pipeDiameter', message: 'Pipe does not fit trench' }];
  }
  if (isAboveGround) {
    return [{ fieldKey: 'beddingDepth', message: 'Bedding is deeper than the trench' }];
  }
  if (isGreater(pipeTopHeight + coverDepth, shallowDepth)) {
    return [{ fieldKey: 'coverDepth', message: 'Stone cover comes above the top of the trench' }];
  }
  return [];
}

export function findTrenchErrors(inputs: Partial<TrenchInputs>): FieldError[] {
  return [...findBenchErrors(inputs), ...findPipeZoneErrors(inputs)];
}
