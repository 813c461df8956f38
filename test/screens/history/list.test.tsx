import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectHistoryRows,
  getHistoryRows,
  openHistory,
  performRowAction,
  searchNotes,
} from '../../support/historyScreen';
import { getControl, pressControls } from '../../support/renderApp';
import { SAMPLE_DRAFTS } from '../../support/sampleDrafts';
import { createNotedRows, createNumberedRows, createSavedRow } from '../../support/savedEntries';

function createRowAt(date: Date) {
  return createSavedRow(SAMPLE_DRAFTS.asphalt, { createdAt: date.toISOString() });
}

describe('rows', () => {
  test('the empty state links to Home', async () => {
    await openHistory([]);
    await pressControls('Go to Home');
    expect(getControl('Settings')).toBeOnTheScreen();
  });

  test('are listed newest first', async () => {
    await openHistory(createNotedRows('Ramp A', 'Ramp B', 'Ramp C'));
    expectHistoryRows('Ramp C', 'Ramp B', 'Ramp A');
  });

  test('show the result, title, units, a summary of the inputs and the time', async () => {
    await openHistory([createRowAt(new Date(2026, 4, 4, 7, 30))]);
    expect(getHistoryRows()[0]).toHaveAccessibleName(
      /^145\.00 tons, Asphalt · Imperial, 1,?000 ft × 12 ft × 2 in, 7:30\sAM$/,
    );
  });

  test('keep the unit system that they were saved in', async () => {
    await openHistory([createSavedRow(SAMPLE_DRAFTS.asphalt, { unitSystem: 'metric' })]);
    // 145 tons × 0.90718474 = 131.54 t.
    expectHistoryRows('131.54 t, Asphalt · Metric');
  });

  test('have one heading for each day', async () => {
    const now = new Date();
    const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1, 12);
    await openHistory([new Date(2020, 4, 4, 12), yesterday, now, now].map(createRowAt));
    const headings = screen.getAllByRole('heading').map(({ children }) => children.join(''));
    expect(headings).toEqual(['History', 'Today', 'Yesterday', 'May 4, 2020']);
  });
});

describe('paging', () => {
  /** The list is virtualized, so its data holds more rows than are mounted. */
  function listLoadedNotes() {
    const [list] = screen.container.queryAll(({ props }) => 'onEndReached' in props);
    return list.props.data.map((row) => row.note);
  }

  async function scrollToEnd() {
    await fireEvent(getHistoryRows()[0], 'endReached');
  }

  beforeEach(() => openHistory(createNumberedRows(70)));

  test('opening History reads only the first page', () => {
    expect(listLoadedNotes()).toHaveLength(30);
  });

  test('scrolling loads every row once, in order', async () => {
    for (let pageIndex = 0; pageIndex < 3; pageIndex++) await scrollToEnd();
    const expectedNotes = Array.from({ length: 70 }, (_, index) => `Load ${70 - index}`);
    expect(listLoadedNotes()).toEqual(expectedNotes);
  });

  test('a deletion keeps the loaded pages', async () => {
    await scrollToEnd();
    await performRowAction(0, 'delete');
    expect(listLoadedNotes()).toContain('Load 11');
  });

  test('a search finds a row beyond the loaded pages', async () => {
    await searchNotes('load 7');
    expect(listLoadedNotes()).toEqual(['Load 70', 'Load 7']);
  });
});

describe('filter and search', () => {
  beforeEach(() =>
    openHistory([
      ...createNotedRows('20 ton load', '2% crown', 'ÉTAPE 1', 'lane_2', 'lane\\3'),
      createSavedRow(SAMPLE_DRAFTS.trench, { note: 'lane 2 drain' }),
    ]),
  );

  test('a module filter lists only that calculator', async () => {
    await pressControls('Trench');
    expectHistoryRows('lane 2 drain');
  });

  test.each([
    ['2%', '2% crown'],
    ['lane_', 'lane_2'],
    ['\\', 'lane\\3'],
    ['étape', 'ÉTAPE 1'],
  ])('searching for %s finds only "%s"', async (searchText, expectedNote) => {
    await searchNotes(searchText);
    expectHistoryRows(expectedNote);
  });

  test('the filter and the search combine', async () => {
    await pressControls('Asphalt');
    await searchNotes('lane');
    expectHistoryRows('lane\\3', 'lane_2');
  });

  test('Clear search lists every row again', async () => {
    await searchNotes('crown');
    await pressControls('Clear search');
    expect(getHistoryRows()).toHaveLength(6);
  });

  test('no match says so', async () => {
    await searchNotes('culvert');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('Show all removes both the filter and the search', async () => {
    await pressControls('Trench');
    await searchNotes('crown');
    await pressControls('Show all');
    expect(getHistoryRows()).toHaveLength(6);
  });
});
