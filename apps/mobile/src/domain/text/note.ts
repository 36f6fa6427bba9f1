import { findTextLengthError } from './findTextLengthError';

/** For the notes of photos, lesions and check-ins. */
export const MAX_NOTE_LENGTH = 500;

/** A message for the user when `note` cannot be saved. */
export function findNoteError(note: string): string | undefined {
  return findTextLengthError(note, MAX_NOTE_LENGTH);
}

/** A draft keeps a note of any length, so that nothing typed is lost. The journal does not. */
export function normalizeNote(note: string): string {
  if (findNoteError(note)) throw new RangeError(`Note too long: maxLength=${MAX_NOTE_LENGTH}`);
  return note.trim();
}
