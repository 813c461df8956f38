import type { Calculation, Outputs } from '@/types/calculation';
import type { Figure, ReportRow } from '@/types/report';
import type { Formatter } from '@/utils/formatter';
import { joinFigure } from '@/utils/text';
import { getAreaKey, getAreaSectionId, inferAreaCount, readAreas } from './areas';
import { PRICE_GROUP } from './fields';
import type { LayerInputs, LayerOutputs } from './layer';
import { formatInputText, formatResultText, formatRows, type RowDefinition } from './rows';

type LayerCalculation = Calculation<LayerInputs, LayerOutputs>;

/** Gives more digits where rounding would make the part load read as a full one. */
function formatPartLoad(
  { inputs, outputs }: LayerCalculation,
  formatter: Formatter,
): Figure | undefined {
  if (!outputs.remainderMass || inputs.loadMass === undefined) return undefined;
  const figure = formatter.formatResult(outputs.remainderMass, 'mass');
  const readsAsFull = figure.text === formatter.formatResult(inputs.loadMass, 'mass').text;
  return readsAsFull ? formatter.formatInput(outputs.remainderMass, 'mass') : figure;
}

/** Returns text such as "6 loads + 13.00 tons", or undefined without a load size. */
export function formatLoads(
  calculation: LayerCalculation,
  formatter: Formatter,
): string | undefined {
  const { fullLoads } = calculation.outputs;
  const partLoad = formatPartLoad(calculation, formatter);
  if (fullLoads === undefined) return undefined;
  const loadText = formatResultText(fullLoads, 'loads', formatter);
  return partLoad ? `${loadText} + ${joinFigure(partLoad)}` : loadText;
}

export function formatLayerSummary(
  { inputs, outputs }: LayerCalculation,
  thicknessText: string,
  formatter: Formatter,
): string {
  if (inferAreaCount(inputs) > 0) {
    return `${formatResultText(outputs.area, 'area', formatter)} at ${thicknessText}`;
  }
  const lengthText = formatInputText(inputs.length, 'length', formatter);
  return `${lengthText} × ${formatInputText(inputs.width, 'length', formatter)} × ${thicknessText}`;
}

export function defineAreaRow(outputs: LayerOutputs): RowDefinition {
  return { label: 'Area', value: outputs.area, quantity: 'area', alternateQuantity: 'areaInYards' };
}

export function defineMassRows({ inputs, outputs }: LayerCalculation): RowDefinition[] {
  const netMass = inputs.waste ? outputs.netMass : undefined;
  const caption = inputs.waste ? 'with waste' : undefined;
  return [
    { label: 'Net tonnage', value: netMass, quantity: 'mass', caption: 'before waste' },
    { label: 'Tonnage', value: outputs.mass, quantity: 'mass', caption },
  ];
}

export function defineLoadRows(
  calculation: LayerCalculation,
  formatter: Formatter,
  sectionId?: string,
): RowDefinition[] {
  const { inputs, outputs } = calculation;
  const { fullLoads, loadDistance } = outputs;
  const caption = inputs.waste ? 'before waste' : undefined;
  return [
    { label: 'Full loads', value: fullLoads, quantity: 'loads', sectionId },
    { label: 'Part load', figure: formatPartLoad(calculation, formatter), sectionId },
    { label: 'One load covers', value: loadDistance, quantity: 'length', caption, sectionId },
  ];
}

function formatPartRows({ inputs, outputs }: LayerCalculation, formatter: Formatter): ReportRow[] {
  const partOutputs: Outputs = outputs;
  return readAreas(inputs).flatMap(({ areaNumber }) => {
    const partArea = partOutputs[getAreaKey('partArea', areaNumber)];
    const partMass = partOutputs[getAreaKey('partMass', areaNumber)];
    if (partArea === undefined || partMass === undefined) return [];
    return {
      label: `Area ${areaNumber} needs`,
      figure: formatter.formatResult(partMass, 'mass'),
      alternate: formatter.formatResult(partArea, 'area'),
      sectionId: getAreaSectionId(areaNumber),
    };
  });
}

function formatCostRows({ inputs, outputs }: LayerCalculation, formatter: Formatter): ReportRow[] {
  if (outputs.cost === undefined || inputs.currency === undefined) return [];
  const figure = formatter.formatMoney(outputs.cost, inputs.currency);
  return [{ label: 'Cost', figure, sectionId: PRICE_GROUP.id }];
}

/** Returns each area's own quantity, then `definitions`, then the cost. */
export function formatLayerRows(
  calculation: LayerCalculation,
  definitions: RowDefinition[],
  formatter: Formatter,
): ReportRow[] {
  return [
    ...formatPartRows(calculation, formatter),
    ...formatRows(definitions, formatter),
    ...formatCostRows(calculation, formatter),
  ];
}
