import { type ReactElement, useContext } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { type ToneName, TONES } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { RevealChipContext } from './ChipRow';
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
  const revealChip = useContext(RevealChipContext);
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      onLayout={revealChip && ((event) => isChecked && revealChip(event))}
      onPress={() => onPress?.()}
      style={[styles.chip, icon && styles.withIcon, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} color={content} size={18} />}
      <AppText variant="chip" color={content} style={styles.label}>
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
  withIcon: { paddingLeft: 10, paddingRight: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
