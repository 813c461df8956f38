import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { InputBoxHandle } from '@/components/shared/InputBox';
import { NumberInput } from '@/components/shared/NumberInput';
import { useFormatter } from '@/hooks/useFormatter';
import { createTypedField, getFieldText } from '@/services/drafts/fieldDrafts';
import type { Field } from '@/types/form';
import { getCurrencySymbol } from '@/utils/currency';
import type { FieldHandle } from '../calculatorSession';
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
  // Set only until the next keystroke, because a selection that stays controlled moves the caret.
  const [caretIndex, setCaretIndex] = useState<number>();

  const handleRef = useRef<FieldHandle>(null);
  useImperativeHandle(handleRef, () => ({
    focus: () => inputRef.current?.focus(),
    editText: (edit) => {
      const text = edit(getFieldText(field, session.getDraft().fields[key], formatter));
      fieldState.onChange(createTypedField(field, text, formatter.unitSystem, formatter.locale));
      setCaretIndex(text.length);
    },
  }));
  useEffect(() => session.registerField(key, handleRef), [session, key]);

  return (
    <NumberInput
      {...fieldState}
      ref={inputRef}
      formatter={formatter}
      currencySymbol={currency && getCurrencySymbol(currency, formatter.locale.languageTag)}
      autoFocus={isFocusedOnMount}
      selection={caretIndex === undefined ? undefined : { start: caretIndex, end: caretIndex }}
      submitBehavior="submit"
      onSubmitEditing={session.advanceFocus}
      onChange={(fieldDraft) => {
        setCaretIndex(undefined);
        fieldState.onChange(fieldDraft);
      }}
      onFocusChange={(isFocused) => {
        setCaretIndex(undefined);
        session.reportFocus(key, isFocused);
      }}
    />
  );
}
