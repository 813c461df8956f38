import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { InputBoxHandle } from '@/components/shared/InputBox';
import { NumberInput } from '@/components/shared/NumberInput';
import { useFormatter } from '@/hooks/useFormatter';
import type { Field } from '@/types/form';
import { getCurrencySymbol } from '@/utils/currency';
import { useFieldState } from '../hooks/useFieldState';
import { useDraft, useSession } from '../hooks/useSession';

interface Props {
  field: Field;
}

export function CalculatorField({ field }: Props): ReactElement {
  const { key } = field;
  const session = useSession();
  const formatter = useFormatter();
  const fieldState = useFieldState(field);
  const currency = useDraft((draft) =>
    field.quantity === 'price' ? draft.layout.choices.currency : undefined,
  );
  const inputRef = useRef<InputBoxHandle>(null);
  const [isFocusedOnMount] = useState(() => session.focusStore.getState().pendingKey === key);
  useEffect(() => session.registerField(key, inputRef), [session, key]);

  return (
    <NumberInput
      {...fieldState}
      ref={inputRef}
      formatter={formatter}
      currencySymbol={currency && getCurrencySymbol(currency, formatter.locale.languageTag)}
      autoFocus={isFocusedOnMount}
      submitBehavior="submit"
      onSubmitEditing={session.advanceFocus}
      onFocusChange={(isFocused) => session.reportFocus(key, isFocused)}
    />
  );
}
