import { screen } from '@testing-library/react-native';
import { getControl } from '../../support/renderApp';
import {
  enterValues,
  expectMainResult,
  expectResults,
  expectText,
  getFieldText,
  openCalculator,
  replaceText,
  tapControls,
  TRENCH,
} from './calculatorDriver';
import { getFocusedName } from './focusSimulator';

/** 500 ft³ compacted. */
const COURSE = { Length: '100', Width: '10', 'Compacted depth': '6' };

describe('material picker', () => {
  test('each material fills in its density', async () => {
    await openCalculator('Base Course');
    await enterValues(COURSE);

    for (const [material, density, tonnage] of [
      ['Subbase', '135', '33.75 tons'],
      ['Crushed stone', '125', '31.25 tons'],
      ['Gravel', '130', '32.50 tons'],
      ['Aggregate base', '140', '35.00 tons'],
    ]) {
      await tapControls(material);
      expect(getControl(material)).toBeChecked();
      expect(getFieldText('Compacted density')).toBe(density);
      expectMainResult(tonnage);
    }
  });

  test('the density of a material can be edited', async () => {
    await openCalculator('Base Course');
    await tapControls('Gravel');

    await enterValues({ ...COURSE, 'Compacted density': '120' });

    expectMainResult('30.00 tons');
  });

  test('Custom focuses the density', async () => {
    await openCalculator('Base Course');

    await tapControls('Custom');

    expect(getControl('Custom')).toBeChecked();
    expect(getFocusedName()).toBe('Compacted density, pounds per cubic foot');
  });
});

describe('trench pickers', () => {
  test('each soil fills in its swell', async () => {
    await openCalculator('Trench');
    await enterValues(TRENCH);

    for (const [soil, swell, looseVolume] of [
      ['Sand', '12', '74.67 yd³'],
      ['Clay', '35', '90 yd³'],
      ['Rock', '50', '100 yd³'],
      ['Common earth', '25', '83.33 yd³'],
    ]) {
      await tapControls(soil);
      expect(getControl(soil)).toBeChecked();
      expect(getFieldText('Swell')).toBe(swell);
      expectResults({ 'Loose volume': looseVolume });
    }
  });

  test('each OSHA soil type fills in its wall slope', async () => {
    await openCalculator('Trench');
    await tapControls('Sloped');
    await enterValues(TRENCH);

    // Bank volume is 100 × (3 + 6 × slope) × 6 / 27.
    for (const [name, slope, bankVolume] of [
      ['Type A, 0.75H:1V', '0.75', '166.67 yd³'],
      ['Type B, 1H:1V', '1', '200 yd³'],
      ['Type C, 1.5H:1V', '1.5', '266.67 yd³'],
    ]) {
      await tapControls(name);
      expect(getControl(name)).toBeChecked();
      expect(getFieldText('Wall slope')).toBe(slope);
      expectMainResult(bankVolume);
    }
  });

  test('invalid text in a hidden wall field does not block the result', async () => {
    await openCalculator('Trench');
    await tapControls('Sloped');
    await enterValues({ ...TRENCH, 'Wall slope': 'abc' });

    await tapControls('Vertical');

    expectMainResult('66.67 yd³');
  });

  test('Benched prefills the bench height as depth / count', async () => {
    await openCalculator('Trench');
    await tapControls('Benched');

    await enterValues({ ...TRENCH, Depth: '12', 'Bench count': '3' });

    expect(getFieldText('Bench height')).toBe('4');
  });

  test('bench heights that differ from the depth are an error', async () => {
    await openCalculator('Trench');
    await tapControls('Benched');

    await enterValues({ ...TRENCH, 'Bench count': '3', 'Bench width': '4', 'Bench height': '4' });

    expectText('Bench heights must total trench depth');
  });
});

describe('grade pickers', () => {
  test.each([
    ['Percent', 'Run', { Percent: '2', Run: '12' }, { Rise: ['0.24 ft', '2.88 in'] }],
    ['Percent', 'Rise', { Percent: '2', Rise: '1' }, { Run: '50 ft' }],
    ['Ratio', 'Run', { Ratio: '4', Run: '20' }, { Rise: '5 ft', Percent: '25.00%' }],
    ['Rise', 'Ratio', { Ratio: '4', Rise: '5' }, { Run: '20 ft' }],
  ])('%s and %s give the other values', async (first, second, inputs, expected) => {
    await openCalculator('Grade');

    await tapControls(first, second);
    await enterValues(inputs);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expectResults(expected);
  });

  test('Percent and Ratio fill each other', async () => {
    await openCalculator('Grade');
    await tapControls('Percent', 'Ratio');

    await replaceText('Percent', '25');
    expect(getFieldText('Ratio')).toBe('4');

    await replaceText('Ratio', '50');
    expect(getFieldText('Percent')).toBe('2');
  });

  test('Falling makes the grade negative', async () => {
    await openCalculator('Grade');
    await enterValues({ Rise: '1', Run: '4' });

    await tapControls('Falling');

    expectResults({ Percent: '−25.00%', Angle: '−14.04°' });
    expectText('1:4 falling');
  });

  test('a minus in Rise selects Falling and stays in the field', async () => {
    await openCalculator('Grade');

    await replaceText('Rise', '-1');

    expect(getControl('Falling')).toBeChecked();
    expect(getFieldText('Rise')).toBe('-1');
  });

  test('a label is attached to the copied result', async () => {
    const services = await openCalculator('Grade');
    await enterValues({ Rise: '1', Run: '4' });

    await tapControls('Cross slope', 'Copy');

    expect(services.copyText).toHaveBeenCalledWith(expect.stringContaining('Cross slope'));
  });

  test('tapping the selected label removes it', async () => {
    await openCalculator('Grade');
    await tapControls('Crown');
    expect(getControl('Crown')).toBeChecked();

    await tapControls('Crown');

    expect(getControl('Crown')).not.toBeChecked();
  });
});
