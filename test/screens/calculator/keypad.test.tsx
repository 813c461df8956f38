import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { getControl, getField } from '../../support/renderApp';
import {
  closeKeypad,
  enterValues,
  expectMainResult,
  expectResults,
  expectText,
  getFieldText,
  LANE,
  openCalculator,
  openHome,
  replaceText,
  tapControls,
  tapField,
  TO_METRIC,
  typeKeys,
} from './calculatorDriver';
import { deliverFocusEvents, getFocusedName } from './focusSimulator';

describe('opening focus', () => {
  test.each([
    ['Asphalt', 'Length, feet'],
    ['Base Course', 'Length, feet'],
    ['Truck & Fleet', 'Production rate, cubic yards per hour'],
    ['Trench', 'Length, feet'],
    ['Grade', 'Rise, feet'],
  ])('an empty %s calculator focuses its first field', async (title, expectedName) => {
    await openCalculator(title);

    expect(getFocusedName()).toBe(expectedName);
  });

  test('a calculator with a draft in progress focuses no field', async () => {
    await openCalculator('Asphalt');
    await typeKeys('1000');

    await tapControls('Back', 'Asphalt');

    expect(getFocusedName()).toBeUndefined();
  });
});

describe('fields', () => {
  test('use the decimal keypad and select their text on focus', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    for (const label of [...Object.keys(LANE), 'Density', 'Waste', 'Tons per load']) {
      expect(getField(label)).toHaveProp('keyboardType', 'decimal-pad');
      expect(getField(label)).toHaveProp('selectTextOnFocus', true);
    }
  });

  test('stop selecting while focused on Android, which would drop the first digit', async () => {
    await openCalculator('Asphalt');

    await tapField('Density');

    expect(getField('Density')).toHaveProp('selectTextOnFocus', Platform.OS === 'ios');
  });

  test('select their whole text with a command on focus', async () => {
    await openCalculator('Asphalt');

    await tapField('Density');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, '145'.length);
  });

  test('blur when Android hides the keypad, but not for an iOS floating or hardware keyboard', async () => {
    await openCalculator('Asphalt');

    await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    await deliverFocusEvents();

    expect(getFocusedName()).toBe(Platform.OS === 'android' ? undefined : 'Length, feet');
  });

  test('Reset returns the focus to the first field while the keypad is open', async () => {
    await openCalculator('Asphalt');
    await replaceText('Width', '12');

    await tapControls('Reset');

    expect(getFocusedName()).toBe('Length, feet');
  });
});

describe('Next and Done', () => {
  test('Next skips optional and prefilled fields, and ends as Done', async () => {
    await openCalculator('Truck & Fleet');
    const visitedLabels = [];

    for (const text of ['200', '12', '5', '25', '30', '3']) {
      await typeKeys(text);
      await tapControls('Next');
      visitedLabels.push(getFocusedName().split(',')[0]);
    }

    expect(visitedLabels).toEqual([
      'Truck capacity',
      'Haul distance',
      'Loaded speed',
      'Empty speed',
      'Load time',
      'Dump time',
    ]);
    expect(getControl('Done')).toBeEnabled();
  });

  test('Next wraps around to an earlier blank field', async () => {
    await openCalculator('Asphalt');
    await replaceText('Compacted thickness', '2');

    await tapControls('Next');

    expect(getFocusedName()).toBe('Length, feet');
  });

  test('Next visits the blank optional fields of a group', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);
    await tapControls('Add Yield check');
    await typeKeys('210');

    await tapControls('Next');

    expect(getFocusedName()).toBe('Length paved, feet');
  });

  test('the return key of a hardware keyboard acts as Next', async () => {
    await openCalculator('Asphalt');

    await fireEvent(getField('Length'), 'submitEditing');
    await deliverFocusEvents();

    expect(getFocusedName()).toBe('Width, feet');
  });

  test('Done closes the keypad', async () => {
    await openCalculator('Grade');
    await replaceText('Rise', '1');
    await replaceText('Run', '4');

    await tapControls('Done');

    expect(getFocusedName()).toBeUndefined();
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  test('a 100 × 3 × 6 ft trench takes 8 taps from Home', async () => {
    await openHome();

    for (const tap of ['Trench', '1', '0', '0', 'Next', '3', 'Next', '6']) {
      await (/^\d$/.test(tap) ? typeKeys(tap) : tapControls(tap));
    }

    expectMainResult('66.67 yd³');
    expectResults({ 'Loose volume': '83.33 yd³' });
  });
});

describe('extra keys', () => {
  test('the feet and inch marks enter 12′ 6″', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await replaceText('Width', '12');
    await tapControls('Feet mark');
    await typeKeys('6');
    await tapControls('Inch mark');

    expect(getFieldText('Width')).toBe('12′ 6″');
    expectMainResult('151.04 tons');
  });

  // The lane takes 72.5 tons for each inch of thickness.
  test.each([
    ['One quarter', '1¼', '90.63 tons'],
    ['One half', '1½', '108.75 tons'],
    ['Three quarters', '1¾', '126.88 tons'],
  ])('%s enters %s', async (keyName, expectedText, expectedResult) => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await replaceText('Compacted thickness', '1');
    await tapControls(keyName);

    expect(getFieldText('Compacted thickness')).toBe(expectedText);
    expectMainResult(expectedResult);
  });

  test('a fraction after the inch mark goes before it', async () => {
    await openCalculator('Asphalt');
    await typeKeys('6');

    await tapControls('Inch mark', 'One half');

    expect(getFieldText('Length')).toBe('6½″');
  });

  test('a key moves the caret to the end without locking it there', async () => {
    await openCalculator('Asphalt');
    await typeKeys('12');

    await tapControls('Feet mark');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(4, 4);
    expect(getField('Length')).not.toHaveProp('selection');
  });

  test('a fraction replaces the text that focusing selected', async () => {
    await openCalculator('Asphalt');
    await replaceText('Compacted thickness', '2');
    await tapField('Length');
    await tapField('Compacted thickness');

    await tapControls('Three quarters');

    expect(getFieldText('Compacted thickness')).toBe('¾');
  });

  test('a metric length has no tape keys', async () => {
    await openCalculator('Asphalt');

    await tapControls(TO_METRIC);

    expect(getFocusedName()).toBe('Length, meters');
    expect(screen.queryByRole('button', { name: 'Feet mark' })).toBeNull();
  });

  test('± toggles the sign of the start elevation', async () => {
    await openCalculator('Grade');
    await enterValues({ Rise: '1', Run: '4' });
    await tapControls('Add Stakes');
    await typeKeys('10');

    await tapControls('Change sign');
    expectResults({ 'End elevation': '−9.00 ft' });

    await tapControls('Change sign');
    expectResults({ 'End elevation': '11.00 ft' });
  });
});

describe('explanations above the keypad', () => {
  test.each([
    ['Base Course', 'Compaction factor', /loose volume divided by compacted/i],
    ['Truck & Fleet', 'Production rate', /loose volume .* each hour/i],
    ['Truck & Fleet', 'Spot and wait time', /queuing and backing/i],
    ['Truck & Fleet', 'Efficiency', /share of each hour/i],
    ['Trench', 'Swell', /grows in volume/i],
  ])('%s explains %s while it is focused', async (title, label, explanation) => {
    await openCalculator(title);

    await tapField(label);
    expectText(explanation);

    await closeKeypad();
    expect(screen.queryByText(explanation)).toBeNull();
  });

  test('Trench explains H:V while Wall slope is focused', async () => {
    await openCalculator('Trench');
    await tapControls('Sloped');

    await tapField('Wall slope');

    expectText(/H:V is how far the wall lays back/);
  });
});
