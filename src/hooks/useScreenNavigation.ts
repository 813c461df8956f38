import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { RouteParams } from '@/types/routes';

interface ScreenNavigation {
  /** Pushes the screen, or returns to it when it is already in the stack. */
  openScreen<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]): void;
  goBack(): void;
  goHome(): void;
}

/** Only the focused screen can navigate, so a fast double tap moves once. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();

  return useMemo(() => {
    function dispatchOnce(action: Parameters<typeof navigation.dispatch>[0]): void {
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      navigation.dispatch(action);
    }

    return {
      openScreen: (name, params) =>
        dispatchOnce(CommonActions.navigate(name, params, { pop: true })),
      goBack: () => dispatchOnce(StackActions.pop()),
      goHome: () => dispatchOnce(StackActions.popToTop()),
    };
  }, [navigation]);
}
