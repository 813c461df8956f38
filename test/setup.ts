import { cleanup } from '@testing-library/react-native';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';
import { toast } from 'sonner-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

const consoleErrors: string[] = [];

// A test that expects console.error replaces this implementation with its own.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    consoleErrors.push(format(...parts));
  });
});

afterEach(async () => {
  // Unmounting can show a toast, and toasts and their timers outlive the rendered tree.
  await cleanup();
  toast.dismiss();

  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});
