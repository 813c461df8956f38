import { getResults, listVisibleFields, typeTexts } from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { describeBlockers, getVisibleError } from '../describeDraft';
import { addArea, addTaper, removeArea } from '../editAreas';
import { closeGroup, openGroup } from '../editDraft';

const LANE = SAMPLE_DRAFTS.asphalt;

describe('areas', () => {
  test('an added area does not block the result while it is unused', () => {
    expect(getResults(addArea(LANE)).Tonnage).toBe('145.00 tons');
  });

  test('the count of areas stops at 50', () => {
    let draft = LANE;
    for (let index = 0; index < 60; index += 1) draft = addArea(draft);
    expect(draft.layout.areaCount).toBe(50);
  });

  test('a taper from 0 shows no error while its end width is being typed', () => {
    const draft = typeTexts(addTaper(LANE), { width: '0', endWidth: '0.' });
    expect(getVisibleError(draft, 'width', 'endWidth')).toBeUndefined();
    expect(getVisibleError(draft, 'endWidth', 'endWidth')).toBeUndefined();
  });

  test('a width of 0 with no end width asks for one', () => {
    const draft = typeTexts(addTaper(LANE), { width: '0' });
    expect(describeBlockers(draft, null, 'imperial')).toBe('Enter area 1 end width');
  });

  test('removing an area renumbers the later ones', () => {
    expect(getResults(removeArea(SAMPLE_DRAFTS.asphaltWithAreas, 2))).toMatchObject({
      'Area 2 needs': '27.19 tons | 1,800 ft²',
      Area: '33,480 ft² | 3,720 yd²',
    });
  });

  test('an area added after a removal starts blank', () => {
    const draft = addArea(removeArea(SAMPLE_DRAFTS.asphaltWithAreas, 3));
    expect(getResults(draft).Area).toBe('32,760 ft² | 3,640 yd²');
  });

  test('removing the only area keeps its rectangle', () => {
    const taper = typeTexts(addTaper(LANE), { endWidth: '0', count: '3' });
    expect(getResults(removeArea(taper, 1)).Tonnage).toBe('145.00 tons');
  });

  test('removing area 1 also removes the stations that measured it', () => {
    const draft = removeArea(SAMPLE_DRAFTS.baseWithGroups, 1);
    expect(getResults(draft).Area).toBe('28,000 ft² | 3,111.11 yd²');
  });
});

describe('groups', () => {
  test('the stations replace the length field', () => {
    const keys = listVisibleFields(openGroup(LANE, 'stations')).map(({ key }) => key);
    expect(keys.slice(0, 3)).toEqual(['startStation', 'endStation', 'width']);
  });

  test('removing the stations restores the typed length', () => {
    const stationed = typeTexts(openGroup(LANE, 'stations'), {
      startStation: '0',
      endStation: '50',
    });
    expect(getResults(closeGroup(stationed, 'stations')).Tonnage).toBe('145.00 tons');
  });

  test('adding a group again restores its text', () => {
    const withTack = typeTexts(openGroup(LANE, 'tack'), { tackRate: '0.06' });
    const reopened = openGroup(closeGroup(withTack, 'tack'), 'tack');
    expect(getResults(reopened)['Tack needed']).toBe('80 gal');
  });
});
