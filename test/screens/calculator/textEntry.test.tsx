import { screen } from '@testing-library/react-native';
import { GERMAN_LOCALE } from '../../support/locales';
import { getField, queryMainResult } from '../../support/renderApp';
import {
  closeKeypad,
  enterValues,
  expectMainResult,
  expectResults,
  expectText,
  getFieldText,
  LANE,
  openCalculator,
  pauseTyping,
  replaceText,
  tapControls,
  tapField,
  TO_IMPERIAL,
  TO_METRIC,
  TRENCH,
  typeKeys,
} from './calculatorDriver';

describe('typed text', () => {
  test.each(['0.050', '.5', '3,5', '1,250.5', '1 000', `12' 6 1/2"`, '12abc'])(
    '%s displays exactly as typed after each key and after blur',
    async (text) => {
      await openCalculator('Asphalt');

      for (const [index, key] of [...text].entries()) {
        await typeKeys(key);
        expect(getFieldText('Length')).toBe(text.slice(0, index + 1));
      }
      await closeKeypad();
      await pauseTyping();

      expect(getFieldText('Length')).toBe(text);
    },
  );

  test('a pasted value in another unit keeps its text and is converted', async () => {
    await openCalculator('Asphalt');

    await enterValues({ ...LANE, 'Compacted thickness': '50.8mm' });

    expect(getFieldText('Compacted thickness')).toBe('50.8mm');
    expectMainResult('145.00 tons');
  });
});

describe('ambiguous numbers', () => {
  test('1,000 shows no result and offers both readings', async () => {
    await openCalculator('Asphalt');

    await enterValues({ ...LANE, Length: '1,000' });

    expect(queryMainResult()).toBeNull();
    expect(screen.getByRole('button', { name: '1000 ft' })).toBeEnabled();
    expect(screen.getByRole('button', { name: '1 ft' })).toBeEnabled();
  });

  // The lane takes 0.145 tons for each foot of length.
  test.each([
    ['1250 ft', '181.25 tons'],
    ['1.25 ft', '0.18 tons'],
  ])('one tap reads 1,250 as %s', async (reading, expectedResult) => {
    await openCalculator('Asphalt');
    await enterValues({ ...LANE, Length: '1,250' });

    await tapControls(reading);

    expectMainResult(expectedResult);
  });

  test('1.250 is ambiguous where the decimal mark is a comma', async () => {
    await openCalculator('Asphalt', { locale: GERMAN_LOCALE });
    await enterValues({
      Length: '1.250',
      Width: '4',
      'Compacted thickness': '50',
      Density: '2400',
    });
    expect(queryMainResult()).toBeNull();

    await tapControls('1250 m');

    expectMainResult('600,00 t');
  });
});

describe('errors', () => {
  test('a zero shows its error only after the field loses focus', async () => {
    await openCalculator('Asphalt');

    await typeKeys('0');
    await pauseTyping();
    expect(screen.queryByText('Length must be greater than 0')).toBeNull();

    await tapField('Width');
    expectText('Length must be greater than 0');
  });

  test('a zero in Run shows its error at once, while Rise is blank', async () => {
    await openCalculator('Grade');

    await replaceText('Run', '0');

    expectText('Run must be greater than 0');
  });

  test.each([
    ['12abc', /not a number/],
    ['-5', /cannot be negative/],
    ['10000001', /too large/],
    ['25%', /is a percentage/],
  ])('%s stays in the field, marks it and blocks the result', async (text, message) => {
    await openCalculator('Asphalt');

    await enterValues({ ...LANE, Length: text });

    expect(getFieldText('Length')).toBe(text);
    expectText(message);
    expect(getField('Length').props.accessibilityHint).toMatch(message);
    expect(queryMainResult()).toBeNull();
  });

  test('the result area names the invalid field and the missing one', async () => {
    await openCalculator('Trench');

    await enterValues({ Length: 'abc', 'Bottom width': '3' });

    expectText('Check length, enter depth');
  });

  test('correcting the text removes the error and restores the result', async () => {
    await openCalculator('Asphalt');
    await enterValues({ ...LANE, Length: '12abc' });

    await replaceText('Length', '1000');

    expect(screen.queryByText(/not a number/)).toBeNull();
    expectMainResult('145.00 tons');
  });

  test('a 100,000-character paste is refused with a reason', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await replaceText('Length', '1'.repeat(100_000));

    expectText(/too long/);
    expect(getFieldText('Length')).toHaveLength(100_000);
    expect(queryMainResult()).toBeNull();
  });
});

describe('unit hints', () => {
  test('a hint appears after a pause and does not block the result', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await replaceText('Compacted thickness', '50');
    expect(screen.queryByText(/Check the unit/)).toBeNull();

    await pauseTyping();
    expectText(/very thick for asphalt/);
    expectMainResult('3,625.00 tons');
  });

  test('no hint appears for 14 on the way to 145', async () => {
    await openCalculator('Asphalt');

    await replaceText('Density', '14');
    await typeKeys('5');
    await pauseTyping();

    expect(screen.queryByText(/Check the unit/)).toBeNull();
  });

  test('a hint disappears as soon as the value is plausible', async () => {
    await openCalculator('Asphalt');
    await replaceText('Density', '14');
    await pauseTyping();
    expectText(/unusual density/);

    await typeKeys('5');

    expect(screen.queryByText(/unusual density/)).toBeNull();
  });
});

describe('drafts', () => {
  test('each calculator keeps its own draft across navigation', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);
    await tapControls('Back', 'Trench');
    await enterValues(TRENCH);

    await tapControls('Back', 'Asphalt');
    expectMainResult('145.00 tons');

    await tapControls('Back', 'Trench');
    expectMainResult('66.67 yd³');
  });

  test('20 unit toggles restore the typed text and the result', async () => {
    await openCalculator('Asphalt');
    await enterValues({ ...LANE, Width: `12' 6"` });

    for (let roundTrip = 0; roundTrip < 10; roundTrip += 1) {
      await tapControls(TO_METRIC, TO_IMPERIAL);
    }

    expect([...Object.keys(LANE), 'Density'].map(getFieldText)).toEqual([
      '1000',
      `12' 6"`,
      '2',
      '145',
    ]);
    expectMainResult('151.04 tons');
  });

  test('the unit chip on Home converts a draft', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);

    await tapControls('Back', TO_METRIC, 'Asphalt');

    expect([...Object.keys(LANE), 'Density'].map(getFieldText)).toEqual([
      '304.8',
      '3.6576',
      '50.8',
      '2323',
    ]);
    expectResults({ Tonnage: '131.54 t' });
  });

  test('a unit toggle keeps invalid text and its error', async () => {
    await openCalculator('Asphalt');
    await enterValues({ Length: '12abc' });

    await tapControls(TO_METRIC);

    expect(getFieldText('Length')).toBe('12abc');
    expectText(/not a number/);
  });
});
