import { CALCULATORS } from '@/services/calculators';
import { STATIONS_GROUP } from '@/services/calculators/shared/fields';
import { buildForm, type Form, inferLayout, listFields } from '@/services/drafts/buildForm';
import { getFieldLabel } from '@/services/drafts/validateField';
import type { Calculation, Inputs } from '@/types/calculation';
import type { Field } from '@/types/form';
import type { Headline, Report, ReportRow } from '@/types/report';
import { getCurrencySymbol } from '@/utils/currency';
import type { Formatter } from '@/utils/formatter';
import { joinFigure } from '@/utils/text';

export function getTitle({ module, inputs }: Calculation): string {
  const { title, report } = CALCULATORS[module];
  const subtitle = report.getSubtitle?.(inputs);
  return subtitle ? `${title} · ${subtitle}` : title;
}

export function getHeadline(calculation: Calculation, formatter: Formatter): Headline {
  const { report } = CALCULATORS[calculation.module];
  const label = report.getHeadlineLabel(calculation.inputs);
  return { label, ...report.getHeadline(calculation, formatter) };
}

/** Returns the main result on one line, as in "145.00 tons" or "200 yd³ bank". */
export function joinHeadline({ figure, suffix }: Headline): string {
  return suffix ? `${joinFigure(figure)} ${suffix}` : joinFigure(figure);
}

function formatInputRows(field: Field, inputs: Inputs, formatter: Formatter): ReportRow[] {
  const { [field.key]: value, currency } = inputs;
  if (typeof value !== 'number') return [];
  const fieldLabel = getFieldLabel(field, formatter.unitSystem);
  const label = [fieldLabel, field.qualifier, field.unitNote].filter(Boolean).join(', ');
  const figure = formatter.formatInput(value, field.quantity);
  if (field.quantity !== 'price' || typeof currency !== 'string') return [{ label, figure }];
  const symbol = getCurrencySymbol(currency, formatter.locale.languageTag);
  const unit = symbol + figure.unit;
  return [{ label, figure: { ...figure, unit, valueUnit: currency + figure.unit } }];
}

function formatStationRows(form: Form, inputs: Inputs, formatter: Formatter): ReportRow[] {
  const distance = form.stationedField && inputs[form.stationedField.key];
  if (typeof distance !== 'number') return [];
  const figure = formatter.formatResult(distance, 'length');
  return [{ label: 'Between stations', figure, sectionId: STATIONS_GROUP.id }];
}

/** Formats the stored inputs and outputs of a calculation. It recalculates nothing. */
export function buildReport(calculation: Calculation, formatter: Formatter): Report {
  const { module, inputs } = calculation;
  const { report } = CALCULATORS[module];
  const form = buildForm(module, inferLayout(module, inputs));
  return {
    title: getTitle(calculation),
    headline: getHeadline(calculation, formatter),
    inputRows: [
      ...(report.getChoiceRows?.(inputs) ?? []),
      ...listFields(form.sections).flatMap((field) => formatInputRows(field, inputs, formatter)),
    ],
    resultRows: [
      ...formatStationRows(form, inputs, formatter),
      ...report.getResultRows(calculation, formatter),
    ],
    notices: report.getNotices?.(calculation, formatter) ?? [],
    stakeTable: report.getStakeTable?.(calculation, formatter),
    footnote: report.footnote,
  };
}
