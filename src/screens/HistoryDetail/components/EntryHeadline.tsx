import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MainFigure } from '@/components/report/MainFigure';
import { AppText } from '@/components/shared/AppText';
import { ModuleIcon } from '@/components/shared/ModuleIcon';
import { useScreenSize } from '@/hooks/useScreenSize';
import { getHeadline } from '@/services/reports/buildReport';
import { layout } from '@/theme/layout';
import { MAXIMUM_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import type { CalcEntry } from '@/types/storage';
import { formatDay, formatTime } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { bindUnits } from '@/utils/text';

/** The screen's and the card's padding, the icon and its gap. */
const WIDTH_AROUND_FIGURE = 112;

interface Props {
  entry: CalcEntry;
  formatter: Formatter;
}

export function EntryHeadline({ entry, formatter }: Props): ReactElement {
  const { locale } = formatter;
  const availableWidth =
    Math.min(useScreenSize().width, MAXIMUM_CONTENT_WIDTH) - WIDTH_AROUND_FIGURE;
  const { label, figure, detail } = getHeadline(entry, formatter);
  const savedAt = new Date(entry.createdAt);
  const savedText = `${formatDay(savedAt, new Date(), locale)} at ${formatTime(savedAt, locale)}`;
  return (
    <View accessible style={[layout.row, styles.headline]}>
      <ModuleIcon module={entry.module} />
      <View style={layout.fill}>
        <AppText variant="chip" color="secondaryText">
          {label}
        </AppText>
        <MainFigure
          figure={figure}
          availableWidth={availableWidth}
          color="text"
          unitColor="secondaryText"
        />
        {detail !== undefined && <AppText variant="strong">{bindUnits(detail)}</AppText>}
        <AppText variant="label" color="secondaryText">
          {`${savedText} · saved in ${entry.unitSystem}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.md },
});
