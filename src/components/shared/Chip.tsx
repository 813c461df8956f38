import { type ReactElement, useContext, useEffect, useState } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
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
  const isRevealable = revealChip !== null && isChecked !== undefined;
  const [chipLayout, setChipLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isChecked && chipLayout) revealChip?.(chipLayout);
  }, [isChecked, chipLayout, revealChip]);

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      onLayout={isRevealable ? ({ nativeEvent }) => setChipLayout(nativeEvent.layout) : undefined}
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
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  withIcon: { gap: 2, paddingLeft: SPACING.sm, paddingRight: 11 },
  label: { flexShrink: 1, textAlign: 'center' },
});
