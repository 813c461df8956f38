import { createFormatter } from '@/utils/formatter';
import { GERMAN_LOCALE } from '../../../../test/support/locales';
import { createEntry, LIFTS } from '../../../../test/support/savedEntries';
import { createFileName, shareEntries } from '../shareEntries';

test.each([
  ['Route 9', 'Route 9'],
  ['', 'Roadbed calculations'],
  ['🚧 ?', 'Roadbed calculations'],
  ['Straße Süd-Ost', 'Straße Süd-Ost'],
  ['../I-80\\ramp: "B"', 'I-80 ramp B'],
  ['=1+1', '1 1'],
  ['a'.repeat(300), 'a'.repeat(50)],
])('the title %j gives a readable file name', (title, expectedStem) => {
  const lateEvening = new Date(2026, 4, 4, 23, 59);
  expect(createFileName(title, lateEvening, 'csv')).toBe(`${expectedStem} 2026-05-04.csv`);
});

test("a PDF is shared with the paper size of the phone's region", async () => {
  const sharePdf = jest.fn();
  const formatter = createFormatter('metric', 2, GERMAN_LOCALE);
  const request = { entries: [createEntry(LIFTS.binder)], formatter, onProgress: () => {} };
  await shareEntries('pdf', request, '', { sharePdf });
  expect(sharePdf.mock.calls[0][2]).toMatchObject({ width: 595, height: 842 });
});
