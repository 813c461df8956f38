import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MainFigure } from '@/components/report/MainFigure';
import { AppText } from '@/components/shared/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { announceText, useSettledEffect } from '@/hooks/useSettledEffect';
import { CALCULATORS } from '@/services/calculators';
import { describeBlockers } from '@/services/drafts/describeDraft';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { getHeadline } from '@/services/reports/buildReport';
import { SPACING } from '@/theme/metrics';
import { joinFigure } from '@/utils/text';
import { useDraft, useFocus } from '../hooks/useSession';

/** Leaves room for the detail line within the height of the buttons. */
const COMPACT_FIGURE_SIZE = 28;

interface Props {
  isCompact: boolean;
  availableWidth: number;
}

/** The main result, or else what is missing or wrong. */
export function MainResult({ isCompact, availableWidth }: Props): ReactElement {
  const formatter = useFormatter();
  const draft = useDraft((currentDraft) => currentDraft);
  const focusedKey = useFocus((state) => state.focusedKey);
  const { calculation } = evaluateDraft(draft);
  const headline = calculation && getHeadline(calculation, formatter);
  const label = CALCULATORS[draft.module].report.getHeadlineLabel(draft.layout.choices);
  const isAnnounced = useIsFocused() && headline !== undefined;
  useSettledEffect(
    isAnnounced ? `${label}: ${joinFigure(headline.figure)}` : undefined,
    announceText,
  );

  const compactDetail =
    isCompact && [headline?.suffix, headline?.detail].filter(Boolean).join(' · ');
  const captionProps = {
    variant: 'chip',
    color: 'footerLabel',
  } as const;
  return (
    <View accessible style={isCompact ? styles.compact : styles.full}>
      {!isCompact && (
        <View style={styles.captions}>
          <AppText {...captionProps}>{label}</AppText>
          <AppText {...captionProps}>{headline?.detail}</AppText>
        </View>
      )}
      <View style={styles.figure}>
        {headline ? (
          <MainFigure
            figure={headline.figure}
            availableWidth={availableWidth}
            maximumSize={compactDetail ? COMPACT_FIGURE_SIZE : undefined}
            color="onFooter"
            unitColor="highlight"
          />
        ) : (
          <AppText
            variant={isCompact ? 'label' : 'heading'}
            color="onFooter"
            maxFontSizeMultiplier={isCompact ? 1 : undefined}
          >
            {describeBlockers(draft, focusedKey, formatter.unitSystem)}
          </AppText>
        )}
        {!!compactDetail && (
          <AppText
            variant="label"
            color="footerLabel"
            maxFontSizeMultiplier={1}
            style={styles.compactDetail}
          >
            {compactDetail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  full: { paddingHorizontal: SPACING.xs },
  compact: { flex: 1, paddingLeft: SPACING.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  compactDetail: { marginTop: -2, fontSize: 12 },
  figure: { minHeight: 45, justifyContent: 'center' },
});
