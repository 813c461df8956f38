import { setChoice } from '@/services/drafts/editDraft';
import { getReport, METRIC_FORMATTER, typeTexts } from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { formatReportText } from '../formatReportText';

function getLines(draft, formatter?): string[] {
  return formatReportText(getReport(draft, formatter)).split('\n');
}

test('lists the result, the note, the inputs and the outputs', () => {
  expect(formatReportText(getReport(SAMPLE_DRAFTS.asphalt), 'North lane').split('\n')).toEqual([
    'Asphalt: 145.00 US tons',
    'North lane',
    '',
    'Length: 1,000 ft',
    'Width: 12 ft',
    'Compacted thickness: 2 in',
    'Density: 145 pcf',
    'Waste: 0%',
    '',
    'Area: 12,000 ft² (1,333.33 yd²)',
    'Volume: 2,000 ft³ (74.07 yd³)',
    'Spread rate: 217.50 lb/yd²',
    'Tonnage: 145.00 US tons',
  ]);
});

test('says that a metric mass is in tonnes', () => {
  expect(getLines(SAMPLE_DRAFTS.asphalt, METRIC_FORMATTER)[0]).toBe(
    'Asphalt: 131.54 metric tonnes',
  );
});

test('the first line includes the loads', () => {
  expect(getLines(typeTexts(SAMPLE_DRAFTS.asphalt, { loadMass: '22' }))[0]).toBe(
    'Asphalt: 145.00 US tons (6 loads + 13.00 US tons)',
  );
});

test('does not rewrite the name of a material', () => {
  const draft = setChoice(SAMPLE_DRAFTS.base, 'materialName', '2 ton riprap');
  expect(getLines(draft)).toContain('Material: 2 ton riprap');
});

test.each([
  ['asphaltWithGroups', 'Start station: 10+00'],
  ['asphaltWithGroups', 'Price per ton: 85 $/ton'],
  ['asphaltWithGroups', 'Net tonnage: 287.10 US tons, before waste'],
  ['asphaltWithAreas', 'End width, area 2: 12 ft'],
  ['truckWithGroups', 'Weight governs. The truck reaches its payload before it is full.'],
  ['trench', 'Spoil to remove: 83.33 yd³, if all soil is hauled away'],
  ['trench', 'This gives quantities, not a trench safety design.'],
  ['trenchWithGroups', 'Bedding out to the walls: 45.64 yd³, the difference comes out of backfill'],
  ['gradeWithGroups', 'Grade · Crown: −2.00% (1:50 falling)'],
  ['gradeWithGroups', 'Stake at 60 ft: 98.80 ft'],
])('%s has the line "%s"', (name, expectedLine) => {
  expect(getLines(SAMPLE_DRAFTS[name])).toContain(expectedLine);
});
