import { act } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

let focusedInput = null;
let requestedInput = null;

/**
 * Gives the preset's TextInput mock native focus behaviour: `focus`, `autoFocus` and
 * `Keyboard.dismiss` request a change, whose events arrive after the render that follows.
 */
export function installFocusSimulator() {
  focusedInput = null;
  requestedInput = null;
  Object.assign(TextInput.prototype, {
    focus() {
      requestedInput = this;
    },
    componentDidMount() {
      if (this.props.autoFocus) this.focus();
    },
    componentWillUnmount() {
      if (focusedInput === this) focusedInput = null;
      if (requestedInput === this) requestedInput = null;
    },
  });
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => {
    requestedInput = null;
  });
}

export async function deliverFocusEvents() {
  if (requestedInput === focusedInput) return;
  await act(() => {
    focusedInput?.props.onBlur?.();
    focusedInput = requestedInput;
    focusedInput?.props.onFocus?.();
  });
}

/** Returns the accessible name of the focused input, or undefined when the keypad is closed. */
export function getFocusedName() {
  return focusedInput?.props['aria-label'];
}
