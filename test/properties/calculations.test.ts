import * as fc from 'fast-check';
import { CALCULATORS } from '@/services/calculators';
import { restoreDraft } from '@/services/drafts/createDraft';
import { createEntryRow } from '@/services/history/entryRows';
import { parseEntry } from '@/services/history/parseEntry';
import { buildReport } from '@/services/reports/buildReport';
import { formatReportText } from '@/services/reports/formatReportText';
import { DRAFT_DEFAULTS, getCalculation } from '../support/draftBuilder';
import {
  createValidDraft,
  formatterArbitrary,
  RUN_OPTIONS,
  VALID_DRAFTS_BY_MODULE,
} from './arbitraries';

const UNPRINTABLE_NUMBER = /NaN|Infinity|∞|undefined|\de[+-]?\d|[-−]0(?![.,]\d*[1-9])/;

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

describe.each(VALID_DRAFTS_BY_MODULE)('any valid %s draft', (module, draftArbitrary) => {
  const calculationArbitrary = draftArbitrary.map(getCalculation);

  test('has finite outputs', () => {
    const property = fc.property(calculationArbitrary, ({ outputs }) => {
      expect(Object.entries(outputs).filter(([, value]) => !Number.isFinite(value))).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('has finite diagram coordinates', () => {
    const property = fc.property(
      calculationArbitrary,
      formatterArbitrary,
      (calculation, formatter) => {
        const drawings = CALCULATORS[module].getDrawings(calculation, formatter);
        expect(listNumbers(drawings).filter((value) => !Number.isFinite(value))).toEqual([]);
        expect(JSON.stringify(drawings)).not.toMatch(/NaN|Infinity|--/);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('has no NaN, Infinity, exponent or negative zero in its report', () => {
    const property = fc.property(
      calculationArbitrary,
      formatterArbitrary,
      (calculation, formatter) => {
        expect(formatReportText(buildReport(calculation, formatter))).not.toMatch(
          UNPRINTABLE_NUMBER,
        );
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('has identical inputs and outputs after it is saved and reopened', () => {
    const property = fc.property(
      calculationArbitrary,
      formatterArbitrary,
      (calculation, formatter) => {
        const row = createEntryRow('entry-1', calculation, formatter, new Date(0));
        const entry = parseEntry({ ...row, sequence: 1 });
        expect(entry).toMatchObject(calculation);
        expect(getCalculation(restoreDraft(entry, DRAFT_DEFAULTS))).toEqual(calculation);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('any valid trench', () => {
  const outputsArbitrary = createValidDraft('trench').map((draft) => getCalculation(draft).outputs);

  test('has parts that add up to the bank volume', () => {
    const property = fc.property(outputsArbitrary, (outputs) => {
      const { pipeVolume, beddingVolume, coverVolume = 0, backfillVolume, bankVolume } = outputs;
      const totalVolume = pipeVolume + beddingVolume + coverVolume + backfillVolume;
      expect(totalVolume / bankVolume).toBeCloseTo(1, 8);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('has no negative part', () => {
    const property = fc.property(outputsArbitrary, (outputs) => {
      expect(Object.entries(outputs).filter(([, value]) => value < 0)).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
