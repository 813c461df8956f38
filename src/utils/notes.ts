import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In UTF-16 code units. */
export const MAXIMUM_NOTE_LENGTH = 200;

/** Folds case in every script, because SQLite's LIKE folds only ASCII. */
export function normalizeNote(note: string): string {
  return note.toLowerCase().toUpperCase().normalize('NFC');
}

/** Cuts `note` to MAXIMUM_NOTE_LENGTH at a grapheme boundary, so that no emoji is split. */
export function truncateNote(note: string): string {
  if (note.length <= MAXIMUM_NOTE_LENGTH) return note;
  let truncated = '';
  for (const grapheme of splitGraphemes(note)) {
    if (truncated.length + grapheme.length > MAXIMUM_NOTE_LENGTH) break;
    truncated += grapheme;
  }
  return truncated;
}

/** Applies the limit to an edit. Text inserted into a note never pushes out its ending. */
export function limitNoteEdit(previousNote: string, editedNote: string): string {
  const isInsertion = editedNote.endsWith(previousNote.slice(-1));
  const isOverflow = editedNote.length > MAXIMUM_NOTE_LENGTH;
  if (isOverflow && isInsertion && !editedNote.startsWith(previousNote)) return previousNote;
  return truncateNote(editedNote);
}
