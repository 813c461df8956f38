import { createFormatter } from '@/utils/formatter';
import {
  getCalculation,
  getResults,
  IMPERIAL_FORMATTER,
} from '../../../../test/support/draftBuilder';
import { GERMAN_LOCALE } from '../../../../test/support/locales';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { buildReport, joinHeadline } from '../buildReport';

test.each([
  ['asphalt', 'Asphalt', '145.00 tons'],
  ['base', 'Base Course · Aggregate base', '2,613.33 tons'],
  ['truck', 'Truck & Fleet', '9 trucks'],
  ['trench', 'Trench', '66.67 yd³ bank'],
  ['grade', 'Grade', '25.00%'],
])('%s has the title "%s" and the headline "%s"', (name, expectedTitle, expectedHeadline) => {
  const { title, headline } = buildReport(getCalculation(SAMPLE_DRAFTS[name]), IMPERIAL_FORMATTER);
  expect([title, joinHeadline(headline)]).toEqual([expectedTitle, expectedHeadline]);
});

test('shows the stored outputs without recalculating', () => {
  const calculation = getCalculation(SAMPLE_DRAFTS.asphalt);
  const stored = { ...calculation, outputs: { ...calculation.outputs, mass: 907.18474 } };
  expect(joinHeadline(buildReport(stored, IMPERIAL_FORMATTER).headline)).toBe('1.00 tons');
});

test('an entry keeps its currency on a phone with another one', () => {
  const formatter = createFormatter('metric', 2, GERMAN_LOCALE);
  // 287.1 tons × 1.04 × $85
  expect(getResults(SAMPLE_DRAFTS.asphaltWithGroups, formatter).Cost).toBe('25.379,64\u00a0$');
});
