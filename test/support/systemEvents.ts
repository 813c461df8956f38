import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter, Platform } from 'react-native';

function listHostElements(type: string) {
  return screen.container.queryAll((element) => element.type === type);
}

/** Notifies the AppState listeners that have not been removed. */
export async function changeAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}

/** Sends `layout` to the nearest ancestor of `element` that listens for its layout. */
export async function reportAncestorLayout(element, layout) {
  let ancestor = element.parent;
  while (!ancestor.props.onLayout) ancestor = ancestor.parent;
  await fireEvent.layout(ancestor, layout);
}

/** Sends what react-native-screens sends at the end of the iOS back gesture. */
async function completeBackGesture() {
  const topScreen = listHostElements('RNSScreen').at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

/**
 * Performs Android back under the Android preset, and the back gesture under the iOS preset. An
 * open modal receives the request instead of the screen, as it does on Android.
 */
export async function performSystemBack() {
  const [modal] = listHostElements('Modal');
  if (modal) await fireEvent(modal, 'requestClose');
  else if (Platform.OS === 'ios') await completeBackGesture();
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
