import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LandscapeArtwork } from '@/components/artwork/LandscapeArtwork';
import { useArtworkColors } from '@/components/artwork/useArtworkColors';
import { AppText } from '@/components/shared/AppText';
import { FontScaleLimit } from '@/components/shared/FontScaleLimit';
import { UnitChip } from '@/components/shared/UnitChip';
import { useScreenSize } from '@/hooks/useScreenSize';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** The height of the hills, which the text stays above, as a fraction of the screen's width. */
const HILL_HEIGHT_RATIO = 0.34;

export function HomeBanner(): ReactElement {
  const { width, isNarrow, isShort } = useScreenSize();
  const { colors } = usePalette();
  const backgroundColor = useArtworkColors().sky;
  return (
    <View style={{ backgroundColor, paddingBottom: width * HILL_HEIGHT_RATIO }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <LandscapeArtwork />
      </View>
      <View style={[styles.roundedEdge, { backgroundColor: colors.background }]} />
      <FontScaleLimit>
        <View style={[layout.column, styles.text, isShort && styles.textWithoutTagline]}>
          <View style={layout.row}>
            <AppText
              role="heading"
              variant={isNarrow ? 'title' : 'display'}
              style={[layout.fill, styles.indented]}
            >
              Roadbed
            </AppText>
            <UnitChip />
          </View>
          {!isShort && (
            <AppText style={styles.indented}>
              {'Road and earthwork quantities,\nright on the job site.'}
            </AppText>
          )}
        </View>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: SPACING.lg, gap: 0 },
  roundedEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 11,
    borderTopLeftRadius: 11,
    borderTopRightRadius: 11,
  },
  textWithoutTagline: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  indented: { paddingLeft: SPACING.xs },
});
