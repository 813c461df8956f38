import type { ReactElement } from 'react';
import { NumberFeedback } from '@/components/shared/NumberFeedback';
import type { Field } from '@/types/form';
import { useFieldState } from '../hooks/useFieldState';

interface Props {
  field: Field;
}

export function CalculatorFieldFeedback({ field }: Props): ReactElement {
  return <NumberFeedback {...useFieldState(field)} />;
}
