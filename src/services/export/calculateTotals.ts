import { CUSTOM_MATERIAL } from '@/services/presets';
import { formatInputText } from '@/services/calculators/shared/rows';
import type { Calculation } from '@/types/calculation';
import type { Figure, ReportRow } from '@/types/report';
import { formatCount } from '@/utils/formatCount';
import type { Formatter } from '@/utils/formatter';

const COST_ORDER = 4;

/** One quantity of one entry. Terms with the same label are like quantities. */
interface Term {
  label: string;
  /** Sorts the totals by calculator, with costs last. */
  order: number;
  value: number | undefined;
  format: (sum: number) => Figure;
}

/** Two custom materials are alike only at the same density. */
function getMaterialLabel({ inputs }: Calculation, formatter: Formatter): string {
  if (inputs.materialId !== CUSTOM_MATERIAL.id) return `Base Course · ${inputs.materialName}`;
  const densityText = formatInputText(Number(inputs.density), 'density', formatter);
  return `Base Course · ${CUSTOM_MATERIAL.name}, ${densityText}`;
}

function listTerms(calculation: Calculation, formatter: Formatter): Term[] {
  const { module, inputs, outputs } = calculation;
  const formatMass = (sum: number): Figure => formatter.formatResult(sum, 'mass');
  const formatVolume = (sum: number): Figure => formatter.formatResult(sum, 'volume');
  const currency = String(inputs.currency);
  const cost: Term = {
    label: `Cost in ${currency}`,
    order: COST_ORDER,
    value: outputs.cost,
    format: (sum) => formatter.formatMoney(sum, currency),
  };

  switch (module) {
    case 'asphalt':
      return [{ label: 'Asphalt', order: 0, value: outputs.mass, format: formatMass }, cost];
    case 'base': {
      const label = getMaterialLabel(calculation, formatter);
      return [{ label, order: 1, value: outputs.mass, format: formatMass }, cost];
    }
    case 'trench':
      return [
        { label: 'Trench · bank', order: 2, value: outputs.bankVolume, format: formatVolume },
        { label: 'Trench · loose', order: 3, value: outputs.looseVolume, format: formatVolume },
      ];
    default:
      return [];
  }
}

/** Sums the unrounded like quantities of `calculations`, and formats each sum once. */
export function calculateTotals(calculations: Calculation[], formatter: Formatter): ReportRow[] {
  const terms = calculations.flatMap((calculation) => listTerms(calculation, formatter));
  const totals = new Map<string, Term & { value: number }>();
  for (const term of terms) {
    if (term.value === undefined) continue;
    totals.set(term.label, { ...term, value: term.value + (totals.get(term.label)?.value ?? 0) });
  }

  // Only a cost can be absent.
  const unpricedCount = terms.filter((term) => term.value === undefined).length;
  const costCaption =
    unpricedCount > 0
      ? `${formatCount(unpricedCount, formatter.locale)} with no price left out`
      : undefined;
  return [...totals.values()]
    .sort((first, second) => first.order - second.order)
    .map(({ label, order, value, format }) => ({
      label,
      figure: format(value),
      caption: order === COST_ORDER ? costCaption : undefined,
    }));
}
