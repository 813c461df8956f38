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
  /** Disables the option and says why. */
  unavailableReason?: string;
  onPress: () => void;
}

export function ShareOption(props: Props): ReactElement {
  const { label, icon, description, unavailableReason, onPress } = props;
  const { colors } = usePalette();
  const isUnavailable = unavailableReason !== undefined;
  return (
    <View style={styles.container}>
      <Touchable
        role="button"
        aria-label={label}
        accessibilityHint={description}
        disabled={isUnavailable}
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
      {isUnavailable && (
        <AppText variant="label" color="warning">
          {unavailableReason}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  option: { minHeight: TOUCH_TARGET, gap: SPACING.md },
});
