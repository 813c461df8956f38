import type { ReactElement } from 'react';
import { CALCULATORS } from '@/services/calculators';
import type { Calculation } from '@/types/calculation';
import type { Formatter } from '@/utils/formatter';
import { DrawingView } from './DrawingView';

interface Props {
  calculation: Calculation;
  formatter: Formatter;
}

export function CalculationDrawings({ calculation, formatter }: Props): ReactElement {
  const drawings = CALCULATORS[calculation.module].getDrawings(calculation, formatter);
  return (
    <>
      {drawings.map((drawing, index) => (
        <DrawingView key={index} drawing={drawing} />
      ))}
    </>
  );
}
