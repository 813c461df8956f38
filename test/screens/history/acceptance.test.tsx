import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterAsphaltLane,
  expectHistoryRows,
  getHistoryRows,
  openHistory,
} from '../../support/historyScreen';
import {
  fillFields,
  getField,
  pressControls,
  queryMainResult,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { createNotedRows } from '../../support/savedEntries';
import { swipeOnlyRow } from '../../support/swipeRow';

test('check 1: a fresh install opens on Home without sign-in and has an empty History', async () => {
  await renderApp();
  expect(screen.queryByText(/sign in|log in/i)).toBeNull();

  await pressControls('History');

  expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
});

test('check 9: going back from a valid Asphalt result lists one entry', async () => {
  await renderApp();
  await enterAsphaltLane();

  await pressControls('Back', 'History');

  expectHistoryRows('145.00 tons, Asphalt');
});

test('check 10: Undo after a swipe returns the entry, which survives a restart', async () => {
  const services = await openHistory(createNotedRows('Ramp B'));

  await swipeOnlyRow();
  expectHistoryRows();

  await pressControls('Undo');
  expectHistoryRows('Ramp B');

  await restartApp(services);
  await pressControls('History');
  expectHistoryRows('Ramp B');
});

test('check 12: Open in calculator fills in a saved Trench entry with the same results', async () => {
  const texts = { Length: '100', 'Bottom width': '3', Depth: '6', Swell: '30' };
  const services = await renderApp();
  await pressControls('Trench');
  await fillFields(texts);
  await pressControls('Back');
  await restartApp(services);
  await pressControls('History');
  await fireEvent.press(getHistoryRows()[0]);

  await pressControls('Open in calculator');

  for (const [label, text] of Object.entries(texts)) {
    expect(getField(label)).toHaveDisplayValue(text);
  }
  // 1,800 ft³ is 66.67 yd³ bank, and 30% more is 86.67 yd³ loose.
  expect(queryMainResult()).toHaveTextContent('66.67 yd³');
  expect(screen.getAllByText('86.67 yd³')).not.toHaveLength(0);
});
