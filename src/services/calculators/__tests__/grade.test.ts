import { setChoice } from '@/services/drafts/editDraft';
import { getFieldValue } from '@/services/drafts/fieldDrafts';
import { listStakes } from '@/services/reports/formatReportText';
import {
  buildDraft,
  type DraftOptions,
  type FieldTexts,
  getCalculation,
  getErrors,
  getReport,
  getResults,
  METRIC_FORMATTER,
} from '../../../../test/support/draftBuilder';
import { joinKnownKeys, selectKnownPair } from '../grade/form';

const LINKED_PAIR = { choices: { knownPair: 'percent,ratio' } };

/** Selects the known pair from the keys of `texts`. */
function buildGrade(texts: FieldTexts, options: DraftOptions = {}) {
  const choices = { knownPair: joinKnownKeys(Object.keys(texts)), ...options.choices };
  return buildDraft('grade', texts, { ...options, choices });
}

describe('solving', () => {
  test.each([
    { rise: '1', run: '12' },
    { ratio: '12', run: '12' },
    { ratio: '1:12', rise: '12"' },
    { percent: '8 1/3', run: '12' },
    { percent: '8 1/3', rise: '1' },
  ])('%j is a 1:12 ramp', (texts) => {
    expect(getResults(buildGrade(texts))).toEqual({
      Percent: '8.33%',
      Ratio: '1:12 | 12H:1V',
      Angle: '4.76°',
      Rise: '1 ft | 12 in',
      Run: '12 ft',
      'Slope length': '12.04 ft',
    });
  });

  test.each([
    ['12', '0.24 ft | 2.88 in'],
    ['200', '4 ft'],
  ])('only a rise under 1 m also shows in inches: run %s', (run, expectedRise) => {
    expect(getResults(buildGrade({ percent: '2', run })).Rise).toBe(expectedRise);
  });

  test('a small metric rise also shows in millimetres', () => {
    const draft = buildGrade({ percent: '2.5', run: '3.6' }, { unitSystem: 'metric' });
    expect(getResults(draft, METRIC_FORMATTER).Rise).toBe('0.09 m | 90 mm');
  });

  test('a label names the result', () => {
    const draft = buildGrade(
      { percent: '2', run: '12' },
      { choices: { gradeLabel: 'crossSlope' } },
    );
    expect(getReport(draft).title).toBe('Grade · Cross slope');
  });
});

describe('direction', () => {
  test('a typed minus in Rise selects Falling', () => {
    const draft = buildGrade({ rise: '-1', run: '4' });
    expect(getReport(draft).headline.detail).toBe('1:4 falling');
    expect(getResults(draft)).toMatchObject({ Percent: '−25.00%', Angle: '−14.04°' });
  });

  test('Falling makes a positive rise negative', () => {
    const draft = buildGrade({ rise: '1', run: '4' }, { choices: { direction: 'falling' } });
    expect(getResults(draft).Percent).toBe('−25.00%');
  });

  test('Rising removes a typed minus', () => {
    const draft = setChoice(buildGrade({ rise: '-1', run: '4' }), 'direction', 'rising');
    expect(getCalculation(draft).inputs).toMatchObject({ direction: 'rising', rise: 0.3048 });
  });

  test('a negative rise gives a positive run', () => {
    expect(getResults(buildGrade({ rise: '-1', percent: '2' })).Run).toBe('50 ft');
  });
});

describe('percent and ratio together', () => {
  test.each([
    [{ percent: '2' }, 'ratio', 50],
    [{ ratio: '4' }, 'percent', 25],
  ])('%j fills %s', (texts, filledKey, expectedValue) => {
    expect(getFieldValue(buildGrade(texts, LINKED_PAIR).fields[filledKey])).toBe(expectedValue);
  });

  test('selecting the pair replaces a stale ratio', () => {
    const withRatio = buildGrade({ ratio: '4', run: '12' });
    const withPercent = buildGrade({ percent: '2', run: '12' });
    const draft = { ...withPercent, fields: { ...withRatio.fields, ...withPercent.fields } };
    expect(getFieldValue(selectKnownPair(draft, 'percent', 'ratio').fields.ratio)).toBe(50);
  });

  test('shows the angle and asks for a distance', () => {
    const draft = buildGrade({ percent: '25' }, LINKED_PAIR);
    expect(getResults(draft)).toEqual({ Percent: '25.00%', Ratio: '1:4 | 4H:1V', Angle: '14.04°' });
    expect(getReport(draft).notices[0].message).toContain('Pick Rise or Run');
  });
});

describe('zeros', () => {
  test.each([
    { rise: '0', run: '4' },
    { percent: '0', run: '4' },
  ])('%j is flat, even when Falling, and stores no ratio', (texts) => {
    const draft = buildGrade(texts, { choices: { direction: 'falling' } });
    expect(getResults(draft)).toMatchObject({ Percent: '0.00%', Ratio: 'flat', Angle: '0.00°' });
    expect(getCalculation(draft).outputs).not.toHaveProperty('ratio');
  });

  test.each([
    [{ rise: '', run: '0' }, 'run', 'Run must be greater than 0'],
    [{ percent: '0', rise: '1' }, 'percent', 'A flat grade never reaches that rise'],
    [{ ratio: '0', run: '4' }, 'ratio', '1:0 is a vertical face'],
    [{ percent: '2', rise: '0' }, 'rise', 'A rise of 0 gives no run'],
  ])('%j is an error in %s that says why', (texts, key, expectedText) => {
    expect(getErrors(buildGrade(texts))).toEqual({ [key]: expect.stringContaining(expectedText) });
  });
});

describe('stakes', () => {
  const options = { groupIds: ['stakes'], choices: { direction: 'falling' } };
  const STAKES = { percent: '2', run: '60', startElevation: '100', stakeInterval: '25' };

  function listStakeTexts(draft, formatter?) {
    const stakes = listStakes(getReport(draft, formatter).stakeTable);
    return stakes.map(({ distance, elevation }) => `${distance.text}: ${elevation.text}`);
  }

  test('the table ends at the full run', () => {
    const draft = buildGrade(STAKES, options);
    expect(listStakeTexts(draft)).toEqual(['0: 100.00', '25: 99.50', '50: 99.00', '60: 98.80']);
    expect(getResults(draft)['End elevation']).toBe('98.80 ft');
  });

  test('a run that is a multiple of the interval has no repeated last stake', () => {
    const draft = buildGrade({ ...STAKES, run: '75' }, options);
    expect(listStakeTexts(draft)).toEqual(['0: 100.00', '25: 99.50', '50: 99.00', '75: 98.50']);
  });

  test('metric elevations keep three decimals and can cross the datum', () => {
    const texts = { ...STAKES, startElevation: '0.5' };
    const draft = buildGrade(texts, { ...options, unitSystem: 'metric' });
    const expectedTexts = ['0: 0.500', '25: 0.000', '50: −0.500', '60: −0.700'];
    expect(listStakeTexts(draft, METRIC_FORMATTER)).toEqual(expectedTexts);
  });

  test('the start elevation may be negative', () => {
    const draft = buildGrade({ ...STAKES, startElevation: '-3' }, options);
    expect(getResults(draft)['End elevation']).toBe('−4.20 ft');
  });

  test('500 rows are allowed', () => {
    const draft = buildGrade({ ...STAKES, run: '499', stakeInterval: '1' }, options);
    expect(getReport(draft).stakeTable?.rowCount).toBe(500);
  });

  test.each([
    { percent: '2', run: '500' },
    { percent: '2', rise: '10' },
  ])('501 rows from %j ask for a longer interval', (known) => {
    const draft = buildGrade({ ...known, startElevation: '100', stakeInterval: '1' }, options);
    expect(getErrors(draft)).toEqual({
      stakeInterval: 'That makes more than 500 stakes. Use a longer interval.',
    });
  });
});
