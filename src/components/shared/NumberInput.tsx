import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenSize } from '@/hooks/useScreenSize';
import { createTypedField, getFieldText, getFieldValue } from '@/services/drafts/fieldDrafts';
import { getFieldLabel } from '@/services/drafts/validateField';
import { TYPOGRAPHY } from '@/theme/metrics';
import type { FieldDraft } from '@/types/draft';
import type { Field } from '@/types/form';
import type { Formatter } from '@/utils/formatter';
import { getUnit } from '@/utils/quantities';
import { fitFontSize } from '@/utils/textWidth';
import { InputBox, type InputBoxProps } from './InputBox';

const MINIMUM_FONT_SIZE = 12;

interface Props extends Omit<InputBoxProps, 'label' | 'value' | 'onChange' | 'onChangeText'> {
  field: Field;
  fieldDraft: FieldDraft | undefined;
  formatter: Formatter;
  error: string | undefined;
  /** Precedes the unit of a price. */
  currencySymbol?: string;
  onChange: (fieldDraft: FieldDraft) => void;
}

function formatStationCaption({ field, fieldDraft, formatter }: Props): string | undefined {
  const value = getFieldValue(fieldDraft);
  if (field.quantity !== 'station' || value === undefined || value < 0) return undefined;
  return formatter.formatInput(value, 'station').text;
}

/** A numeric field with its unit. It never rewrites or filters the typed text. */
export function NumberInput(props: Props): ReactElement {
  const { field, fieldDraft, formatter, error, currencySymbol = '', onChange, ...boxProps } = props;
  const { fontScale } = useScreenSize();
  const [inputWidth, setInputWidth] = useState(Infinity);
  const { unitSystem, locale } = formatter;
  const unit = getUnit(field.quantity, unitSystem);
  const label = getFieldLabel(field, unitSystem);
  const text = getFieldText(field, fieldDraft, formatter);
  const isRequired = (field.whenBlank ?? 'block') === 'block';
  const fittedSize = fitFontSize(text, inputWidth / fontScale, TYPOGRAPHY.input.fontSize);
  const blankMark = isRequired && text === '' ? 'needed' : undefined;
  const spokenUnit = label.endsWith(` ${unit.spokenName}`) ? undefined : unit.spokenName;

  return (
    <InputBox
      label={label}
      aria-label={[label, field.qualifier, field.unitNote, spokenUnit].filter(Boolean).join(', ')}
      accessibilityHint={error ?? field.help}
      prefix={unit.prefix}
      labelNote={field.unitNote}
      suffix={currencySymbol + unit.symbol}
      caption={formatStationCaption(props)}
      mark={error === undefined ? blankMark : 'error'}
      placeholder={isRequired ? 'Needed' : 'Optional'}
      value={text}
      onChangeText={(newText) => onChange(createTypedField(field, newText, unitSystem, locale))}
      onLayout={(event) => setInputWidth(event.nativeEvent.layout.width)}
      keyboardType="decimal-pad"
      selectTextOnFocus
      autoCorrect={false}
      autoComplete="off"
      style={[styles.value, { fontSize: Math.max(fittedSize, MINIMUM_FONT_SIZE) }]}
      {...boxProps}
    />
  );
}

const styles = StyleSheet.create({
  value: TYPOGRAPHY.input,
});
