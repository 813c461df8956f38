import {
  buildDraft,
  getCalculation,
  METRIC_FORMATTER,
} from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { areInputsEqual, createEntryRow } from '../entryRows';

test('a row has the unit system and the headline that were on screen', () => {
  const savedAt = new Date('2026-05-04T07:30:00.000Z');
  const calculation = getCalculation(SAMPLE_DRAFTS.asphalt);
  expect(createEntryRow('entry-1', calculation, METRIC_FORMATTER, savedAt)).toMatchObject({
    unitSystem: 'metric',
    headline: '131.54 t',
    createdAt: '2026-05-04T07:30:00.000Z',
    updatedAt: '2026-05-04T07:30:00.000Z',
  });
});

describe('areInputsEqual', () => {
  test('the same dimensions are equal in any unit', () => {
    const texts = { length: '304.8', width: '3.6576', thickness: '50.8' };
    const metric = getCalculation(buildDraft('asphalt', texts, { unitSystem: 'metric' }));
    expect(areInputsEqual(getCalculation(SAMPLE_DRAFTS.asphalt).inputs, metric.inputs)).toBe(true);
  });

  test.each([
    [{ run: 4 }, { run: 4.00001 }],
    [{ run: 4 }, { run: 4, stakeInterval: 1 }],
    [{ run: 4, gradeLabel: 'ramp' }, { run: 4 }],
    [{ direction: 'rising' }, { direction: 'falling' }],
  ])('%j differs from %j', (first, second) => {
    expect(areInputsEqual(first, second)).toBe(false);
  });
});
