import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';

export const DELETE_ACTION_WIDTH = 96;

/** What a swipe uncovers. Screen readers get the row's Delete action instead. */
export function DeleteAction(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.slot}>
      <View style={styles.panel}>
        <Icon name="trash-can-outline" color="onError" />
        <AppText variant="chip" color="onError" maxFontSizeMultiplier={1}>
          Delete
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { width: DELETE_ACTION_WIDTH },
  // It extends under the card, so that an overshoot shows no gap.
  panel: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    width: 2.5 * DELETE_ACTION_WIDTH,
    paddingLeft: 1.5 * DELETE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.error,
  },
}));
