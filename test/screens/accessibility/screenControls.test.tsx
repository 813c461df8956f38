import { getControl, getField } from '../../support/renderApp';
import {
  enterValues,
  LANE,
  openCalculator,
  openHome,
  tapControls,
  TO_METRIC,
} from '../calculator/calculatorDriver';
import { expectControls, listFieldNames } from './controlQueries';

async function openHistoryWithEntry() {
  await openCalculator('Asphalt');
  await enterValues(LANE);
  await tapControls('Back', 'History');
}

test('Home', async () => {
  await openHome();

  expectControls({
    heading: ['Roadbed'],
    button: [
      'Asphalt',
      'Base Course',
      'Truck & Fleet',
      'Trench',
      'Grade',
      'History',
      'Settings',
      TO_METRIC,
    ],
  });
});

describe('History', () => {
  test('the empty state', async () => {
    await openHome();
    await tapControls('History');

    expectControls({ heading: ['No calculations yet'], button: ['Back', 'Go to Home'] });
  });

  test('the list', async () => {
    await openHistoryWithEntry();

    expectControls({
      button: ['Back', 'Select', 'Clear all', /^145\.00 tons, Asphalt/],
      radio: ['All', 'Asphalt', 'Base', 'Truck', 'Trench', 'Grade'],
      searchbox: ['Search notes'],
    });
  });

  test('selection', async () => {
    await openHistoryWithEntry();
    await tapControls('Select');

    expectControls({
      button: ['Cancel selection', 'Select all', 'Delete', 'Share'],
      checkbox: [/^145\.00 tons, Asphalt/],
    });
  });

  test('Detail', async () => {
    await openHistoryWithEntry();
    await tapControls('145.00 tons');

    expectControls({
      button: ['Back', 'Share', 'Delete', 'Copy', 'Open in calculator'],
      radio: ['Imperial', 'Metric'],
    });
    expect(listFieldNames()).toEqual(['Note']);
  });

  test('the Share dialog', async () => {
    await openHistoryWithEntry();
    await tapControls('145.00 tons', 'Share');

    expectControls({
      heading: ['Share 1 calculation'],
      button: ['Text', 'PDF sheet', 'Spreadsheet (CSV)', 'Cancel'],
    });
    expect(getField('Title')).toBeOnTheScreen();
  });

  test('the Clear all dialog', async () => {
    await openHistoryWithEntry();
    await tapControls('Clear all');

    expectControls({ heading: ['Clear all history?'], button: ['Cancel', 'Delete all'] });
  });
});

describe('Settings', () => {
  test('the screen', async () => {
    await openHome();
    await tapControls('Settings');

    expectControls({
      button: [
        'Back',
        'Asphalt, 145 pcf',
        'Gravel, 130 pcf',
        'Clay, 35%',
        'Add material',
        'Add soil',
        'Restore defaults',
        'About / formulas',
      ],
      radio: ['Imperial', 'Metric', '0', '4', 'Phone', 'Light', 'Dark', '50', '500'],
      switch: ['Keep screen on'],
    });
  });

  test('the soil dialog', async () => {
    await openHome();
    await tapControls('Settings', 'Add soil');

    expectControls({ heading: ['New soil'], button: ['Cancel', 'Save'] });
    expect(listFieldNames()).toEqual([
      'Name',
      'Swell, percent',
      'Bank density, pounds per cubic foot',
    ]);
  });

  test('About', async () => {
    await openHome();
    await tapControls('Settings', 'About / formulas');

    expectControls({
      heading: ['Privacy'],
      button: ['Back'],
      radio: ['About', 'Asphalt', 'Base Course', 'Truck & Fleet', 'Trench', 'Grade'],
    });
  });
});

describe('states', () => {
  test('a selected entry is checked, and enables Delete and Share', async () => {
    await openHistoryWithEntry();
    await tapControls('Select');
    expect(getControl('145.00 tons')).not.toBeChecked();
    for (const name of ['Delete', 'Share']) expect(getControl(name)).toBeDisabled();

    await tapControls('145.00 tons');

    expect(getControl('145.00 tons')).toBeChecked();
    for (const name of ['Delete', 'Share']) expect(getControl(name)).toBeEnabled();
  });

  test('the Keep screen on switch exposes its state', async () => {
    await openHome();
    await tapControls('Settings');
    expect(getControl('Keep screen on')).not.toBeChecked();

    await tapControls('Keep screen on');

    expect(getControl('Keep screen on')).toBeChecked();
  });
});
