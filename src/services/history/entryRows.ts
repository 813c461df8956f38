import { getHeadline, joinHeadline } from '@/services/reports/buildReport';
import type { Calculation, Inputs } from '@/types/calculation';
import type { NewEntryRow } from '@/types/storage';
import type { Formatter } from '@/utils/formatter';
import { isClose } from '@/utils/tolerance';

export function createEntryRow(
  id: string,
  calculation: Calculation,
  formatter: Formatter,
  savedAt: Date,
): NewEntryRow {
  return {
    id,
    module: calculation.module,
    unitSystem: formatter.unitSystem,
    inputs: JSON.stringify(calculation.inputs),
    outputs: JSON.stringify(calculation.outputs),
    headline: joinHeadline(getHeadline(calculation, formatter)),
    note: '',
    createdAt: savedAt.toISOString(),
    updatedAt: savedAt.toISOString(),
  };
}

export function areInputsEqual(first: Inputs, second: Inputs): boolean {
  return Object.keys({ ...first, ...second }).every((key) => {
    const [firstValue, secondValue] = [first[key], second[key]];
    const areNumbers = typeof firstValue === 'number' && typeof secondValue === 'number';
    return areNumbers ? isClose(firstValue, secondValue) : firstValue === secondValue;
  });
}
