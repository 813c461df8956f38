import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { listSegments } from '@/components/shared/SegmentedControl';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { Touchable } from '@/components/shared/Touchable';
import { useSettings } from '@/hooks/useAppStores';
import { layout } from '@/theme/layout';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import type { Appearance } from '@/types/settings';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { SettingChoice } from './SettingChoice';

const APPEARANCE_SEGMENTS = listSegments<Appearance>({
  system: 'Phone',
  light: 'Light',
  dark: 'Dark',
});

export function ScreenSettingsCard(): ReactElement {
  const { appearance, keepScreenOn } = useSettings((state) => state.settings);
  const updateSettings = useUpdateSettings();
  const { colors } = usePalette();
  return (
    <SurfaceCard>
      <SettingChoice
        label="Appearance"
        segments={APPEARANCE_SEGMENTS}
        selectedValue={appearance}
        onSelect={(value) => updateSettings({ appearance: value })}
      />
      <Touchable
        role="switch"
        aria-label="Keep screen on"
        aria-checked={keepScreenOn}
        onPress={() => updateSettings({ keepScreenOn: !keepScreenOn })}
        style={[layout.row, styles.switchRow]}
      >
        <View style={layout.fill}>
          <AppText variant="strong">Keep screen on</AppText>
          <AppText variant="label" color="secondaryText">
            While a calculator is open
          </AppText>
        </View>
        {/* The whole row is the control, so the switch only shows the state. */}
        <View aria-hidden style={styles.inert}>
          <Switch
            value={keepScreenOn}
            thumbColor={colors.onFooter}
            trackColor={{ false: colors.inputBorder, true: colors.accent }}
          />
        </View>
      </Touchable>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: TOUCH_TARGET },
  inert: { pointerEvents: 'none' },
});
