import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterAsphaltLane,
  expectHistoryRows,
  getHistoryRows,
  performRowAction,
} from '../../support/historyScreen';
import {
  fillFields,
  getField,
  pressControls,
  queryMainResult,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { readStoredRows } from '../../support/storedRows';
import { changeAppState, performSystemBack } from '../../support/systemEvents';

let services;

function readHeadlines() {
  return readStoredRows(services).map((row) => row.headline);
}

beforeEach(async () => {
  services = await renderApp();
  await enterAsphaltLane();
});

describe('auto-save', () => {
  test('typing alone saves nothing', () => {
    expect(readHeadlines()).toEqual([]);
  });

  test('Android back or the iOS back gesture saves', async () => {
    await performSystemBack();
    await pressControls('History');
    expectHistoryRows('145.00 tons');
  });

  test.each(['background', 'inactive'])('the app state "%s" saves', async (appState) => {
    await changeAppState(appState);
    expect(readHeadlines()).toEqual(['145.00 tons']);
  });

  test('a draft without a result is not saved', async () => {
    await fillFields({ Width: '' });
    await pressControls('Back');
    expect(readHeadlines()).toEqual([]);
  });

  test('an edit after Save is saved as a second entry', async () => {
    await pressControls('Save');
    await fillFields({ Length: '2000' });
    await pressControls('Back');
    expect(readHeadlines()).toEqual(['145.00 tons', '290.00 tons']);
  });

  test('Reset saves nothing', async () => {
    await pressControls('Reset', 'Back');
    expect(readHeadlines()).toEqual([]);
  });

  test('a draft restored by Undo after Reset is saved', async () => {
    await pressControls('Reset', 'Undo', 'Back');
    expect(readHeadlines()).toEqual(['145.00 tons']);
  });
});

describe('Save', () => {
  test('stores the entry and keeps the result on screen', async () => {
    await pressControls('Save');
    expect(readHeadlines()).toEqual(['145.00 tons']);
    expect(queryMainResult()).toHaveTextContent('145.00 tons');
  });

  test('confirms with a toast and a haptic', async () => {
    await pressControls('Save');
    expect(screen.getByText('Saved to history')).toBeOnTheScreen();
    expect(services.playHaptic.mock.calls).toEqual([['success']]);
  });

  test('stores the inputs in SI units', async () => {
    await pressControls('Save');
    expect(JSON.parse(readStoredRows(services)[0].inputs)).toMatchObject({
      length: expect.closeTo(304.8, 9),
      width: expect.closeTo(3.6576, 9),
      thickness: expect.closeTo(0.0508, 9),
      density: expect.closeTo(2322.677, 3),
    });
  });

  test('says "Already saved" for an unchanged stored entry', async () => {
    await pressControls('Save', 'Save');
    expect(screen.getByText('Already saved')).toBeOnTheScreen();
  });

  test('saves an unchanged draft again once its entry is deleted', async () => {
    await pressControls('Back', 'History');
    await performRowAction(0, 'delete');
    await pressControls('Back', 'Asphalt', 'Save');
    expect(readHeadlines()).toEqual(['145.00 tons']);
  });
});

describe('Add note', () => {
  test('opens the entry with its note field focused', async () => {
    await pressControls('Save', 'Add note');
    expect(getField('Note')).toHaveProp('autoFocus', true);
  });

  test('stores the note on the one saved entry', async () => {
    await pressControls('Save', 'Add note');
    await fillFields({ Note: 'Ramp B' });
    await pressControls('Back', 'Back', 'History');
    expectHistoryRows('Ramp B');
  });

  test('works after the calculator has been left', async () => {
    await pressControls('Save', 'Back', 'Add note');
    expect(getField('Note')).toBeOnTheScreen();
  });
});

describe('no duplicate is created by', () => {
  test.each([
    ['a double tap on Save', ['Save', 'Save']],
    ['Save, then back', ['Save', 'Back']],
    ['a unit toggle, then Save', ['Save', 'Imperial units', 'Save']],
    ['a unit toggle, then back', ['Save', 'Imperial units', 'Back']],
    ['revisiting the unchanged draft', ['Back', 'Asphalt', 'Back']],
    ['reading the formulas', ['Formulas', 'Back', 'Back']],
  ])('%s', async (_description, controlNames) => {
    await pressControls(...controlNames);
    expect(readHeadlines()).toEqual(['145.00 tons']);
  });

  test('saving in another calculator in between', async () => {
    await pressControls('Back', 'Grade');
    await fillFields({ Rise: '1', Run: '4' });
    await pressControls('Back', 'Asphalt', 'Back');
    expect(readStoredRows(services).map((row) => row.module)).toEqual(['asphalt', 'grade']);
  });

  test('going to the background twice, then back', async () => {
    for (const appState of ['background', 'active', 'background']) await changeAppState(appState);
    await pressControls('Back');
    expect(readHeadlines()).toEqual(['145.00 tons']);
  });

  test('retyping a value in another form', async () => {
    await pressControls('Save');
    await fillFields({ Length: '1000.0' });
    await pressControls('Back');
    expect(readHeadlines()).toEqual(['145.00 tons']);
  });

  test('Open in calculator on an older entry, then back', async () => {
    await pressControls('Save');
    await fillFields({ Length: '2000' });
    await pressControls('Back', 'History');
    await fireEvent.press(getHistoryRows()[1]);
    await pressControls('Open in calculator', 'Back');
    expect(readHeadlines()).toEqual(['145.00 tons', '290.00 tons']);
  });

  test('deleting the entry, then revisiting the unchanged draft', async () => {
    await pressControls('Back', 'History');
    await performRowAction(0, 'delete');
    await pressControls('Back', 'Asphalt', 'Back');
    expect(readHeadlines()).toEqual([]);
  });

  test('entering the same inputs after a restart', async () => {
    await pressControls('Back');
    await restartApp(services);
    await enterAsphaltLane();
    await pressControls('Back');
    expect(readHeadlines()).toEqual(['145.00 tons']);
  });
});
