import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getField, pressControls, queryMainResult, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';
import { deliverFocusEvents, getFocusedName, installFocusSimulator } from './focusSimulator';

const TYPING_PAUSE_MS = 1000;

export const TO_METRIC = 'Imperial units, switch to metric';
export const TO_IMPERIAL = 'Metric units, switch to imperial';

/** 145.00 tons of asphalt. */
export const LANE = { Length: '1000', Width: '12', 'Compacted thickness': '2' };
/** 66.67 yd³ in the bank. */
export const TRENCH = { Length: '100', 'Bottom width': '3', Depth: '6' };
/** With a 5 mi haul, a 30 min cycle that needs 9 trucks. */
export const FLEET = {
  'Production rate': '200',
  'Truck capacity': '12',
  'Loaded speed': '25',
  'Empty speed': '30',
  'Load time': '3',
  'Dump time': '3',
  'Spot and wait time': '2',
  Efficiency: '100',
};
export const HAUL = { ...FLEET, 'Haul distance': '5' };

afterEach(() => jest.useRealTimers());

/** Renders Home with simulated focus and fake timers. SQLite needs real timers to open. */
export async function openHome(options = {}) {
  installFocusSimulator();
  const services = await renderApp(createTestServices(options));
  // Faking these three queues makes the next test in the file hang.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  return services;
}

export async function openCalculator(title: string, options = {}) {
  const services = await openHome(options);
  await tapControls(title);
  return services;
}

export async function tapControls(...names: string[]) {
  for (const name of names) {
    await pressControls(name);
    await deliverFocusEvents();
  }
}

export async function tapField(label: string) {
  await fireEvent.press(getField(label));
  await deliverFocusEvents();
}

export async function closeKeypad() {
  Keyboard.dismiss();
  await deliverFocusEvents();
}

export function getFieldText(label: string) {
  return getField(label).props.value;
}

/** Appends each character of `keys` to the text that the focused field displays. */
export async function typeKeys(keys: string) {
  for (const key of keys) {
    const field = getField(getFocusedName());
    await fireEvent.changeText(field, field.props.value + key);
  }
}

/** Replaces the text of a field, and leaves it focused. */
export async function replaceText(label: string, text: string) {
  await tapField(label);
  await fireEvent.changeText(getField(label), text);
}

/** Replaces the text of each field, then closes the keypad. */
export async function enterValues(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await replaceText(label, text);
  await closeKeypad();
}

export async function pauseTyping() {
  await act(() => jest.advanceTimersByTime(TYPING_PAUSE_MS));
}

/** Adds areas to a calculator that shows one. A role query on a form this long is slow. */
export async function addAreasUpTo(areaCount: number) {
  for (let areaNumber = 2; areaNumber <= areaCount; areaNumber += 1) {
    await fireEvent.press(screen.getByLabelText('Add Area', { includeHiddenElements: true }));
  }
  await deliverFocusEvents();
}

function findAccessibleAncestor({ parent }) {
  return !parent || parent.props.accessible ? parent : findAccessibleAncestor(parent);
}

function getResultRow(label: string) {
  const row = screen
    .getAllByText(label)
    .map(findAccessibleAncestor)
    .find((element) => element && !element.props.role);
  if (!row) throw new Error(`No result row has the label "${label}"`);
  return row;
}

/** Asserts that each labelled result row shows the text, or every text of an array. */
export function expectResults(textsByLabel: Record<string, string | string[]>) {
  for (const [label, texts] of Object.entries(textsByLabel)) {
    const row = within(getResultRow(label));
    for (const text of [texts].flat()) expect(row.getByText(text)).toBeOnTheScreen();
  }
}

export function expectMainResult(text: string) {
  expect(queryMainResult()).toHaveTextContent(text);
}

export function expectText(text: string | RegExp) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
