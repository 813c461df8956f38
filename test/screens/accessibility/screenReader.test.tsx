import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  enterValues,
  HAUL,
  LANE,
  openCalculator,
  pauseTyping,
  replaceText,
  tapControls,
  tapField,
  TRENCH,
  typeKeys,
} from '../calculator/calculatorDriver';

const KEYSTROKE_INTERVAL_MS = 300;

const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function typeAtSteadyRate(keys: string) {
  for (const key of keys) {
    await typeKeys(key);
    await act(() => jest.advanceTimersByTime(KEYSTROKE_INTERVAL_MS));
  }
}

beforeEach(() => announceText.mockClear());

describe('announcements', () => {
  test('the main result is announced once typing pauses, and not on each keystroke', async () => {
    await openCalculator('Asphalt');
    await enterValues({ ...LANE, Length: '' });
    await tapField('Length');

    await typeAtSteadyRate('1000');
    expect(announceText).not.toHaveBeenCalled();

    await pauseTyping();
    expect(announceText.mock.calls).toEqual([['Asphalt needed: 145.00 tons']]);
  });

  test('an unchanged result is not announced again', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);
    await pauseTyping();

    await replaceText('Width', '12.0');
    await pauseTyping();

    expect(announceText).toHaveBeenCalledTimes(1);
  });

  test('an error is announced once while the user keeps typing', async () => {
    await openCalculator('Asphalt');

    await typeAtSteadyRate('12abcdef');
    await pauseTyping();

    expect(announceText.mock.calls).toEqual([[expect.stringContaining('not a number')]]);
  });

  test('an error that the next keystroke corrects is not announced', async () => {
    await openCalculator('Grade');
    await tapField('Run');

    await typeAtSteadyRate('0.5');
    await pauseTyping();

    expect(announceText).not.toHaveBeenCalled();
  });

  test('a toast is announced with its action', async () => {
    await openCalculator('Asphalt');
    await typeKeys('1');

    await tapControls('Reset');

    expect(announceText).toHaveBeenCalledWith('Inputs reset. Undo is available.');
  });
});

describe('diagram descriptions', () => {
  test.each([
    ['Asphalt', LANE, [/1,000 ft long, 12 ft wide and 2 in thick/]],
    [
      'Base Course',
      { Length: '100', Width: '10', 'Compacted depth': '6' },
      [/loose layer of 7\.50 in .* 6 in/],
    ],
    [
      'Truck & Fleet',
      HAUL,
      [
        /load 3 min, haul 12 min, dump 3 min, return 10 min, spot 2 min/,
        /1,344 with 7, 1,536 with 8, 1,600 with 9/,
      ],
    ],
    ['Trench', TRENCH, [/6 ft deep, 3 ft wide at the bottom and 3 ft at the top/]],
    ['Grade', { Rise: '1', Run: '4' }, [/25\.00%, or 14\.04°: 1 ft up over 4 ft/]],
  ])('each diagram of %s states its figures', async (title, inputs, descriptions) => {
    await openCalculator(title);

    await enterValues(inputs);

    const names = screen.getAllByRole('img').map((diagram) => diagram.props['aria-label']);
    expect(names).toEqual(descriptions.map((description) => expect.stringMatching(description)));
  });
});
