import { act, screen } from '@testing-library/react-native';
import { getControl, queryMainResult } from '../../support/renderApp';
import { performSystemBack } from '../../support/systemEvents';
import {
  enterValues,
  expectHeading,
  expectMainResult,
  expectText,
  getFieldText,
  LANE,
  openCalculator,
  openHome,
  replaceText,
  tapControls,
} from './calculatorDriver';

/** Delivers a press to each control before React renders, as taps within one frame do. */
async function pressInOneFrame(...controls) {
  await act(() => {
    for (const control of controls) control.props.onClick({ nativeEvent: {} });
  });
}

describe('Copy', () => {
  test('puts the inputs, results and units on the clipboard', async () => {
    const services = await openCalculator('Asphalt');
    await enterValues(LANE);

    await tapControls('Copy');

    const [[copiedText]] = services.copyText.mock.calls;
    expect(copiedText).toMatch(/^Asphalt: 145\.00 US tons/);
    expect(copiedText).toMatch(/Length: 1,000 ft\nWidth: 12 ft\nCompacted thickness: 2 in/);
    expect(copiedText).toContain('Area: 12,000 ft²');
    expectText('Copied');
  });

  test('a failure shows a toast and changes nothing', async () => {
    const services = await openCalculator('Asphalt');
    services.copyText.mockRejectedValueOnce(new Error('Injected clipboard failure'));
    await enterValues(LANE);

    await tapControls('Copy');

    expectText('Could not copy');
    expect(screen.queryByText('Copied')).toBeNull();
    expectMainResult('145.00 tons');
  });
});

describe('Reset', () => {
  test('restores the defaults with a light haptic', async () => {
    const services = await openCalculator('Asphalt');
    await enterValues({ ...LANE, Density: '150' });

    await tapControls('Reset');

    expect([...Object.keys(LANE), 'Density'].map(getFieldText)).toEqual(['', '', '', '145']);
    expect(queryMainResult()).toBeNull();
    expect(services.playHaptic.mock.calls).toEqual([['light']]);
  });

  test('does not save', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await tapControls('Reset', 'Back', 'History');

    expectText('No calculations yet');
  });

  test('Undo restores the typed text and the open groups', async () => {
    await openCalculator('Asphalt');
    await tapControls('Add Price');
    await enterValues({ ...LANE, Width: `12' 6"`, 'Price per ton': '85' });

    await tapControls('Reset', 'Undo');

    expect(['Width', 'Price per ton'].map(getFieldText)).toEqual([`12' 6"`, '85']);
    expectMainResult('151.04 tons');
  });

  test('Undo disappears at the next edit, which it would overwrite', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);
    await tapControls('Reset');

    await replaceText('Length', '5');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('Undo disappears after one tap', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await tapControls('Reset', 'Undo');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a second tap on Undo during its exit animation does nothing', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);
    await tapControls('Reset');
    const { onClick: pressUndo } = getControl('Undo').props;
    await tapControls('Undo');
    await replaceText('Length', '2000');

    await act(() => pressUndo({ nativeEvent: {} }));

    expect(getFieldText('Length')).toBe('2000');
  });

  test('a second tap keeps the Undo of the first', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await tapControls('Reset', 'Reset', 'Undo');

    expectMainResult('145.00 tons');
  });
});

describe('navigation', () => {
  test.each([
    ['Asphalt', 'Asphalt'],
    ['Asphalt', 'Trench'],
  ])('fast taps on %s and %s open one screen', async (firstTile, secondTile) => {
    await openHome();

    await pressInOneFrame(getControl(firstTile), getControl(secondTile));
    expectHeading('Asphalt');

    await tapControls('Back');
    expectHeading('Roadbed');
  });

  test('a fast double tap on Back leaves one screen', async () => {
    await openCalculator('Asphalt');
    await tapControls('Formulas');

    await pressInOneFrame(getControl('Back'), getControl('Back'));

    expectHeading('Asphalt');
  });

  test('Android back or the iOS back gesture leaves the calculator', async () => {
    await openCalculator('Asphalt');

    await performSystemBack();

    expectHeading('Roadbed');
  });

  test.each([
    ['Asphalt', 'Tack coat'],
    ['Base Course', 'Volumes'],
    ['Truck & Fleet', 'Cycle'],
    ['Trench', 'Benched walls'],
    ['Grade', 'Percent, ratio and angle'],
  ])('Formulas in %s opens its own formulas', async (title, formulaTitle) => {
    await openCalculator(title);

    await tapControls('Formulas');

    expectHeading(`${title} formulas`);
    expectHeading(formulaTitle);
  });
});

describe('keep screen on', () => {
  test('is off by default', async () => {
    const services = await openCalculator('Asphalt');

    expect(services.keepScreenOn).not.toHaveBeenCalled();
  });

  test('holds only while a calculator is open', async () => {
    const services = await openHome();
    await tapControls('Settings', 'Keep screen on', 'Back');
    expect(services.keepScreenOn).not.toHaveBeenCalled();

    await tapControls('Asphalt');
    expect(services.keepScreenOn).toHaveBeenCalledTimes(1);
    const releaseLock = services.keepScreenOn.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();

    await tapControls('Back');
    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});
