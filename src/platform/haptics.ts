import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect } from '@/types/platform';

/** On Android only performAndroidHapticsAsync works without the VIBRATE permission. */
export function playHaptic(effect: HapticEffect): void {
  if (Platform.OS === 'android') {
    const { Long_Press, Virtual_Key } = Haptics.AndroidHaptics;
    void Haptics.performAndroidHapticsAsync(effect === 'success' ? Long_Press : Virtual_Key);
  } else if (effect === 'success') {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  } else {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }
}
