import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { enterAsphaltLane } from '../../support/historyScreen';
import { getControl, pressControls, renderApp } from '../../support/renderApp';
import { reportAncestorLayout } from '../../support/systemEvents';

const FOOTER_HEIGHT = 150;
const KEYPAD_HEIGHT = 290;

/** Returns the distance from the bottom of the window to the toast. */
function getToastOffset() {
  let offset = 0;
  for (let element = screen.getByText('Saved to history'); element; element = element.parent) {
    offset += StyleSheet.flatten(element.props.style)?.bottom ?? 0;
  }
  return offset;
}

async function saveWithKeypad(keypadHeight: number) {
  const keypadState = { isVisible: keypadHeight > 0, height: keypadHeight };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector(keypadState));
  await renderApp();
  await enterAsphaltLane();
  await reportAncestorLayout(getControl('Save'), { width: 390, height: FOOTER_HEIGHT });
  await pressControls('Save');
}

test('a toast clears the footer', async () => {
  await saveWithKeypad(0);
  expect(getToastOffset()).toBeGreaterThan(FOOTER_HEIGHT);
});

test('a toast clears the keypad and the footer above it', async () => {
  await saveWithKeypad(KEYPAD_HEIGHT);
  expect(getToastOffset()).toBeGreaterThan(KEYPAD_HEIGHT + FOOTER_HEIGHT);
});

test('a toast moves down on a screen without a footer', async () => {
  await saveWithKeypad(0);
  await pressControls('Back', 'History');
  expect(getToastOffset()).toBeLessThan(FOOTER_HEIGHT);
});
