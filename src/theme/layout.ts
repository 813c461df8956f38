import { StyleSheet } from 'react-native';
import { MAXIMUM_CONTENT_WIDTH, SPACING } from './metrics';

export const SCREEN_PADDING = SPACING.lg;

/** Layout styles that several components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  centeredText: { textAlign: 'center' },
  /** A screen's content, centred on a tablet. */
  column: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
    gap: SPACING.md,
  },
});
