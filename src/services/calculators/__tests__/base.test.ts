import { applySelection } from '@/services/drafts/editDraft';
import { BUILT_IN_PRESETS, getBuiltInPreset } from '@/services/presets';
import {
  buildDraft,
  type DraftOptions,
  type FieldTexts,
  getErrors,
  getReport,
  getResults,
  getRowTexts,
  METRIC_FORMATTER,
} from '../../../../test/support/draftBuilder';
import { getMaterialSelection } from '../base/form';

/** Returns 2,000 ft × 28 ft × 8 in of aggregate base, changed by `texts`. */
function buildCourse(texts: FieldTexts = {}, options?: DraftOptions) {
  return buildDraft('base', { length: '2000', width: '28', depth: '8', ...texts }, options);
}

test('opens with 140 pcf and a compaction factor of 1.25', () => {
  expect(getResults(buildCourse())).toEqual({
    Area: '56,000 ft² | 6,222.22 yd²',
    'Compacted volume': '1,382.72 yd³ | 37,333.33 ft³',
    'Loose volume': '1,728.40 yd³',
    Tonnage: '2,613.33 tons',
  });
});

test.each([
  ['aggregate-base', 'Aggregate base', '140 pcf'],
  ['subbase', 'Subbase', '135 pcf'],
  ['crushed-stone', 'Crushed stone', '125 pcf'],
  ['gravel', 'Gravel', '130 pcf'],
])('picking %s replaces a typed density', (id, expectedName, expectedDensity) => {
  const selection = getMaterialSelection(getBuiltInPreset(BUILT_IN_PRESETS, id));
  const draft = applySelection(buildCourse({ density: '99' }), selection);
  expect(getRowTexts(getReport(draft).inputRows)).toMatchObject({
    Material: expectedName,
    'Compacted density': expectedDensity,
  });
});

test('the spread rate gives the area per ton and never changes the tonnage', () => {
  expect(getResults(buildCourse({ spreadRate: '326.25' }))).toMatchObject({
    'One ton covers': '6.13 yd²',
    Tonnage: '2,613.33 tons',
  });
});

test('a metric spread rate gives the area per tonne', () => {
  const draft = buildCourse({ spreadRate: '400' }, { unitSystem: 'metric' });
  expect(getResults(draft, METRIC_FORMATTER)['One tonne covers']).toBe('2.50 m²');
});

test('waste adds to the tonnage', () => {
  expect(getResults(buildCourse({ waste: '6' }, { groupIds: ['waste'] }))).toMatchObject({
    'Net tonnage': '2,613.33 tons',
    Tonnage: '2,770.13 tons',
  });
});

test('the load size gives loads and the distance of one load', () => {
  expect(getResults(buildCourse({ loadMass: '22' }, { groupIds: ['loads'] }))).toMatchObject({
    'Full loads': '118 loads',
    'Part load': '17.33 tons',
    'One load covers': '16.84 ft',
  });
});

test.each([
  ['1', '1,382.72 yd³'],
  ['2', '2,765.43 yd³'],
])('a compaction factor of %s changes only the loose volume', (compactionFactor, expected) => {
  expect(getResults(buildCourse({ compactionFactor }))).toMatchObject({
    'Loose volume': expected,
    Tonnage: '2,613.33 tons',
  });
});

test.each(['0.99', '2.01'])('a compaction factor of %s is an error', (compactionFactor) => {
  expect(getErrors(buildCourse({ compactionFactor }))).toEqual({
    compactionFactor: 'Compaction factor must be between 1.0 and 2.0',
  });
});
