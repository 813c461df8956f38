import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LandscapeArtwork } from '@/components/artwork/LandscapeArtwork';
import { useArtworkColors } from '@/components/artwork/useArtworkColors';
import { AppText } from '@/components/shared/AppText';
import { UnitChip } from '@/components/shared/UnitChip';
import { useScreenSize } from '@/hooks/useScreenSize';
import { layout } from '@/theme/layout';
import { PINNED_FONT_SCALE_LIMIT, SPACING } from '@/theme/metrics';

/** The height of the hills, which the text stays above, as a fraction of the screen's width. */
const HILL_HEIGHT_RATIO = 0.34;

export function HomeBanner(): ReactElement {
  const { width, isNarrow } = useScreenSize();
  const backgroundColor = useArtworkColors().sky;
  return (
    <View style={{ backgroundColor, paddingBottom: width * HILL_HEIGHT_RATIO }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <LandscapeArtwork />
      </View>
      <View style={[layout.column, styles.text]}>
        <View style={layout.row}>
          <AppText
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
            style={[layout.fill, styles.indented]}
          >
            Roadbed
          </AppText>
          <UnitChip />
        </View>
        <AppText maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT} style={styles.indented}>
          {'Road and earthwork quantities,\nright on the job site.'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: SPACING.lg, gap: 0 },
  indented: { paddingLeft: SPACING.xs },
});
