import type { CalcEntry } from '@/types/storage';
import type { Formatter } from '@/utils/formatter';

export interface ExportRequest {
  /** In the order in which they are exported. */
  entries: CalcEntry[];
  /** Every entry is exported in this formatter's unit system, so that the entries add up. */
  formatter: Formatter;
  onProgress: (doneCount: number) => void;
}
