import { applySelection, setChoice } from '@/services/drafts/editDraft';
import { BUILT_IN_PRESETS, getBuiltInPreset } from '@/services/presets';
import {
  buildDraft,
  type DraftOptions,
  type FieldTexts,
  getCalculation,
  getErrors,
  getReport,
  getResults,
  getRowTexts,
  IMPERIAL_FORMATTER,
  typeTexts,
} from '../../../../test/support/draftBuilder';
import { getTrenchDrawings } from '../trench/drawing';
import { getSoilSelection, OSHA_WALL_SLOPES } from '../trench/form';

const PIPE = { pipeDiameter: '12', beddingDepth: '6' };
const SLOPED = { choices: { wallType: 'sloped' } };
const BENCHED = { choices: { wallType: 'benched' } };

/** Returns 100 ft × 3 ft × 6 ft in common earth, changed by `texts`. */
function buildTrench(texts: FieldTexts = {}, options?: DraftOptions) {
  return buildDraft('trench', { length: '100', bottomWidth: '3', depth: '6', ...texts }, options);
}

describe('vertical walls', () => {
  test('a pipe on bedding splits the bank volume', () => {
    expect(getResults(buildTrench(PIPE))).toEqual({
      'Bank volume': '66.67 yd³ | 1,800 ft³',
      'Loose volume': '83.33 yd³',
      'Pipe volume': '2.91 yd³',
      'Bedding volume': '9.66 yd³',
      'Backfill volume': '54.10 yd³',
      'Spoil to remove': '83.33 yd³',
      'Left over if soil is reused': '15.71 yd³',
      'Top width': '3 ft',
    });
  });

  test('nothing is left over without a pipe or bedding', () => {
    expect(getResults(buildTrench())).not.toHaveProperty('Left over if soil is reused');
  });

  test.each([
    ['sand', '74.67 yd³'],
    ['common-earth', '83.33 yd³'],
    ['clay', '90 yd³'],
    ['rock', '100 yd³'],
  ])('%s swells to %s', (soilId, expectedVolume) => {
    const selection = getSoilSelection(getBuiltInPreset(BUILT_IN_PRESETS, soilId));
    expect(getResults(applySelection(buildTrench(), selection))['Loose volume']).toBe(
      expectedVolume,
    );
  });
});

describe('sloped walls', () => {
  test('the slope is horizontal to vertical', () => {
    const draft = buildTrench({ wallSlope: '1.5' }, SLOPED);
    expect(getRowTexts(getReport(draft).inputRows)['Wall slope']).toBe('1.5H:1V');
    expect(getResults(draft)).toMatchObject({
      'Bank volume': '266.67 yd³ | 7,200 ft³',
      'Top width': '21 ft',
    });
  });

  test('bedding out to the walls follows the real section', () => {
    expect(getResults(buildTrench({ wallSlope: '1.5', ...PIPE }, SLOPED))).toMatchObject({
      'Bedding volume': '9.66 yd³',
      'Bedding out to the walls': '15.21 yd³',
    });
  });

  test('a slope of 0 equals vertical walls', () => {
    const draft = buildTrench({ wallSlope: '0', ...PIPE }, SLOPED);
    expect(getResults(draft)).toEqual(getResults(buildTrench(PIPE)));
  });

  test('the presets are those of OSHA soil types A, B and C', () => {
    expect(OSHA_WALL_SLOPES).toEqual([
      { soilType: 'A', slope: 0.75 },
      { soilType: 'B', slope: 1 },
      { soilType: 'C', slope: 1.5 },
    ]);
  });
});

describe('benched walls', () => {
  const BENCHES = { depth: '12', benchCount: '3', benchWidth: '4' };

  test('the bench height is prefilled as depth / count', () => {
    expect(getResults(buildTrench(BENCHES, BENCHED))).toMatchObject({
      'Bank volume': '488.89 yd³ | 13,200 ft³',
      'Top width': '19 ft',
    });
  });

  test('a prefilled height follows a change of depth', () => {
    const draft = typeTexts(buildTrench(BENCHES, BENCHED), { depth: '9' });
    expect(getRowTexts(getReport(draft).inputRows)['Bench height']).toBe('3 ft');
  });

  test('a typed height must still total a changed depth', () => {
    const draft = typeTexts(buildTrench({ ...BENCHES, benchHeight: '4' }, BENCHED), { depth: '9' });
    expect(getErrors(draft)).toEqual({ benchHeight: 'Bench heights must total trench depth' });
  });

  test('a total within 1 cm passes and is computed with depth / count', () => {
    const draft = buildTrench({ ...BENCHES, depth: '10', benchHeight: '3.33' }, BENCHED);
    expect(getResults(draft)['Bank volume']).toBe('407.41 yd³ | 11,000 ft³');
  });

  test('a total more than 1 cm short is an error', () => {
    const draft = buildTrench({ ...BENCHES, depth: '10', benchHeight: '3.32' }, BENCHED);
    expect(getErrors(draft)).toHaveProperty('benchHeight');
  });

  test('bedding within the lowest tier has no second figure', () => {
    const draft = buildTrench({ ...BENCHES, ...PIPE }, BENCHED);
    expect(getResults(draft)).not.toHaveProperty('Bedding out to the walls');
  });

  test.each([
    ['0', 'Bench count must be between 1 and 20'],
    ['21', 'Bench count must be between 1 and 20'],
    ['2.5', 'Bench count must be a whole number'],
  ])('a bench count of %s is an error', (benchCount, message) => {
    expect(getErrors(buildTrench({ ...BENCHES, benchCount }, BENCHED))).toEqual({
      benchCount: message,
    });
  });
});

describe('pipe fit', () => {
  test.each([
    { pipeDiameter: '36' },
    { depth: '2', pipeDiameter: '24' },
    { depth: '3', pipeDiameter: '30', beddingDepth: '18' },
  ])('%j does not fit', (texts) => {
    expect(getErrors(buildTrench(texts))).toEqual({ pipeDiameter: 'Pipe does not fit trench' });
  });

  test('bedding and pipe may reach exactly the surface', () => {
    expect(getErrors(buildTrench({ depth: '3', pipeDiameter: '30', beddingDepth: '6' }))).toEqual(
      {},
    );
  });

  test('bedding deeper than the trench has its own error', () => {
    expect(getErrors(buildTrench({ beddingDepth: '73' }))).toEqual({
      beddingDepth: 'Bedding is deeper than the trench',
    });
  });
});

describe('end depth', () => {
  const options = { ...SLOPED, groupIds: ['endDepth'] };

  test.each([
    ['6', '12'],
    ['12', '6'],
  ])('%s ft to %s ft is prismoidal, with the top width of the deep end', (depth, endDepth) => {
    const draft = buildTrench({ length: '300', wallSlope: '1.5', depth, endDepth }, options);
    expect(getResults(draft)).toMatchObject({
      'Bank volume': '1,700 yd³ | 45,900 ft³',
      'Top width': '39 ft',
    });
  });

  test('the pipe must fit the shallow end', () => {
    expect(getErrors(buildTrench({ wallSlope: '1', endDepth: '1.25', ...PIPE }, options))).toEqual({
      pipeDiameter: 'Pipe does not fit trench',
    });
  });

  test('does not apply to benched walls', () => {
    const benched = setChoice(buildTrench({ endDepth: '12' }, options), 'wallType', 'benched');
    const draft = typeTexts(benched, { benchCount: '1', benchWidth: '4' });
    expect(getResults(draft)['Bank volume']).toBe('66.67 yd³ | 1,800 ft³');
  });
});

describe('stone cover', () => {
  const options = { groupIds: ['stoneCover'] };
  const COVER = { length: '300', ...PIPE, coverDepth: '12' };

  test('comes out of backfill and adds to what is left over', () => {
    expect(getResults(buildTrench(COVER, options))).toMatchObject({
      'Cover stone': '45.64 yd³',
      'Stone in all': '74.61 yd³',
      'Backfill volume': '116.67 yd³',
      'Left over if soil is reused': '104.17 yd³',
    });
  });

  test('a stone density gives tons', () => {
    const draft = buildTrench({ ...COVER, stoneDensity: '100' }, options);
    expect(getResults(draft)['Stone weight']).toBe('100.72 tons');
  });

  test('cover up to the surface leaves no backfill', () => {
    const draft = buildTrench({ ...COVER, coverDepth: '54' }, options);
    expect(getResults(draft)['Backfill volume']).toBe('0 yd³');
  });

  test('cover above the surface is an error', () => {
    expect(getErrors(buildTrench({ ...COVER, coverDepth: '55' }, options))).toEqual({
      coverDepth: 'Stone cover comes above the top of the trench',
    });
  });
});

describe('safety text', () => {
  test('every report says that it is not a safety design', () => {
    expect(getReport(buildTrench()).footnote).toBe(
      'This gives quantities, not a trench safety design.',
    );
  });

  test.each([
    ['4.9', []],
    ['5', [{ message: expect.stringMatching(/protective system from 5 ft.*beyond 20 ft/) }]],
  ])('the notice of US rules starts at 5 ft: depth %s', (depth, expectedNotices) => {
    expect(getReport(buildTrench({ depth })).notices).toMatchObject(expectedNotices);
  });
});

test('bedding out to the walls has its own backfill, so that the parts add up', () => {
  // (7,200 − 450 − 39.27) ft³ / 27
  const results = getResults(buildTrench({ ...PIPE, wallSlope: '1.5' }, SLOPED));
  expect(results['Backfill if bedded to the walls']).toBe('248.55 yd³');
});

test.each([
  [{ bottomWidth: '500', depth: '1' }, 'Depth exaggerated.'],
  [{ bottomWidth: '1', depth: '500' }, 'Width exaggerated.'],
  [{}, undefined],
])('the drawing of %j has the caption %s', (texts, expectedCaption) => {
  const [drawing] = getTrenchDrawings(getCalculation(buildTrench(texts)), IMPERIAL_FORMATTER);
  expect(drawing.caption).toBe(expectedCaption);
});
