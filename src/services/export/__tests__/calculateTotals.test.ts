import {
  buildDraft,
  getCalculation,
  getRowTexts,
  IMPERIAL_FORMATTER,
} from '../../../../test/support/draftBuilder';
import { SAMPLE_DRAFTS } from '../../../../test/support/sampleDrafts';
import { calculateTotals } from '../calculateTotals';

const LANE = { length: '1000', width: '12', thickness: '2' };
/** 1,000 ft³. */
const PAD = { length: '100', width: '10', depth: '12' };

function getTotals(...drafts) {
  return getRowTexts(calculateTotals(drafts.map(getCalculation), IMPERIAL_FORMATTER));
}

function buildPad(materialId: string, materialName: string, density: string) {
  return buildDraft('base', { ...PAD, density }, { choices: { materialId, materialName } });
}

function buildPricedLane(price: string, currency: string) {
  return buildDraft('asphalt', { ...LANE, price }, { groupIds: ['price'], choices: { currency } });
}

test('sums unrounded values', () => {
  // 10 ft³ at 100.8 pcf is 0.504 tons; two rounded values would total 1.00.
  const patch = buildDraft('asphalt', {
    length: '10',
    width: '6',
    thickness: '2',
    density: '100.8',
  });
  expect(getTotals(patch, patch)).toEqual({ Asphalt: '1.01 tons' });
});

test('totals base by material, apart from asphalt', () => {
  const gravel = buildPad('gravel', 'Gravel', '130');
  const subbase = buildPad('subbase', 'Subbase', '135');
  expect(getTotals(gravel, subbase, SAMPLE_DRAFTS.asphalt, gravel)).toEqual({
    Asphalt: '145.00 tons',
    'Base Course · Gravel': '130.00 tons',
    'Base Course · Subbase': '67.50 tons',
  });
});

test('keeps custom materials of different densities apart', () => {
  const pads = ['100', '120', '100'].map((density) => buildPad('custom', 'Custom', density));
  expect(getTotals(...pads)).toEqual({
    'Base Course · Custom, 100 pcf': '100.00 tons',
    'Base Course · Custom, 120 pcf': '60.00 tons',
  });
});

test('keeps trench bank and loose volume apart', () => {
  // 3,600 ft³ bank, and 25% more loose.
  expect(getTotals(SAMPLE_DRAFTS.trench, SAMPLE_DRAFTS.trench)).toEqual({
    'Trench · bank': '133.33 yd³',
    'Trench · loose': '166.67 yd³',
  });
});

test('keeps currencies apart', () => {
  const lanes = [
    buildPricedLane('80', 'USD'),
    buildPricedLane('100', 'EUR'),
    buildPricedLane('20', 'USD'),
  ];
  expect(getTotals(...lanes)).toEqual({
    Asphalt: '435.00 tons',
    'Cost in USD': '$14,500.00',
    'Cost in EUR': '€14,500.00',
  });
});

test('totals nothing for trucks and grades', () => {
  expect(getTotals(SAMPLE_DRAFTS.truck, SAMPLE_DRAFTS.grade)).toEqual({});
});

test('a cost says how many entries have no price', () => {
  const drafts = [buildPricedLane('85', 'USD'), SAMPLE_DRAFTS.asphalt, SAMPLE_DRAFTS.trench];
  const totals = calculateTotals(drafts.map(getCalculation), IMPERIAL_FORMATTER);
  expect(totals.at(-1).caption).toBe('1 with no price left out');
});
