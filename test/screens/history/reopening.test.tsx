import { fireEvent, screen } from '@testing-library/react-native';
import { buildDraft } from '../../support/draftBuilder';
import { enterAsphaltLane, getHistoryRows, openDetail } from '../../support/historyScreen';
import { GERMAN_LOCALE } from '../../support/locales';
import {
  getControl,
  getField,
  pressControls,
  queryMainResult,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { SAMPLE_DRAFTS } from '../../support/sampleDrafts';
import { createSavedRow, LIFTS } from '../../support/savedEntries';
import {
  createSeededServices,
  readStoredRows,
  setDatabaseReadOnly,
} from '../../support/storedRows';

test.each(Object.keys(SAMPLE_DRAFTS))('%s reopens with every input and output', async (name) => {
  const row = createSavedRow(SAMPLE_DRAFTS[name]);
  const services = await openDetail(row);
  await pressControls('Open in calculator');
  // Without the stored row, Save writes what the calculator now holds.
  services.getConnection().run('DELETE FROM CalcEntry');

  await pressControls('Save');

  const [savedRow] = readStoredRows(services);
  expect(JSON.parse(savedRow.inputs)).toEqual(JSON.parse(row.inputs));
  expect(JSON.parse(savedRow.outputs)).toEqual(JSON.parse(row.outputs));
});

test('a price keeps its currency on a phone with another currency', async () => {
  const texts = { length: '1000', width: '12', thickness: '2', price: '80' };
  const row = createSavedRow(buildDraft('asphalt', texts, { groupIds: ['price'] }));
  await openDetail(row, { locale: GERMAN_LOCALE });

  await pressControls('Open in calculator');

  // 145 tons at 80 dollars.
  expect(screen.getByText(/^11\.600,00\s\$/)).toBeOnTheScreen();
});

describe('an entry saved in the other unit system', () => {
  let services;

  beforeEach(async () => {
    services = await openDetail(createSavedRow(SAMPLE_DRAFTS.asphalt, { unitSystem: 'metric' }));
    await pressControls('Open in calculator');
  });

  test('switches the calculator to that system and says so', () => {
    expect(getField('Length')).toHaveDisplayValue('304.8');
    expect(screen.getByText('Switched to metric to match this entry')).toBeOnTheScreen();
  });

  test('leaves the stored default alone', async () => {
    await restartApp(services);
    expect(getControl('Imperial units')).toBeOnTheScreen();
  });
});

describe('with a valid draft whose auto-save failed', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(await createSeededServices([createSavedRow(LIFTS.binder)]));
    await enterAsphaltLane();
    setDatabaseReadOnly(services, true);
    await pressControls('Back', 'History');
    await fireEvent.press(getHistoryRows()[0]);
  });

  test('the draft is saved before the entry replaces it', async () => {
    setDatabaseReadOnly(services, false);
    await pressControls('Open in calculator');
    const headlines = readStoredRows(services).map((row) => row.headline);
    expect(headlines).toEqual(['522.00 tons', '145.00 tons']);
    expect(queryMainResult()).toHaveTextContent('522.00 tons');
  });

  test('the draft stays when it still cannot be saved', async () => {
    await pressControls('Open in calculator', 'Back', 'Back', 'Asphalt');
    expect(queryMainResult()).toHaveTextContent('145.00 tons');
  });
});
