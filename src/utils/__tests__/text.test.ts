import { allowGroupBreaks, bindUnits } from '../text';

test('a number of 13 digits can break after each separator', () => {
  expect(allowGroupBreaks('1,851,853,032,407 yd³')).toBe(
    '1,\u200b851,\u200b853,\u200b032,\u200b407 yd³',
  );
});

test('an ordinary number cannot break', () => {
  expect(allowGroupBreaks('1,728.40 yd³ loose')).toBe('1,728.40 yd³ loose');
});

test('a number in a sentence is bound to its unit', () => {
  expect(bindUnits('Add 256 yd³ a shift.')).toBe('Add 256\u00a0yd³ a shift.');
});
