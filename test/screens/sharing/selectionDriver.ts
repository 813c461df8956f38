import { act, fireEvent, screen } from '@testing-library/react-native';
import { getControl, pressControls } from '../../support/renderApp';

/** Presses a control and waits for the batches of work that it starts. */
export async function pressAndFinish(name: string) {
  await act(() => pressControls(name));
}

/** Switches to fake timers, presses a control and runs only the first batch of its work. */
export async function startBatches(name: string) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  // Unlike a press event, a click event does not return the promise of the handler.
  await fireEvent(getControl(name), 'click', { nativeEvent: {} });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function finishBatches() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Selects every entry that the filter matches, and asserts that there are `expectedCount`. */
export async function selectAllEntries(expectedCount: number) {
  await pressControls('Select');
  await pressAndFinish('Select all');
  expect(screen.getByText(`${expectedCount} selected`)).toBeOnTheScreen();
}

export async function shareAs(formatName: string) {
  await pressControls('Share');
  await pressAndFinish(formatName);
}
