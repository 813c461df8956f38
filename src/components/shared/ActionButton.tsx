import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { type ToneName, TONES } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  tone?: ToneName;
  icon?: IconName;
  /** Draws a round button; `label` is then only its accessible name. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: Props): ReactElement {
  const { label, onPress, tone = 'accent', icon, isIconOnly, isDisabled, style } = props;
  const { fill, content } = TONES[tone];
  const backgroundColor = usePalette().colors[fill];
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isIconOnly ? styles.round : styles.pill, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} color={content} size={isIconOnly ? 24 : 20} />}
      {!isIconOnly && (
        <AppText variant="button" color={content} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    gap: 6,
  },
  pill: { minHeight: 52, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  round: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  label: { flexShrink: 1, textAlign: 'center' },
});
