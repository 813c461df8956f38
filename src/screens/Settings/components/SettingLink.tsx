import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FigureText } from '@/components/report/FigureText';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { layout } from '@/theme/layout';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import type { Figure } from '@/types/report';
import { joinFigure } from '@/utils/text';

interface Props {
  label: string;
  figure?: Figure;
  hasDivider?: boolean;
  onPress: () => void;
}

/** A card row that opens an editor or a page. */
export function SettingLink({ label, figure, hasDivider, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={figure ? `${label}, ${joinFigure(figure)}` : label}
      onPress={onPress}
      style={[layout.row, styles.row, hasDivider && styles.divided]}
    >
      <View style={styles.texts}>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        {figure && <FigureText figure={figure} style={styles.figure} />}
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin cancels the card's gap, so that rows meet at their dividers.
  row: {
    minHeight: TOUCH_TARGET + 2,
    marginVertical: -SPACING.md / 2,
    paddingVertical: SPACING.sm,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
}));
