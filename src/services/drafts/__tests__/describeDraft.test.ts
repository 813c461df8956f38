import { buildDraft, typeTexts } from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { describeBlockers, findNextFieldKey, getVisibleError } from '../describeDraft';
import { addArea } from '../editAreas';
import { openGroup } from '../editDraft';

const LANE = SAMPLE_DRAFTS.asphalt;

describe('getVisibleError', () => {
  test('a zero shows its error only after the field loses focus', () => {
    const draft = buildDraft('asphalt', { width: '0.' });
    expect(getVisibleError(draft, 'width', 'width')).toBeUndefined();
    expect(getVisibleError(draft, 'width', null)).toBe('Width must be greater than 0');
  });

  test('a zero run shows its error at once', () => {
    const draft = buildDraft('grade', { run: '0' });
    expect(getVisibleError(draft, 'run', 'run')).toBe('Run must be greater than 0');
  });

  test('wrong text shows its error at once', () => {
    const draft = buildDraft('asphalt', { width: '1x2' });
    expect(getVisibleError(draft, 'width', 'width')).toBe('That is not a number');
  });
});

describe('describeBlockers', () => {
  test.each([
    [buildDraft('asphalt', {}), 'Enter length, width and compacted thickness'],
    [buildDraft('truck', {}), 'Enter production rate, truck capacity and 5 more'],
    [buildDraft('trench', { length: 'x', bottomWidth: '3' }), 'Check length, enter depth'],
    [typeTexts(addArea(LANE), { length2: '5' }), 'Enter area 2 width'],
    [LANE, ''],
  ])('case %# names what blocks the result', (draft, expectedText) => {
    expect(describeBlockers(draft, null, 'imperial')).toBe(expectedText);
  });

  test('a focused zero reads as unfinished', () => {
    expect(describeBlockers(typeTexts(LANE, { width: '0' }), 'width', 'imperial')).toBe(
      'Enter width',
    );
  });

  test('uses the metric label', () => {
    const draft = typeTexts(LANE, { loadMass: 'x' });
    expect(describeBlockers(draft, null, 'metric')).toBe('Check tonnes per load');
  });
});

describe('findNextFieldKey', () => {
  test.each([
    [{}, 'length', 'width'],
    [{ width: '12' }, 'length', 'thickness'],
    [{ width: '12' }, 'thickness', 'length'],
    [{ length: '100', width: '12' }, 'thickness', undefined],
  ])('with %j, Next from %s is %s', (texts, focusedKey, expectedKey) => {
    expect(findNextFieldKey(buildDraft('asphalt', texts), focusedKey)).toBe(expectedKey);
  });

  test('visits the blank optional fields of the focused group', () => {
    expect(findNextFieldKey(openGroup(LANE, 'yield'), 'placedMass')).toBe('pavedLength');
  });

  test('goes from the end station to the width', () => {
    const draft = buildDraft('asphalt', { startStation: '0' }, { groupIds: ['stations'] });
    expect(findNextFieldKey(draft, 'endStation')).toBe('width');
  });

  test('stays within an added area until it is complete', () => {
    expect(findNextFieldKey(typeTexts(addArea(LANE), { length2: '5' }), 'length2')).toBe('width2');
  });

  test('goes from a width of 0 to the end width that the taper needs', () => {
    const draft = typeTexts(addArea(LANE), { length2: '180', width2: '0' });
    expect(findNextFieldKey(draft, 'width2')).toBe('endWidth2');
  });
});
