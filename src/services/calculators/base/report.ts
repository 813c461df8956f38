import { CUSTOM_MATERIAL } from '@/services/presets';
import type { Calculation } from '@/types/calculation';
import type { ReportRow } from '@/types/report';
import type { Formatter } from '@/utils/formatter';
import {
  defineAreaRow,
  defineLoadRows,
  defineMassRows,
  formatLayerRows,
  formatLayerSummary,
  formatLoads,
} from '../shared/layerReport';
import {
  formatChoiceRows,
  formatInputText,
  formatResultText,
  type RowDefinition,
} from '../shared/rows';
import type { CalculatorReport } from '../types';
import type { BaseInputs, BaseOutputs } from './calculate';
import { LOADS_GROUP } from './form';

function getResultRows(
  calculation: Calculation<BaseInputs, BaseOutputs>,
  formatter: Formatter,
): ReportRow[] {
  const { outputs } = calculation;
  const definitions: RowDefinition[] = [
    defineAreaRow(outputs),
    {
      label: 'Compacted volume',
      value: outputs.volume,
      quantity: 'volume',
      alternateQuantity: 'volumeInFeet',
    },
    {
      label: 'Loose volume',
      value: outputs.looseVolume,
      quantity: 'volume',
      caption: 'as delivered, before rolling',
    },
    ...defineMassRows(calculation),
    {
      label: formatter.unitSystem === 'imperial' ? 'One ton covers' : 'One tonne covers',
      value: outputs.coverage,
      quantity: 'coverage',
      caption: 'at the spread rate',
    },
    ...defineLoadRows(calculation, formatter, LOADS_GROUP.id),
  ];
  return formatLayerRows(calculation, definitions, formatter);
}

export const baseReport: CalculatorReport<BaseInputs, BaseOutputs> = {
  footnote: 'Built-in densities are estimates. Replace them with your supplier’s figure.',
  getHeadlineLabel: ({ materialId, materialName }) =>
    materialId === CUSTOM_MATERIAL.id ? 'Material needed' : `${materialName} needed`,
  getHeadline: (calculation, formatter) => ({
    figure: formatter.formatResult(calculation.outputs.mass, 'mass'),
    detail:
      formatLoads(calculation, formatter) ??
      `${formatResultText(calculation.outputs.looseVolume, 'volume', formatter)} loose`,
  }),
  getSubtitle: (inputs) => inputs.materialName,
  getSummary: (calculation, formatter) => {
    const depthText = formatInputText(calculation.inputs.depth, 'baseDepth', formatter);
    return formatLayerSummary(calculation, depthText, formatter);
  },
  getChoiceRows: (inputs) => formatChoiceRows({ Material: inputs.materialName }),
  getResultRows,
};
