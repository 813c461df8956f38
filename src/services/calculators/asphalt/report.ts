import type { Calculation } from '@/types/calculation';
import type { Notice, ReportRow } from '@/types/report';
import type { Formatter } from '@/utils/formatter';
import { isGreater } from '@/utils/tolerance';
import {
  defineAreaRow,
  defineLoadRows,
  defineMassRows,
  formatLayerRows,
  formatLayerSummary,
  formatLoads,
} from '../shared/layerReport';
import { formatInputText, type RowDefinition } from '../shared/rows';
import type { CalculatorReport } from '../types';
import { type AsphaltInputs, type AsphaltOutputs, isSingleRectangle } from './calculate';
import { PAVER_GROUP, TACK_GROUP, YIELD_GROUP } from './form';

type AsphaltCalculation = Calculation<AsphaltInputs, AsphaltOutputs>;

function defineYieldRows(outputs: AsphaltOutputs, formatter: Formatter): RowDefinition[] {
  const { actualSpreadRate, actualThickness, overrunPercent, massToFinish } = outputs;
  if (overrunPercent === undefined) return [];
  const sectionId = YIELD_GROUP.id;
  return [
    { label: 'Actual rate', value: actualSpreadRate, quantity: 'spreadRate', sectionId },
    { label: 'Actual thickness', value: actualThickness, quantity: 'thickness', sectionId },
    {
      label: overrunPercent < 0 ? 'Running under' : 'Running over',
      value: Math.abs(overrunPercent),
      quantity: 'percent',
      caption: 'against the plan without waste',
      sectionId,
    },
    {
      label: formatter.unitSystem === 'imperial' ? 'Tons to finish' : 'Tonnes to finish',
      value: massToFinish,
      quantity: 'mass',
      caption: 'at the actual yield',
      sectionId,
    },
  ];
}

function definePaverRows(outputs: AsphaltOutputs): RowDefinition[] {
  const sectionId = PAVER_GROUP.id;
  return [
    { label: 'Paver speed', value: outputs.paverSpeed, quantity: 'paverSpeed', sectionId },
    { label: 'Paving time', value: outputs.pavingTime, quantity: 'hours', sectionId },
    { label: 'Loose mat depth', value: outputs.looseDepth, quantity: 'thickness', sectionId },
  ];
}

function getResultRows(calculation: AsphaltCalculation, formatter: Formatter): ReportRow[] {
  const { outputs } = calculation;
  const { volume, spreadRate, tackVolume } = outputs;
  const definitions: RowDefinition[] = [
    defineAreaRow(outputs),
    { label: 'Volume', value: volume, quantity: 'volumeInFeet', alternateQuantity: 'volume' },
    { label: 'Spread rate', value: spreadRate, quantity: 'spreadRate' },
    ...defineMassRows(calculation),
    ...defineLoadRows(calculation, formatter),
    ...defineYieldRows(outputs, formatter),
    { label: 'Tack needed', value: tackVolume, quantity: 'liquidVolume', sectionId: TACK_GROUP.id },
    ...definePaverRows(outputs),
  ];
  return formatLayerRows(calculation, definitions, formatter);
}

function getNotices({ inputs, outputs }: AsphaltCalculation): Notice[] {
  const notices: Notice[] = [];
  const hasYieldInput = (inputs.placedMass ?? inputs.pavedLength) !== undefined;
  if (hasYieldInput && !isSingleRectangle(inputs)) {
    const message = 'The yield check works on a single rectangular area.';
    notices.push({ tone: 'info', message, sectionId: YIELD_GROUP.id });
  } else if (isGreater(inputs.pavedLength ?? 0, inputs.length)) {
    const message = 'The length paved is more than the whole length.';
    notices.push({ tone: 'warning', message, sectionId: YIELD_GROUP.id });
  }
  if (inputs.deliveryRate !== undefined && outputs.paverSpeed === undefined) {
    const message = 'Paver speed needs a single width.';
    notices.push({ tone: 'info', message, sectionId: PAVER_GROUP.id });
  }
  return notices;
}

export const asphaltReport: CalculatorReport<AsphaltInputs, AsphaltOutputs> = {
  getHeadlineLabel: () => 'Asphalt needed',
  getHeadline: (calculation, formatter) => ({
    figure: formatter.formatResult(calculation.outputs.mass, 'mass'),
    detail: formatLoads(calculation, formatter),
  }),
  getSummary: (calculation, formatter) => {
    const thicknessText = formatInputText(calculation.inputs.thickness, 'thickness', formatter);
    return formatLayerSummary(calculation, thicknessText, formatter);
  },
  getResultRows,
  getNotices,
};
