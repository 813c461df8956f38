const SAMPLES = 'samples=8';
const ASPHALT_ROW = '145.00 tons';

function defineScene(query, controls, options = {}) {
  return { query, act: (app) => app.press(...controls), ...options };
}

const FULL_LENGTH = { isFullLength: true };

// prettier-ignore
export const SCREEN_SCENES = {
  home: defineScene('', []),
  'history-empty': defineScene('', ['History']),
  'history-list': defineScene(SAMPLES, ['History']),
  'history-loading': defineScene('fault=open', ['History', 'Try again']),
  'history-open-failed': defineScene('fault=open', ['History']),
  'history-read-failed': defineScene(`${SAMPLES}&fault=read`, ['History']),
  'history-newer-version': defineScene('fault=newer', ['History']),
  'history-unreadable': defineScene(`${SAMPLES}&fault=corrupt`, ['History']),
  'history-clear-all': defineScene(SAMPLES, ['History', 'Clear all']),
  'history-no-match': {
    query: SAMPLES,
    hasKeypad: true,
    act: async (app) => {
      await app.press('History');
      await app.getControl('Search notes').fill('culvert');
    },
  },
  'history-swipe': {
    query: SAMPLES,
    act: async (app) => {
      await app.press('History');
      await app.dragRow(ASPHALT_ROW, 110);
    },
  },
  'history-undo': defineScene(SAMPLES, ['History', ASPHALT_ROW, 'Delete']),
  'history-select-none': defineScene(SAMPLES, ['History', 'Select']),
  'history-select-one': defineScene(SAMPLES, ['History', 'Select', ASPHALT_ROW]),
  'history-select-all': defineScene(SAMPLES, ['History', 'Select', 'Select all']),
  'history-totals-dialog': { query: SAMPLES, act: async (app) => {
    await app.press('History', 'Select', 'Select all');
    await app.getControl('Select none').waitFor();
    if (await app.getControl('Show all 5').isVisible()) await app.press('Show all 5');
  } },
  'share-options': defineScene(SAMPLES, ['History', 'Select', 'Select all', 'Share']),
  'share-over-limit': defineScene('samples=201', ['History', 'Select', 'Select all', 'Share']),
  'share-progress': defineScene(`${SAMPLES}&fault=share`, ['History', ASPHALT_ROW, 'Share', 'Spreadsheet (CSV)']),
  'share-failed': defineScene(`${SAMPLES}&fault=share`, ['History', 'Select', 'Select all', 'Share', 'Text']),
  'detail-asphalt': defineScene(SAMPLES, ['History', ASPHALT_ROW], FULL_LENGTH),
  'detail-trench-metric': defineScene(SAMPLES, ['History', '200 yd³ bank', 'Metric'], FULL_LENGTH),
  'detail-note': { query: SAMPLES, hasKeypad: true, act: async (app) => {
    await app.press('History', '9 trucks');
    await app.fill({ Note: 'Haul to the north stockpile' });
  } },
  'detail-unreadable': defineScene(`${SAMPLES}&fault=corrupt`, ['History', ASPHALT_ROW]),
  settings: defineScene('', ['Settings'], FULL_LENGTH),
  'settings-density': defineScene('', ['Settings', 'Subbase'], { hasKeypad: true }),
  'settings-new-soil': defineScene('', ['Settings', 'Add soil', 'Save']),
  'settings-restore': defineScene('', ['Settings', 'Restore defaults']),
  'settings-limit': defineScene('samples=201', ['Settings', '50']),
  'settings-failed': defineScene('fault=write', ['Settings', '4']),
  about: defineScene('', ['Settings', 'About / formulas'], FULL_LENGTH),
  'formulas-trench': defineScene('', ['Trench', 'Formulas'], FULL_LENGTH),
  recovery: defineScene('fault=render', ['Settings', 'About / formulas']),
};
