import { ASPHALT_JOB, BASE_JOB, PIPE_JOB, TRENCH_JOB, TRUCK_JOB } from '../jobs.mjs';

const LARGEST = '10000000';
const SMALLEST = '0.000001';
const METRIC = 'Imperial units';

/**
 * Returns a scene that presses `controls`, types `texts`, then presses `finalControls`. With the
 * keypad closed it is captured at full length; otherwise at the height that the keypad leaves.
 */
function defineScene(controls, texts = {}, { finalControls = [], hasKeypad = false } = {}) {
  return {
    hasKeypad,
    isFullLength: !hasKeypad && finalControls.length === 0,
    act: async (app) => {
      await app.press(...controls);
      await app.fill(texts);
      if (!hasKeypad) await app.closeKeypad();
      await app.press(...finalControls);
    },
  };
}

const KEYPAD = { hasKeypad: true };

// prettier-ignore
export const CALCULATOR_SCENES = {
  'asphalt-empty': defineScene(['Asphalt']),
  'asphalt-opened': defineScene(['Asphalt'], {}, KEYPAD),
  'asphalt-valid': defineScene(['Asphalt'], { ...ASPHALT_JOB, 'Tons per load': '22' }),
  'asphalt-tape': defineScene(['Asphalt'], { Length: '1000', Width: '11′ 6″', 'Compacted thickness': '1½' }, KEYPAD),
  'asphalt-invalid': defineScene(['Asphalt'], { Length: '12abc', Width: '0', 'Compacted thickness': '50', Waste: '3 kg' }),
  'asphalt-invalid-keypad': defineScene(['Asphalt'], { Width: '12', Length: '1,250' }, KEYPAD),
  'asphalt-metric': defineScene([METRIC, 'Asphalt'], { Length: '100', Width: '3,5', 'Compacted thickness': '50' }),
  'asphalt-areas': defineScene(['Asphalt', 'Add Area', 'Add Area'], {
    Length: '2640', Width: '12', 'Length, area 2': '180', 'Width, area 2': '0', 'End width, area 2': '12',
    'Length, area 3': '30', 'Width, area 3': '20', 'Count, area 3': '3', 'Compacted thickness': '2.5',
  }),
  'asphalt-taper': defineScene(['Asphalt', 'Add Taper'], { ...ASPHALT_JOB, Length: '180', Width: '0', 'End width': '12' }),
  'asphalt-groups': defineScene(['Asphalt', 'Add Stations', 'Add Yield check', 'Add Tack coat', 'Add Paver', 'Add Price'], {
    'Start station': '1238.28', 'End station': '38+78.28', Width: '12', 'Compacted thickness': '1.5', Waste: '5',
    'Tons placed': '210', 'Length paved': '1800', 'Applied rate': '0.06', 'Delivery rate': '200', 'Price per ton': '85',
  }),
  'asphalt-largest': defineScene(['Asphalt'], { Length: LARGEST, Width: LARGEST, 'Compacted thickness': LARGEST, Density: LARGEST, 'Tons per load': '22' }),
  'asphalt-wide': defineScene(['Asphalt'], { Length: '2', Width: '4000', 'Compacted thickness': '0.25' }),
  'asphalt-saved': defineScene(['Asphalt'], ASPHALT_JOB, { finalControls: ['Save'] }),
  'asphalt-reset': defineScene(['Asphalt'], ASPHALT_JOB, { finalControls: ['Reset'], hasKeypad: true }),
  'asphalt-save-failed': { ...defineScene(['Asphalt'], ASPHALT_JOB, { finalControls: ['Save'] }), query: 'fault=write' },
  'asphalt-copy-failed': { ...defineScene(['Asphalt'], ASPHALT_JOB, { finalControls: ['Copy'] }), query: 'fault=copy' },
  'base-empty': defineScene(['Base Course']),
  'base-invalid': defineScene(['Base Course'], { Length: '1,250', Width: '28' }),
  'base-help': defineScene(['Base Course'], { ...BASE_JOB, 'Compaction factor': '1.3' }, KEYPAD),
  'base-valid': defineScene(['Base Course'], { ...BASE_JOB, 'Spread rate': '326.25' }),
  'base-groups': defineScene([METRIC, 'Base Course', 'Gravel', 'Add Waste', 'Add Loads', 'Add Price'], {
    Length: '100', Width: '10', 'Compacted depth': '0.3', 'Compaction factor': '2', Waste: '6', 'Tonnes per load': '20', 'Price per tonne': '18.5',
  }),
  'truck-empty': defineScene(['Truck & Fleet']),
  'truck-opened': defineScene(['Truck & Fleet'], {}, KEYPAD),
  'truck-invalid': defineScene(['Truck & Fleet'], { ...TRUCK_JOB, Efficiency: '120', Shift: '25' }),
  'truck-valid': defineScene(['Truck & Fleet'], { ...TRUCK_JOB, 'Trucks available': '7' }),
  'truck-balanced': defineScene([METRIC, 'Truck & Fleet'], { ...TRUCK_JOB, 'Truck capacity': '10' }),
  'truck-groups': defineScene(['Truck & Fleet', 'Add Quantity', 'Add Weight limit'], {
    ...TRUCK_JOB, 'Load time': '5', 'Quantity to move': '625', Payload: '20', 'Loose density': '3600',
  }),
  'truck-largest': defineScene(['Truck & Fleet'], { ...TRUCK_JOB, 'Production rate': LARGEST, 'Haul distance': '4000', 'Trucks available': '3' }),
  'trench-empty': defineScene(['Trench']),
  'trench-vertical': defineScene(['Trench'], { ...TRENCH_JOB, ...PIPE_JOB }),
  'trench-sloped': defineScene(['Trench', 'Sloped', 'Type B'], { ...TRENCH_JOB, ...PIPE_JOB }),
  'trench-benched': defineScene(['Trench', 'Benched'], { ...TRENCH_JOB, ...PIPE_JOB, Depth: '12', 'Bench count': '3', 'Bench width': '4' }),
  'trench-invalid': defineScene(['Trench'], { ...TRENCH_JOB, 'Pipe outside dia.': '36' }),
  'trench-groups': defineScene(['Trench', 'Sloped', 'Type C', 'Add End depth', 'Add Stone cover'], {
    ...TRENCH_JOB, ...PIPE_JOB, Length: '300', 'End depth': '12', 'Cover over pipe': '12', 'Stone density': '105',
  }),
  'trench-deep': defineScene([METRIC, 'Trench'], { Length: '30', 'Bottom width': '0.2', Depth: '1234.567' }),
  'trench-shallow': defineScene(['Trench', 'Sloped'], { Length: LARGEST, 'Bottom width': LARGEST, Depth: '0.5', 'Wall slope': '12.75' }),
  'grade-empty': defineScene(['Grade']),
  'grade-valid': defineScene([METRIC, 'Grade', 'Batter'], { Rise: '1', Run: '4' }),
  'grade-invalid': defineScene(['Grade'], { Rise: '1', Run: '0' }, KEYPAD),
  'grade-flat': defineScene(['Grade'], { Rise: '0', Run: '40' }),
  'grade-steep': defineScene(['Grade', 'Falling'], { Rise: LARGEST, Run: SMALLEST }),
  'grade-percent-ratio': defineScene(['Grade', 'Percent', 'Ratio'], { Percent: '150' }),
  'grade-stakes': defineScene(['Grade', 'Percent', 'Falling', 'Add Stakes'], { Percent: '2', Run: '60', 'Start elevation': '100', Interval: '25' }),
  'grade-sign-key': defineScene(['Grade', 'Add Stakes'], { Rise: '1', Run: '60', 'Start elevation': '-4.2' }, KEYPAD),
  'grade-all-stakes': defineScene(['Grade', 'Add Stakes'], { Rise: '10', Run: '4990', 'Start elevation': '100', Interval: '10' }, { finalControls: ['Show all 500 stakes'] }),
};
