import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import type { TintedColor } from '@/theme/palette';
import type { IconName } from './Icon';

interface Props extends TintedColor {
  name: IconName;
  size?: number;
}

export function IconCircle({ name, color, tint, size = 40 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <MaterialCommunityIcons name={name} size={size * 0.55} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
