import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconCircle } from '@/components/shared/IconCircle';
import { Touchable } from '@/components/shared/Touchable';
import { layout } from '@/theme/layout';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  label: string;
  icon: IconName;
  description: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ShareOption(props: Props): ReactElement {
  const { label, icon, description, isDisabled, onPress } = props;
  const { colors } = usePalette();
  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.row, styles.option]}
    >
      <IconCircle name={icon} color={colors.accent} tint={colors.accentTint} size={44} />
      <View style={layout.fill}>
        <AppText variant="button">{label}</AppText>
        <AppText variant="label" color="secondaryText">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: TOUCH_TARGET, gap: SPACING.md },
});
