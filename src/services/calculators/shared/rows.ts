import type { Figure, ReportRow } from '@/types/report';
import type { Quantity } from '@/types/units';
import type { Formatter } from '@/utils/formatter';
import { joinFigure } from '@/utils/text';

/** An SI value to format, or a figure that is already formatted. Undefined omits the row. */
type RowContent =
  | {
      value: number | undefined;
      quantity: Quantity;
      /** A second unit, shown where it differs from that of `quantity`. */
      alternateQuantity?: Quantity;
    }
  | { figure: Figure | undefined; alternate?: Figure };

export type RowDefinition = Pick<ReportRow, 'label' | 'caption' | 'sectionId'> & RowContent;

function formatRow(definition: RowDefinition, formatter: Formatter): ReportRow | undefined {
  if ('figure' in definition)
    return definition.figure && { ...definition, figure: definition.figure };
  const { value, quantity, alternateQuantity, ...row } = definition;
  if (value === undefined) return undefined;
  const figure = formatter.formatResult(value, quantity);
  const alternate = alternateQuantity && formatter.formatResult(value, alternateQuantity);
  return { ...row, figure, alternate: alternate?.unit === figure.unit ? undefined : alternate };
}

export function formatRows(definitions: RowDefinition[], formatter: Formatter): ReportRow[] {
  return definitions.flatMap((definition) => formatRow(definition, formatter) ?? []);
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
