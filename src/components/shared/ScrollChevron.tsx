import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The target is the chevron's own width plus this faded strip beside it. */
const FADE_WIDTH = 16;

interface Props {
  side: 'left' | 'right';
  backgroundColor: string;
  onPress: () => void;
}

/** Lies over one end of a scrolling row, and marks that more is hidden there. */
export function ScrollChevron({ side, backgroundColor, onPress }: Props): ReactElement {
  const isRight = side === 'right';
  const boxShadow = `${isRight ? -6 : 6}px 0 6px ${backgroundColor}`;
  return (
    <Touchable
      role="button"
      aria-label={`Scroll ${side}`}
      hitSlop={isRight ? { left: FADE_WIDTH } : { right: FADE_WIDTH }}
      onPress={onPress}
      style={[styles.chevron, styles[side], { backgroundColor, boxShadow }]}
    >
      <Icon name={`chevron-${side}`} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH_TARGET - FADE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  left: { left: 0 },
  right: { right: 0 },
});
