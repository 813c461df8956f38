import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';

export const CARD_PADDING = 14;

/** Returns the look of a card, for a control that is itself a card. */
export function useCardStyle(): ViewStyle {
  return useStyles().card;
}

export function SurfaceCard({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useCardStyle(), style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: CARD_PADDING,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
