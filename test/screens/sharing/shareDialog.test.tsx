import { fireEvent, screen } from '@testing-library/react-native';
import { openDetail, openHistory } from '../../support/historyScreen';
import { fillFields, getControl, getField, pressControls } from '../../support/renderApp';
import { createNumberedRows, createSavedRow, LIFTS } from '../../support/savedEntries';
import { performSystemBack } from '../../support/systemEvents';
import {
  finishBatches,
  pressAndFinish,
  selectAllEntries,
  shareAs,
  startBatches,
} from './selectionDriver';

const FORMATS = [
  ['Text', 'shareText'],
  ['PDF sheet', 'sharePdf'],
  ['Spreadsheet (CSV)', 'shareCsv'],
];

let services;

describe('two selected lifts', () => {
  beforeEach(async () => {
    services = await openHistory([
      createSavedRow(LIFTS.binder, { note: 'Binder' }),
      createSavedRow(LIFTS.metricSurface, { unitSystem: 'metric', note: 'Surface' }),
    ]);
    await selectAllEntries(2);
  });

  afterEach(() => jest.useRealTimers());

  test('Text has the total, then the entries oldest first in one unit system', async () => {
    await shareAs('Text');
    expect(services.shareText.mock.calls).toEqual([
      [
        expect.stringMatching(
          /835\.20 US tons.*522\.00 US tons\nBinder.*313\.20 US tons\nSurface/s,
        ),
      ],
    ]);
  });

  test('PDF sheet has the typed title in its file name and its content', async () => {
    await pressControls('Share');
    await fillFields({ Title: 'Route 9' });
    await pressAndFinish('PDF sheet');
    const [fileName, sheet] = services.sharePdf.mock.calls[0];
    expect(fileName).toMatch(/^Route 9 \d{4}-\d\d-\d\d\.pdf$/);
    expect(sheet).toMatch(/Route 9.*835\.20 tons/s);
  });

  test('Spreadsheet has both entries', async () => {
    await shareAs('Spreadsheet (CSV)');
    const [fileName, content] = services.shareCsv.mock.calls[0];
    expect(fileName).toMatch(/\.csv$/);
    expect(content).toMatch(/Binder.*Surface/s);
  });

  test('closing the share sheet is silent and keeps the selection', async () => {
    await shareAs('Text');
    expect(screen.queryByText(/Could not share|Share 2 calculations/)).toBeNull();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test.each(FORMATS)('a failure of %s says so and keeps the selection', async (name, method) => {
    services[method].mockRejectedValueOnce(new Error('Injected share failure'));
    await shareAs(name);
    expect(screen.getByText('Could not share')).toBeOnTheScreen();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('Cancel while the PDF prints aborts it', async () => {
    services.sharePdf.mockReturnValueOnce(new Promise(() => {}));
    await pressControls('Share');
    await startBatches('PDF sheet');
    const signal = services.sharePdf.mock.calls[0][3];
    expect(signal.aborted).toBe(false);
    await pressControls('Cancel');
    expect(signal.aborted).toBe(true);
  });

  test('the title survives a cancelled share', async () => {
    await pressControls('Share');
    await fillFields({ Title: 'Route 9' });
    await pressControls('Cancel', 'Share');
    expect(getField('Title')).toHaveDisplayValue('Route 9');
  });

  test('system back closes the dialog before it leaves selection', async () => {
    await pressControls('Share');
    await performSystemBack();
    expect(screen.queryByText('Share 2 calculations')).toBeNull();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});

test('History Detail shares the note being typed, in the viewed units', async () => {
  services = await openDetail(createSavedRow(LIFTS.binder));
  await pressControls('Metric');
  await fireEvent.changeText(getField('Note'), 'Binder');
  await shareAs('Text');
  // 522 tons × 0.90718474.
  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Asphalt: 473\.55 metric tonnes\nBinder/),
  );
});

describe('200 selected entries', () => {
  beforeEach(async () => {
    services = await openHistory(createNumberedRows(200));
    await selectAllEntries(200);
  });

  afterEach(() => jest.useRealTimers());

  test('fit in one PDF', async () => {
    await shareAs('PDF sheet');
    expect(services.sharePdf.mock.calls[0][1]).toContain('Load 200');
  });

  test('show progress while they are exported', async () => {
    await pressControls('Share');
    await startBatches('Spreadsheet (CSV)');
    const progressBar = screen.getByRole('progressbar', { name: 'Preparing…' });
    expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  });

  test('Cancel during the export shares nothing and is silent', async () => {
    await pressControls('Share');
    await startBatches('Spreadsheet (CSV)');
    await pressControls('Cancel');
    await finishBatches();
    expect(services.shareCsv).not.toHaveBeenCalled();
    expect(screen.queryByText('Could not share')).toBeNull();
  });
});

test('201 selected entries are too many for a PDF, but not for a spreadsheet', async () => {
  await openHistory(createNumberedRows(201));
  await selectAllEntries(201);
  await pressControls('Share');
  expect(screen.getByText(/Text and PDF take up to 200 calculations/)).toBeOnTheScreen();
  expect(getControl('PDF sheet')).toBeDisabled();
  expect(getControl('Spreadsheet (CSV)')).toBeEnabled();
});
