import type { Calculation } from '@/types/calculation';
import type { Figure, Notice, ReportRow } from '@/types/report';
import type { Formatter } from '@/utils/formatter';
import { isClose, isGreater } from '@/utils/tolerance';
import { formatInputText, formatResultText, formatRows, type RowDefinition } from '../shared/rows';
import type { CalculatorReport } from '../types';
import type { TruckInputs, TruckOutputs } from './calculate';
import { QUANTITY_GROUP, WEIGHT_LIMIT_GROUP } from './form';

type TruckCalculation = Calculation<TruckInputs, TruckOutputs>;

/** Returns the count before it was rounded up, or undefined when it was already whole. */
function formatFractionalCount(
  count: number | undefined,
  formatter: Formatter,
): Figure | undefined {
  const isFractional = count !== undefined && !isClose(count, Math.round(count));
  return isFractional ? formatter.formatUnroundedCount(count) : undefined;
}

function getResultRows({ outputs }: TruckCalculation, formatter: Formatter): ReportRow[] {
  const { shiftCount } = outputs;
  const definitions: RowDefinition[] = [
    { label: 'Travel time', value: outputs.travelTime, quantity: 'minutes' },
    { label: 'Cycle time', value: outputs.cycleTime, quantity: 'minutes' },
    {
      label: 'Effective cycle',
      value: outputs.effectiveCycleTime,
      quantity: 'minutes',
      caption: 'allowing for efficiency',
    },
    {
      label: 'Trips per truck',
      figure: formatter.formatResult(outputs.tripRate, 'tripRate'),
      alternate: formatter.formatResult(outputs.tripsPerShift, 'tripsPerShift'),
    },
    {
      label: 'Trucks needed',
      caption: 'rounded up',
      figure: formatter.formatResult(outputs.trucksNeeded, 'trucks'),
      alternate: formatFractionalCount(outputs.unroundedTrucks, formatter),
    },
    { label: 'Daily hauled volume', value: outputs.dailyVolume, quantity: 'volume' },
    {
      label: 'Volume per load',
      value: outputs.loadVolume,
      quantity: 'volume',
      sectionId: WEIGHT_LIMIT_GROUP.id,
    },
    { label: 'Loads', value: outputs.loadCount, quantity: 'loads', sectionId: QUANTITY_GROUP.id },
    {
      label: 'Shifts',
      caption: 'rounded up',
      figure: shiftCount === undefined ? undefined : formatter.formatResult(shiftCount, 'shifts'),
      alternate: formatFractionalCount(outputs.unroundedShifts, formatter),
      sectionId: QUANTITY_GROUP.id,
    },
  ];
  return formatRows(definitions, formatter);
}

function getFleetNotice({ inputs, outputs }: TruckCalculation, formatter: Formatter): Notice {
  const truckCount = inputs.trucksAvailable ?? outputs.trucksNeeded;
  if (isClose(truckCount, outputs.unroundedTrucks)) {
    return { tone: 'success', title: 'Balanced', message: 'The trucks match the loader.' };
  }
  if (truckCount > outputs.unroundedTrucks) {
    const message = 'The trucks keep up, so the loader sets the pace.';
    return { tone: 'info', title: 'Loader-limited', message };
  }
  const missingCount = outputs.trucksNeeded - truckCount;
  const countText = formatter.formatResult(missingCount, 'count').text;
  const subject = missingCount === 1 ? 'One more truck adds' : `${countText} more trucks add`;
  const volumeText = formatResultText(outputs.dailyShortfall, 'volume', formatter);
  const message = `The loader waits. ${subject} ${volumeText} a shift.`;
  return { tone: 'warning', title: 'Truck-limited', message };
}

function getWeightLimitNotices({ inputs, outputs }: TruckCalculation): Notice[] {
  const sectionId = WEIGHT_LIMIT_GROUP.id;
  if (outputs.loadVolume === undefined) {
    if ((inputs.payload ?? inputs.looseDensity) === undefined) return [];
    const message = 'The limit applies once payload and loose density are both entered.';
    return [{ tone: 'info', message, sectionId }];
  }
  if (isGreater(inputs.capacity, outputs.loadVolume)) {
    const message = 'The truck reaches its payload before it is full.';
    return [{ tone: 'warning', title: 'Weight governs', message, sectionId }];
  }
  const message = 'A full truck is within its payload.';
  return [{ tone: 'info', title: 'Volume governs', message, sectionId }];
}

function getNotices(calculation: TruckCalculation, formatter: Formatter): Notice[] {
  const notices = [getFleetNotice(calculation, formatter), ...getWeightLimitNotices(calculation)];
  const { loaderCeiling } = calculation.outputs;
  if (loaderCeiling !== undefined) {
    const ceilingText = formatResultText(loaderCeiling, 'productionRate', formatter);
    const message = `At this load time it fills at most ${ceilingText}. These results need more than one.`;
    notices.push({ tone: 'warning', title: 'One loader cannot keep up', message });
  }
  return notices;
}

export const truckReport: CalculatorReport<TruckInputs, TruckOutputs> = {
  getHeadlineLabel: () => 'Trucks needed',
  getHeadline: ({ outputs }, formatter) => {
    const fractionalCount = formatFractionalCount(outputs.unroundedTrucks, formatter);
    return {
      figure: formatter.formatResult(outputs.trucksNeeded, 'trucks'),
      detail: fractionalCount && `${fractionalCount.text} rounded up`,
    };
  },
  getSummary: ({ inputs, outputs }, formatter) => {
    const rateText = formatInputText(inputs.productionRate, 'productionRate', formatter);
    return `${rateText} · ${formatResultText(outputs.cycleTime, 'minutes', formatter)} cycle`;
  },
  getResultRows,
  getNotices,
};
