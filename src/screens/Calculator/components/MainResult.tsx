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
import { allowGroupBreaks, joinFigure } from '@/utils/text';
import { useDraft, useFocus } from '../hooks/useSession';

/** Leaves room for the detail line within the height of the buttons. */
const COMPACT_FIGURE_SIZE = 28;
const NARROW_PROMPT_WIDTH = 150;
const SUFFIX_WIDTH = 34;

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

  const { figure, suffix, detail } = headline ?? {};
  const compactPromptVariant = availableWidth < NARROW_PROMPT_WIDTH ? 'label' : 'chip';
  const hasCompactDetail = isCompact && detail !== undefined;
  const hasCompactSuffix = isCompact && suffix !== undefined;

  return (
    <View accessible style={isCompact ? styles.compact : styles.full}>
      {!isCompact && (
        <View style={styles.captions}>
          <AppText variant="chip" color="footerLabel">
            {label}
          </AppText>
          <AppText variant="chip" color="footerLabel">
            {detail}
          </AppText>
        </View>
      )}
      {figure ? (
        <View style={[styles.figure, !isCompact && styles.fullHeight]}>
          <MainFigure
            figure={figure}
            availableWidth={availableWidth - (hasCompactSuffix ? SUFFIX_WIDTH : 0)}
            maximumSize={hasCompactDetail ? COMPACT_FIGURE_SIZE : undefined}
            color="onFooter"
            unitColor="highlight"
          />
          {hasCompactSuffix && (
            <AppText variant="label" color="footerLabel">
              {suffix}
            </AppText>
          )}
        </View>
      ) : (
        <View style={!isCompact && [styles.fullHeight, styles.prompt]}>
          <AppText variant={isCompact ? compactPromptVariant : 'heading'} color="onFooter">
            {describeBlockers(draft, focusedKey, formatter.unitSystem)}
          </AppText>
        </View>
      )}
      {hasCompactDetail && (
        <AppText variant="label" color="footerLabel" style={styles.compactDetail}>
          {allowGroupBreaks(detail)}
        </AppText>
      )}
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
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  // The same with a result and without one, so that the footer does not jump.
  fullHeight: { minHeight: 45 },
  prompt: { justifyContent: 'center' },
  compactDetail: { marginTop: -2, fontSize: 12 },
});
