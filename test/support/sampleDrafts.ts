import type { Draft } from '@/types/draft';
import { buildDraft } from './draftBuilder';

const LANE = { length: '1000', width: '12', thickness: '2' };
const HAUL = {
  productionRate: '200',
  capacity: '12',
  loadedSpeed: '25',
  emptySpeed: '30',
  loadTime: '3',
  dumpTime: '3',
  spotTime: '2',
  efficiency: '100',
};

/** One plain draft of each calculator, and drafts that together use every optional group. */
// prettier-ignore
export const SAMPLE_DRAFTS = {
  asphalt: buildDraft('asphalt', LANE),
  asphaltWithGroups: buildDraft(
    'asphalt',
    {
      startStation: '10+00', endStation: '36+40', width: '12', thickness: '1.5', waste: '4',
      loadMass: '22', placedMass: '210', pavedLength: '1800', tackRate: '0.06',
      deliveryRate: '200', price: '85',
    },
    { groupIds: ['stations', 'yield', 'tack', 'paver', 'price'] },
  ),
  asphaltWithAreas: buildDraft(
    'asphalt',
    {
      length: '2640', width: '12', thickness: '2.5',
      length2: '180', width2: '0', endWidth2: '12',
      length3: '30', width3: '20', count3: '3',
    },
    { areaCount: 3 },
  ),
  base: buildDraft('base', { length: '2000', width: '28', depth: '8' }),
  baseWithGroups: buildDraft(
    'base',
    {
      startStation: '0+00', endStation: '10+00', width: '28', length2: '500', width2: '28',
      count2: '2', depth: '8', spreadRate: '326.25', waste: '6', loadMass: '22', price: '18.5',
    },
    { groupIds: ['stations', 'waste', 'loads', 'price'], areaCount: 2 },
  ),
  truck: buildDraft('truck', { ...HAUL, haulDistance: '5' }),
  truckWithGroups: buildDraft(
    'truck',
    {
      ...HAUL, startStation: '0+00', endStation: '264+00', trucksAvailable: '7',
      volumeToMove: '625', payload: '20', looseDensity: '3600',
    },
    { groupIds: ['stations', 'quantity', 'weightLimit'] },
  ),
  trench: buildDraft('trench', { length: '100', bottomWidth: '3', depth: '6' }),
  trenchWithGroups: buildDraft(
    'trench',
    {
      startStation: '4+00', endStation: '1+00', bottomWidth: '3', depth: '6', endDepth: '12',
      wallSlope: '1.5', pipeDiameter: '12', beddingDepth: '6', coverDepth: '12',
      stoneDensity: '100',
    },
    { choices: { wallType: 'sloped' }, groupIds: ['stations', 'endDepth', 'stoneCover'] },
  ),
  trenchWithBenches: buildDraft(
    'trench',
    { length: '100', bottomWidth: '3', depth: '12', benchCount: '3', benchWidth: '4' },
    { choices: { wallType: 'benched' } },
  ),
  grade: buildDraft('grade', { rise: '1', run: '4' }),
  gradeWithGroups: buildDraft(
    'grade',
    {
      percent: '2', startStation: '1+00', endStation: '1+60', startElevation: '100',
      stakeInterval: '25',
    },
    {
      choices: { knownPair: 'percent,run', direction: 'falling', gradeLabel: 'crown' },
      groupIds: ['stations', 'stakes'],
    },
  ),
} satisfies Record<string, Draft>;
