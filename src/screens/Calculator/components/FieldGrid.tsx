import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenSize } from '@/hooks/useScreenSize';
import { layout } from '@/theme/layout';
import type { Field } from '@/types/form';
import { CalculatorField } from './CalculatorField';
import { CalculatorFieldFeedback } from './CalculatorFieldFeedback';

interface Props {
  fields: Field[];
}

/** Lays fields out in two columns, or one when narrow. Messages span the width under their row. */
export function FieldGrid({ fields }: Props): ReactElement {
  const columnCount = useScreenSize().isNarrow ? 1 : 2;
  const rows = Array.from({ length: Math.ceil(fields.length / columnCount) }, (_, rowIndex) =>
    fields.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <>
      {rows.map((row) => (
        <Fragment key={row[0]?.key}>
          <View style={styles.row}>
            {row.map((field) => (
              <View key={field.key} style={layout.fill}>
                <CalculatorField field={field} />
              </View>
            ))}
          </View>
          {row.map((field) => (
            <CalculatorFieldFeedback key={field.key} field={field} />
          ))}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
});
