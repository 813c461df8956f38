import { limitNoteEdit, normalizeNote, truncateNote } from '../notes';

const WORKER_EMOJI = '👷🏽‍♀️';

test.each([
  ['étape', 'ÉTAPE'],
  ['e\u0301tape', 'Étape'],
  ['straße', 'STRASSE'],
  ['οδός', 'ΟΔΌΣ'],
  ['дорога', 'ДОРОГА'],
])('normalizeNote makes %s equal to %s', (first, second) => {
  expect(normalizeNote(first)).toBe(normalizeNote(second));
});

describe('truncateNote', () => {
  test('keeps a note of exactly 200 characters', () => {
    expect(truncateNote('a'.repeat(200))).toHaveLength(200);
  });

  test('cuts a longer note to 200 characters', () => {
    expect(truncateNote('a'.repeat(100_000))).toBe('a'.repeat(200));
  });

  test.each([
    ['🚧', 199],
    [WORKER_EMOJI, 196],
    ['🇨🇦', 198],
  ])('drops the whole of %s when it crosses the limit', (emoji, letterCount) => {
    const letters = 'a'.repeat(letterCount);
    expect(truncateNote(letters + emoji)).toBe(letters);
  });
});

describe('limitNoteEdit', () => {
  const FULL_NOTE = `${'a'.repeat(196)}end.`;

  test('accepts an edit within the limit', () => {
    expect(limitNoteEdit('Ramp B', 'North ramp B')).toBe('North ramp B');
  });

  test('cuts appended text at the limit', () => {
    expect(limitNoteEdit('Ramp', `Ramp${'b'.repeat(300)}`)).toBe(`Ramp${'b'.repeat(196)}`);
  });

  test('refuses an insertion that would push out the ending', () => {
    expect(limitNoteEdit(FULL_NOTE, `x${FULL_NOTE}`)).toBe(FULL_NOTE);
  });
});
