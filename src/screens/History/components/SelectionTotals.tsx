import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportRows } from '@/components/report/ReportRows';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { Dialog } from '@/components/shared/Dialog';
import { useScreenSize } from '@/hooks/useScreenSize';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { UnitSystem } from '@/types/locale';
import type { ReportRow } from '@/types/report';

const INLINE_ROW_LIMIT = 5;
const INLINE_ROW_LIMIT_WHEN_SHORT = 2;

interface Props {
  totals: ReportRow[];
  unitSystem: UnitSystem;
}

/** Shows as many totals as leave room for the list. The rest open in a dialog. */
export function SelectionTotals({ totals, unitSystem }: Props): ReactElement {
  const rowLimit = useScreenSize().isShort ? INLINE_ROW_LIMIT_WHEN_SHORT : INLINE_ROW_LIMIT;
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = (): void => setDialogOpen(false);
  const title = `Totals in ${unitSystem}`;
  const isTruncated = totals.length > rowLimit;

  return (
    <View style={styles.totals}>
      <View style={layout.row}>
        <AppText role="heading" variant="strong" style={layout.fill}>
          {title}
        </AppText>
        {isTruncated && (
          <Chip
            label={`Show all ${totals.length}`}
            tone="tinted"
            onPress={() => setDialogOpen(true)}
          />
        )}
      </View>
      <ReportRows rows={totals.slice(0, rowLimit)} />
      {isDialogOpen && (
        <Dialog
          title={title}
          onClose={closeDialog}
          actions={<ActionButton label="Close" onPress={closeDialog} style={layout.fill} />}
        >
          <ReportRows rows={totals} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
