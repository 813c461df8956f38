import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { PINNED_FONT_SCALE_LIMIT, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { type ToneName, TONES } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress?: () => void;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
  role?: 'button' | 'radio' | 'checkbox';
  /** Required by the radio and checkbox roles. */
  isChecked?: boolean;
  /** The tone while unchecked. */
  tone?: ToneName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip(props: Props): ReactElement {
  const { label, onPress, accessibleName = label, role = 'button', isChecked, icon, style } = props;
  const { fill, content } = TONES[isChecked ? 'accent' : (props.tone ?? 'card')];
  const backgroundColor = usePalette().colors[fill];
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      onPress={() => onPress?.()}
      style={[styles.chip, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} color={content} size={18} />}
      <AppText
        variant="chip"
        color={content}
        maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
