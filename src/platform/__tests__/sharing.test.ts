import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareCsv, sharePdf, shareText } from '../sharing';
import { contentsByUri } from '../../../test/support/inMemoryFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/inMemoryFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PAGE = { width: 595, height: 842, margin: 42 };
const ACTIVE_SIGNAL = new AbortController().signal;

function listFileUris() {
  return [...contentsByUri.keys()].filter((uri) => /\.(csv|pdf)$/.test(uri));
}

beforeEach(() => {
  jest.clearAllMocks();
  contentsByUri.clear();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/Print/random.pdf';
    contentsByUri.set(uri, `PDF of ${html}`);
    return { uri };
  });
});

test('a CSV is shared from the cache under its name and type', async () => {
  await shareCsv('Ramp.csv', 'a,b');
  expect(contentsByUri.get('file:///cache/exports/Ramp.csv')).toBe('a,b');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Ramp.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a PDF is shared from the cache under its name and type', async () => {
  await sharePdf('Ramp.pdf', '<p>', PAGE, ACTIVE_SIGNAL);
  expect(contentsByUri.get('file:///cache/exports/Ramp.pdf')).toBe('PDF of <p>');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Ramp.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a PDF is printed with the page size and margins', async () => {
  await sharePdf('Ramp.pdf', '<p>', PAGE, ACTIVE_SIGNAL);
  const margins = { top: 42, right: 42, bottom: 42, left: 42 };
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842, margins });
});

test('exports do not accumulate', async () => {
  await shareCsv('First.csv', 'a');
  await sharePdf('Second.pdf', '<p>', PAGE, ACTIVE_SIGNAL);
  await shareCsv('Third.csv', 'b');
  expect(listFileUris()).toEqual(['file:///cache/exports/Third.csv']);
});

test('a file name can be shared twice', async () => {
  await shareCsv('Ramp.csv', 'old');
  await shareCsv('Ramp.csv', 'new');
  expect(contentsByUri.get('file:///cache/exports/Ramp.csv')).toBe('new');
});

test('a PDF cancelled while it prints is deleted and opens no share sheet', async () => {
  const controller = new AbortController();
  const share = sharePdf('Ramp.pdf', '<p>', PAGE, controller.signal);
  controller.abort();
  await share;
  expect(listFileUris()).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a failed print rejects and opens no share sheet', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Injected print failure'));
  await expect(sharePdf('Ramp.pdf', '<p>', PAGE, ACTIVE_SIGNAL)).rejects.toThrow(
    'Injected print failure',
  );
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a failed share sheet rejects', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Injected share failure'));
  await expect(shareCsv('Ramp.csv', 'a')).rejects.toThrow('Injected share failure');
});

test('a dismissed text share resolves', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(shareText('145.00 tons')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: '145.00 tons' });
});
