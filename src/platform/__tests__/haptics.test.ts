import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { playHaptic } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['light', 'virtual-key'],
  ['success', 'long-press'],
])('Android plays "%s" without a call that needs VIBRATE', (effect, expectedConstant) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  playHaptic(effect);
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(expectedConstant);
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test.each([
  ['light', 'impactAsync'],
  ['success', 'notificationAsync'],
])('iOS plays "%s" with %s', (effect, functionName) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  playHaptic(effect);
  expect(jest.mocked(Haptics)[functionName]).toHaveBeenCalledWith(effect);
});
