import { BUILT_IN_PRESETS } from '@/services/presets';
import {
  getCalculation,
  getReport,
  getResults,
  getRowTexts,
} from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { openGroup } from '../editDraft';
import { planHaul } from '../planHaul';

/** 83.33 loose yd³ of common earth. */
const TRENCH = getCalculation(SAMPLE_DRAFTS.trench);

function getInputTexts(draft) {
  return getRowTexts(getReport(draft).inputRows);
}

test('the spoil becomes the quantity of the existing truck draft', () => {
  const draft = planHaul(SAMPLE_DRAFTS.truck, TRENCH, BUILT_IN_PRESETS);
  expect(getInputTexts(draft)['Quantity to move']).toBe('83.3333 yd³');
  expect(getResults(draft).Loads).toBe('7 loads');
});

test('a weight limit added afterwards has the loose density of the soil', () => {
  const draft = openGroup(planHaul(SAMPLE_DRAFTS.truck, TRENCH, BUILT_IN_PRESETS), 'weightLimit');
  // 126 pcf × 27 / 1.25
  expect(getInputTexts(draft)['Loose density']).toBe('2,721.6 lb/yd³');
});

test('planning for another soil replaces the density that the first one filled in', () => {
  const earthDraft = planHaul(SAMPLE_DRAFTS.truck, TRENCH, BUILT_IN_PRESETS);
  const rockTrench = { ...TRENCH, inputs: { ...TRENCH.inputs, soilId: 'rock', swell: 50 } };
  const draft = planHaul(openGroup(earthDraft, 'weightLimit'), rockTrench, BUILT_IN_PRESETS);
  // 174 pcf × 27 / 1.5
  expect(getInputTexts(draft)['Loose density']).toBe('3,132 lb/yd³');
});

test('a typed density is kept', () => {
  const draft = planHaul(SAMPLE_DRAFTS.truckWithGroups, TRENCH, BUILT_IN_PRESETS);
  expect(getInputTexts(draft)['Loose density']).toBe('3,600 lb/yd³');
});

test('a deleted soil gives no density', () => {
  expect(planHaul(SAMPLE_DRAFTS.truck, TRENCH, []).fields.looseDensity).toBeUndefined();
});
