import type { ReportRow } from '@/types/report';
import type { Quantity } from '@/types/units';
import type { Formatter } from '@/utils/formatter';
import { joinFigure } from '@/utils/text';

export interface RowDefinition {
  label: string;
  /** The SI value; undefined omits the row. */
  value: number | undefined;
  quantity: Quantity;
  /** A second unit, shown where it differs from that of `quantity`. */
  alternateQuantity?: Quantity;
  caption?: string;
  sectionId?: string;
}

export function formatRows(definitions: RowDefinition[], formatter: Formatter): ReportRow[] {
  return definitions.flatMap(({ value, quantity, alternateQuantity, ...row }) => {
    if (value === undefined) return [];
    const figure = formatter.formatResult(value, quantity);
    const alternate = alternateQuantity && formatter.formatResult(value, alternateQuantity);
    return [{ ...row, figure, alternate: alternate?.unit === figure.unit ? undefined : alternate }];
  });
}

/** Returns a row for each choice that has a value. */
export function formatChoiceRows(textsByLabel: Record<string, string | undefined>): ReportRow[] {
  return Object.entries(textsByLabel).flatMap(([label, text]) =>
    text === undefined ? [] : [{ label, figure: { text, unit: '' } }],
  );
}

export function formatResultText(value: number, quantity: Quantity, formatter: Formatter): string {
  return joinFigure(formatter.formatResult(value, quantity));
}

export function formatInputText(value: number, quantity: Quantity, formatter: Formatter): string {
  return joinFigure(formatter.formatInput(value, quantity));
}
