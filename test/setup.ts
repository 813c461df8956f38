import { cleanup } from '@testing-library/react-native/pure';
import { format } from 'node:util';
import { TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { toast } from 'sonner-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Jest has no layout, so a test that needs a measurement supplies it.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(() => null),
}));

setUpTests();

const consoleErrors: string[] = [];

// A test that expects console.error replaces this implementation with its own.
beforeEach(() => {
  // The preset's TextInput mock lacks this native method.
  TextInput.prototype.setSelection = jest.fn();
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    consoleErrors.push(format(...parts));
  });
});

// This runs before the library's own cleanup, which first yields to the event loop and would let a
// pending timer update the tree outside act().
afterEach(async () => {
  // Unmounting can show a toast, and toasts and their timers outlive the rendered tree.
  await cleanup();
  toast.dismiss();

  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});
