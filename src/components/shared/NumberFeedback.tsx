import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppStores, useSettings } from '@/hooks/useAppStores';
import { useSettledValue } from '@/hooks/useSettledValue';
import { createTypedField } from '@/services/drafts/fieldDrafts';
import { findFieldHint, getFieldLabel } from '@/services/drafts/validateField';
import { layout } from '@/theme/layout';
import type { FieldDraft, TypedFieldDraft } from '@/types/draft';
import type { Field } from '@/types/form';
import { getUnit } from '@/utils/quantities';
import { joinFigure } from '@/utils/text';
import { Chip } from './Chip';
import { InlineMessage } from './InlineMessage';

interface Props {
  field: Field;
  fieldDraft: FieldDraft | undefined;
  error: string | undefined;
  onChange: (fieldDraft: FieldDraft) => void;
}

function formatReading(field: Field, { text, unitSystem }: TypedFieldDraft): string {
  const hasOwnUnit = !/\d$/.test(text);
  return hasOwnUnit ? text : joinFigure({ text, unit: getUnit(field.quantity, unitSystem).symbol });
}

/** A field's error with the readings of an ambiguous number, or else its hint. */
export function NumberFeedback({ field, fieldDraft, error, onChange }: Props): ReactElement | null {
  const { locale } = useAppStores();
  const label = getFieldLabel(
    field,
    useSettings((state) => state.unitSystem),
  );
  // The hint waits for a pause, so that it does not flash at "14" on the way to "145".
  const hint = useSettledValue(findFieldHint(field, fieldDraft));

  if (error === undefined) {
    return hint === undefined ? null : (
      <InlineMessage kind="warning" message={hint} subject={label} />
    );
  }
  const readings =
    fieldDraft?.source === 'typed' && fieldDraft.parsed.status === 'ambiguous'
      ? fieldDraft.parsed.readings.map((text) =>
          createTypedField(field, text, fieldDraft.unitSystem, locale),
        )
      : [];
  return (
    <>
      <InlineMessage kind="error" message={error} subject={label} />
      {readings.length > 0 && (
        <View style={layout.wrappingRow}>
          {readings.map((reading) => (
            <Chip
              key={reading.text}
              tone="tinted"
              label={formatReading(field, reading)}
              onPress={() => onChange(reading)}
            />
          ))}
        </View>
      )}
    </>
  );
}
