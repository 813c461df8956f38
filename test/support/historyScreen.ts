import { fireEvent, screen } from '@testing-library/react-native';
import type { NewEntryRow } from '@/types/storage';
import { fillFields, pressControls, renderApp } from './renderApp';
import { createSeededServices } from './storedRows';

const ROW_NAME_PATTERN = / · (Imperial|Metric),|Unreadable entry/;

/** Starts the app with `rows`, given oldest first, and opens History. */
export async function openHistory(rows: NewEntryRow[], options = {}) {
  const services = await renderApp(await createSeededServices(rows, options));
  await pressControls('History');
  return services;
}

export function getHistoryRows() {
  return screen.queryAllByRole(/button|checkbox/, { name: ROW_NAME_PATTERN });
}

/** Starts the app with `row` and opens its History Detail. */
export async function openDetail(row: NewEntryRow, options = {}) {
  const services = await openHistory([row], options);
  await fireEvent.press(getHistoryRows()[0]);
  return services;
}

/** Asserts that the listed rows, newest first, contain `texts` in that order. */
export function expectHistoryRows(...texts: string[]) {
  const rowNames = getHistoryRows().map(({ props }) => props.accessibilityLabel);
  expect(rowNames).toEqual(texts.map((text) => expect.stringContaining(text)));
}

export async function performRowAction(rowIndex: number, actionName: string) {
  const row = getHistoryRows()[rowIndex];
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function searchNotes(searchText: string) {
  await fireEvent.changeText(screen.getByLabelText('Search notes'), searchText);
}

/** Opens Asphalt from Home and enters 1,000 ft × 12 ft × 2 in, which is 145.00 tons. */
export async function enterAsphaltLane() {
  await pressControls('Asphalt');
  await fillFields({ Length: '1000', Width: '12', 'Compacted thickness': '2' });
}
