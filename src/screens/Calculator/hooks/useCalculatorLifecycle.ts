import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SAVE_FAILED_MESSAGE, showErrorToast } from '@/components/shared/toasts';
import { useAppStores, useSettings } from '@/hooks/useAppStores';
import { useOnLeave } from '@/hooks/useOnLeave';
import type { ModuleId } from '@/types/calculation';

export function useAutoSave(module: ModuleId): void {
  const { entryStore } = useAppStores();
  useOnLeave(
    useCallback(() => {
      const { status } = entryStore.getState().saveDraft(module, 'automatic');
      if (status === 'failed') showErrorToast(SAVE_FAILED_MESSAGE);
    }, [entryStore, module]),
  );
}

export function useKeepScreenOn(): void {
  const { services } = useAppStores();
  const isEnabled = useSettings((state) => state.settings.keepScreenOn);
  useFocusEffect(
    useCallback(() => (isEnabled ? services.keepScreenOn() : undefined), [isEnabled, services]),
  );
}

/**
 * Android back hides the keypad without blurring the field, which would keep the keypad row. iOS
 * also reports a floating or hardware keyboard as hidden, and must keep its focus.
 */
export function useBlurOnKeypadHide(): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
      return () => subscription.remove();
    }, []),
  );
}
