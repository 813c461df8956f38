import {
  buildDraft,
  getCalculation,
  getErrors,
  getVisibleField,
  typeTexts,
} from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { closeGroup, openGroup, setChoice } from '../editDraft';
import { evaluateDraft } from '../evaluateDraft';
import { findFieldHint } from '../validateField';

const LANE = SAMPLE_DRAFTS.asphalt;

test('a blank required field is missing, not an error', () => {
  const { missingFields, errors, calculation } = evaluateDraft(typeTexts(LANE, { width: ' ' }));
  expect(missingFields.map(({ key }) => key)).toEqual(['width']);
  expect(errors.size).toBe(0);
  expect(calculation).toBeUndefined();
});

test.each([
  ['-5', 'Length cannot be negative'],
  ['0', 'Length must be greater than 0'],
  ['12abc', 'That is not a number'],
  ['12+50', 'That is a station, not a length'],
  ['1,000', 'Which length did you mean?'],
])('the error of %j shows while other fields are blank', (length, message) => {
  expect(getErrors(buildDraft('asphalt', { length }))).toEqual({ length: message });
});

test('invalid text in an optional field blocks the result', () => {
  expect(evaluateDraft(typeTexts(LANE, { loadMass: 'x' })).calculation).toBeUndefined();
});

test('an open group with blank fields changes nothing', () => {
  expect(getCalculation(openGroup(LANE, 'yield'))).toEqual(getCalculation(LANE));
});

test('a closed group is neither validated nor saved', () => {
  const edited = typeTexts(openGroup(LANE, 'yield'), { placedMass: 'x', pavedLength: '100' });
  expect(getCalculation(closeGroup(edited, 'yield'))).toEqual(getCalculation(LANE));
});

test('the fields of another wall type are not saved', () => {
  const draft = setChoice(SAMPLE_DRAFTS.trenchWithBenches, 'wallType', 'vertical');
  expect(getCalculation(draft).inputs).not.toHaveProperty('benchCount');
});

test('the inputs include the choices and the preset values', () => {
  expect(getCalculation(SAMPLE_DRAFTS.trench).inputs).toMatchObject({
    wallType: 'vertical',
    soilId: 'common-earth',
    soilName: 'Common earth',
    swell: 25,
  });
});

test('the currency is saved only with a price', () => {
  expect(getCalculation(LANE).inputs).not.toHaveProperty('currency');
  expect(getCalculation(SAMPLE_DRAFTS.asphaltWithGroups).inputs.currency).toBe('USD');
});

describe('plausibility hints', () => {
  test.each([
    ['asphalt', 'thickness', '24', '24.1'],
    ['asphalt', 'density', '60', '59'],
    ['asphalt', 'density', '200', '2400'],
    ['base', 'depth', '2 m', '2.01 m'],
    ['truck', 'efficiency', '30', '29'],
  ])(
    '%s %s has no hint at %s and a non-blocking one at %s',
    (module, key, usualText, unusualText) => {
      const field = getVisibleField(SAMPLE_DRAFTS[module], key);
      const usual = typeTexts(SAMPLE_DRAFTS[module], { [key]: usualText });
      const unusual = typeTexts(SAMPLE_DRAFTS[module], { [key]: unusualText });
      expect(findFieldHint(field, usual.fields[key])).toBeUndefined();
      expect(findFieldHint(field, unusual.fields[key])).toMatch(/^That is/);
      expect(evaluateDraft(unusual).calculation).toBeDefined();
    },
  );

  test('an invalid value has its error and no hint', () => {
    const draft = typeTexts(LANE, { density: '0' });
    expect(findFieldHint(getVisibleField(draft, 'density'), draft.fields.density)).toBeUndefined();
  });
});
