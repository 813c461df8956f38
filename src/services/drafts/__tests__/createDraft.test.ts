import {
  DRAFT_DEFAULTS,
  getCalculation,
  getResults,
  listVisibleFields,
  typeTexts,
} from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { createDraft, restoreDraft } from '../createDraft';
import { openGroup } from '../editDraft';

const CHANGED_DEFAULTS = { ...DRAFT_DEFAULTS, asphaltDensityPcf: 150, currencyCode: 'EUR' };

test('a new draft uses the stored asphalt density', () => {
  const texts = { length: '1000', width: '12', thickness: '2' };
  const draft = typeTexts(createDraft('asphalt', CHANGED_DEFAULTS), texts);
  expect(getResults(draft).Tonnage).toBe('150.00 tons');
});

describe('restoreDraft', () => {
  test.each(Object.entries(SAMPLE_DRAFTS))('%s shows the same fields', (_name, draft) => {
    const restored = restoreDraft(getCalculation(draft), DRAFT_DEFAULTS);
    expect(listVisibleFields(restored)).toEqual(listVisibleFields(draft));
  });

  test('changed defaults do not replace the stored density or currency', () => {
    const calculation = getCalculation(SAMPLE_DRAFTS.asphaltWithGroups);
    expect(getCalculation(restoreDraft(calculation, CHANGED_DEFAULTS))).toEqual(calculation);
  });

  test('a field that was cleared stays blank although it has a default', () => {
    const calculation = getCalculation(
      typeTexts(SAMPLE_DRAFTS.asphaltWithGroups, { rollDown: '' }),
    );
    expect(getResults(restoreDraft(calculation, DRAFT_DEFAULTS))).not.toHaveProperty(
      'Loose mat depth',
    );
  });

  test('a group added afterwards has its defaults', () => {
    const restored = restoreDraft(getCalculation(SAMPLE_DRAFTS.asphalt), DRAFT_DEFAULTS);
    expect(getResults(openGroup(restored, 'paver'))['Loose mat depth']).toBe('2.50 in');
  });
});
