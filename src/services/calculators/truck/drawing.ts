import { calculateDailyVolume } from '@/services/formulas/truck';
import type { Calculation } from '@/types/calculation';
import type { Drawing, DrawingColor, LegendItem, Shape } from '@/types/drawing';
import type { Formatter } from '@/utils/formatter';
import { getUnit } from '@/utils/quantities';
import { estimateTextWidth } from '@/utils/textWidth';
import { formatResultText } from '../shared/rows';
import { createLabel, createRectangle, DRAWING_WIDTH, LABEL_FONT_SIZE } from '../shared/shapes';
import type { TruckInputs, TruckOutputs } from './calculate';

type TruckCalculation = Calculation<TruckInputs, TruckOutputs>;

const CYCLE_BAR_HEIGHT = 28;
const SEGMENT_GAP = 2;
const MINIMUM_SEGMENT_WIDTH = 4;
const FLEET_BAR_COUNT = 6;
const FLEET_BAR_HEIGHT = 72;
const LABEL_BAND_HEIGHT = 20;

function drawCycle({ inputs, outputs }: TruckCalculation, formatter: Formatter): Drawing {
  const allSegments: (LegendItem & { time: number })[] = [
    { label: 'Load', color: 'load', time: inputs.loadTime },
    { label: 'Haul', color: 'haul', time: outputs.haulTime },
    { label: 'Dump', color: 'dump', time: inputs.dumpTime },
    { label: 'Return', color: 'return', time: outputs.returnTime },
    { label: 'Spot', color: 'spot', time: inputs.spotTime },
  ];
  const segments = allSegments.filter(({ time }) => time > 0);
  const scaledWidth =
    DRAWING_WIDTH + SEGMENT_GAP - segments.length * (SEGMENT_GAP + MINIMUM_SEGMENT_WIDTH);

  const shapes: Shape[] = [];
  let left = 0;
  for (const { color, time } of segments) {
    const width = MINIMUM_SEGMENT_WIDTH + (scaledWidth * time) / outputs.cycleTime;
    const { text } = formatter.formatResult(time, 'minutes');
    shapes.push(createRectangle([left, 0], [width, CYCLE_BAR_HEIGHT], 6, color));
    if (estimateTextWidth(text, LABEL_FONT_SIZE) + 2 <= width) {
      const options = { maximumWidth: width, color: 'labelOnFill' } as const;
      shapes.push(createLabel(text, [left + width / 2, 18.5], options));
    }
    left += width + SEGMENT_GAP;
  }

  const segmentTexts = segments.map(
    ({ label, time }) => `${label.toLowerCase()} ${formatResultText(time, 'minutes', formatter)}`,
  );
  return {
    title: `One cycle · ${formatResultText(outputs.cycleTime, 'minutes', formatter)}`,
    width: DRAWING_WIDTH,
    height: CYCLE_BAR_HEIGHT,
    shapes,
    legend: segments.map(({ label, color }) => ({ label, color })),
    description: `Haul cycle: ${segmentTexts.join(', ')}`,
  };
}

/** Returns ascending fleet sizes around `trucksNeeded` that include `trucksAvailable`. */
function listFleetSizes(trucksNeeded: number, trucksAvailable = trucksNeeded): number[] {
  const firstSize = Math.max(1, trucksNeeded + 2 - FLEET_BAR_COUNT);
  const sizes = Array.from({ length: FLEET_BAR_COUNT }, (_, index) => firstSize + index);
  if (sizes.includes(trucksAvailable)) return sizes;
  return trucksAvailable < firstSize
    ? [trucksAvailable, ...sizes.slice(1)]
    : [...sizes.slice(0, -1), trucksAvailable];
}

function getFleetColor(size: number, { inputs, outputs }: TruckCalculation): DrawingColor {
  if (size === outputs.trucksNeeded) return 'neededFleet';
  return size === inputs.trucksAvailable ? 'availableFleet' : 'otherFleet';
}

function drawFleet(calculation: TruckCalculation, formatter: Formatter): Drawing {
  const { productionRate, shiftTime, trucksAvailable } = calculation.inputs;
  const { trucksNeeded, truckRate } = calculation.outputs;
  const volumeUnit = getUnit('volume', formatter.unitSystem);
  const slotWidth = DRAWING_WIDTH / FLEET_BAR_COUNT;
  const baselineY = LABEL_BAND_HEIGHT + FLEET_BAR_HEIGHT;
  const maximumWidth = slotWidth - 4;

  const bars = listFleetSizes(trucksNeeded, trucksAvailable).map((size) => {
    const volume = calculateDailyVolume(productionRate, truckRate, size, shiftTime);
    return {
      color: getFleetColor(size, calculation),
      height: Math.max((FLEET_BAR_HEIGHT * volume) / (productionRate * shiftTime), 2),
      sizeText: formatter.formatResult(size, 'count').text,
      volumeText: formatter.formatWhole(volume, 'volume').text,
    };
  });
  const shapes = bars.flatMap(({ color, height, sizeText, volumeText }, index) => {
    const centerX = (index + 0.5) * slotWidth;
    return [
      createRectangle([centerX - 21, baselineY - height], [42, height], 7, color),
      createLabel(volumeText, [centerX, baselineY - height - 6], { maximumWidth }),
      createLabel(sizeText, [centerX, baselineY + 16], { maximumWidth }),
    ];
  });

  const legend: LegendItem[] = [{ label: 'Needed', color: 'neededFleet' }];
  if (bars.some(({ color }) => color === 'availableFleet')) {
    legend.unshift({ label: 'Available', color: 'availableFleet' });
  }
  const title = `${volumeUnit.symbol} a shift, by number of trucks`;
  const barTexts = bars.map(({ sizeText, volumeText }) => `${volumeText} with ${sizeText}`);
  return {
    title,
    width: DRAWING_WIDTH,
    height: baselineY + LABEL_BAND_HEIGHT,
    shapes,
    legend,
    description: `${title}: ${barTexts.join(', ')}`,
  };
}

export function getTruckDrawings(calculation: TruckCalculation, formatter: Formatter): Drawing[] {
  return [drawCycle(calculation, formatter), drawFleet(calculation, formatter)];
}
