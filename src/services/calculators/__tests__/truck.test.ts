import {
  buildDraft,
  type DraftOptions,
  type FieldTexts,
  getErrors,
  getReport,
  getResults,
} from '../../../../test/support/draftBuilder';

/** 200 yd³/h in 12 yd³ trucks on a 30 min cycle. */
const HAUL = {
  productionRate: '200',
  capacity: '12',
  haulDistance: '5',
  loadedSpeed: '25',
  emptySpeed: '30',
  loadTime: '3',
  dumpTime: '3',
  spotTime: '2',
};

function buildHaul(texts: FieldTexts = {}, options?: DraftOptions) {
  return buildDraft('truck', { ...HAUL, efficiency: '100', ...texts }, options);
}

function getNoticeTitles(texts: FieldTexts, options?: DraftOptions) {
  return getReport(buildHaul(texts, options)).notices.map(({ title }) => title);
}

describe('fleet', () => {
  test('shows the cycle, the trips and the unrounded count beside the count', () => {
    expect(getResults(buildHaul())).toEqual({
      'Travel time': '22 min',
      'Cycle time': '30 min',
      'Effective cycle': '30 min',
      'Trips per truck': '2/h | 16 a shift',
      'Trucks needed': '9 trucks | 8.33',
      'Daily hauled volume': '1,600 yd³',
    });
  });

  test('the default efficiency of 83% lengthens the cycle', () => {
    expect(getResults(buildDraft('truck', HAUL))).toMatchObject({
      'Effective cycle': '36.14 min',
      'Trips per truck': '1.66/h | 13 a shift',
      'Trucks needed': '11 trucks | 10.04',
    });
  });

  test('an exact count is not rounded up', () => {
    expect(getResults(buildHaul({ capacity: '10' }))['Trucks needed']).toBe('10 trucks');
  });

  test('a blank spot time counts as 0', () => {
    expect(getResults(buildHaul({ spotTime: '' }))['Cycle time']).toBe('28 min');
  });

  test.each([
    ['7', '1,344 yd³'],
    ['9', '1,600 yd³'],
    ['20', '1,600 yd³'],
  ])('%s available trucks haul %s', (trucksAvailable, expectedVolume) => {
    expect(getResults(buildHaul({ trucksAvailable }))['Daily hauled volume']).toBe(expectedVolume);
  });

  test.each([
    [{}, 'Loader-limited'],
    [{ trucksAvailable: '8' }, 'Truck-limited'],
    [{ capacity: '10' }, 'Balanced'],
    [{ capacity: '10', trucksAvailable: '11' }, 'Loader-limited'],
  ])('%j is %s', (texts, expectedState) => {
    expect(getNoticeTitles(texts)).toEqual([expectedState]);
  });

  test.each([
    ['7', 'The loader waits. 2 more trucks add 256 yd³ a shift.'],
    ['8', 'The loader waits. One more truck adds 64 yd³ a shift.'],
  ])('%s trucks get the gain of a full fleet', (trucksAvailable, message) => {
    expect(getReport(buildHaul({ trucksAvailable })).notices).toMatchObject([{ message }]);
  });

  test('a slow load time gives the ceiling of one loader without blocking', () => {
    expect(getReport(buildHaul({ loadTime: '5' })).notices).toContainEqual({
      tone: 'warning',
      title: 'One loader cannot keep up',
      message: 'At this load time it fills at most 144 yd³/h. These results need more than one.',
    });
  });

  test.each(['3.6', '0'])('a load time of %s min has no loader warning', (loadTime) => {
    expect(getNoticeTitles({ loadTime })).not.toContain('One loader cannot keep up');
  });
});

describe('quantity and weight limit', () => {
  const options = { groupIds: ['quantity', 'weightLimit'] };
  const HEAVY_SOIL = { volumeToMove: '625', payload: '20', looseDensity: '3600' };

  test.each([
    ['625', '53 loads', '1 shift | 0.39'],
    ['4800', '400 loads', '3 shifts'],
  ])('%s yd³ takes %s and %s', (volumeToMove, expectedLoads, expectedShifts) => {
    expect(getResults(buildHaul({ volumeToMove }, options))).toMatchObject({
      Loads: expectedLoads,
      Shifts: expectedShifts,
    });
  });

  test('the payload caps the volume of a load', () => {
    expect(getResults(buildHaul(HEAVY_SOIL, options))).toMatchObject({
      'Volume per load': '11.11 yd³',
      Loads: '57 loads',
      'Trucks needed': '9 trucks',
    });
  });

  test.each([
    ['20', 'Weight governs'],
    ['21.6', 'Volume governs'],
  ])('a payload of %s tons reads "%s"', (payload, expectedTitle) => {
    expect(getNoticeTitles({ ...HEAVY_SOIL, payload }, options)).toContain(expectedTitle);
  });

  test('a payload without a density says that the limit does not apply yet', () => {
    expect(getReport(buildHaul({ payload: '20' }, options)).notices[1].message).toBe(
      'The limit applies once payload and loose density are both entered.',
    );
  });
});

describe('validation', () => {
  test.each([
    ['efficiency', '0.9', 'Efficiency must be between 1 and 100'],
    ['efficiency', '101', 'Efficiency must be between 1 and 100'],
    ['loadedSpeed', '0', 'Loaded speed must be greater than 0'],
    ['shiftTime', '0', 'Shift must be greater than 0'],
    ['shiftTime', '24.1', 'Shift must be at most 24 hours'],
    ['trucksAvailable', '2.5', 'Trucks available must be a whole number'],
  ])('%s of %s is an error', (key, text, message) => {
    expect(getErrors(buildHaul({ [key]: text }))).toEqual({ [key]: message });
  });

  test.each([{ efficiency: '1' }, { shiftTime: '24' }, { haulDistance: '0' }, { dumpTime: '0' }])(
    '%j is valid',
    (texts) => {
      expect(getErrors(buildHaul(texts))).toEqual({});
    },
  );

  test('a cycle of 0 is an error', () => {
    const texts = { haulDistance: '0', loadTime: '0', dumpTime: '0', spotTime: '' };
    expect(getErrors(buildHaul(texts))).toEqual({
      dumpTime: 'The cycle must take some time. Enter a haul distance or a time.',
    });
  });
});
