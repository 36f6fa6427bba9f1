import { formatCount } from './formatCount';

/** Counts code points, as the field's counter does. Returns a message for the user when over the limit. */
export function findTextLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = Array.from(text).length - maxLength;
  return excessCount > 0 ? `Shorten this by ${formatCount(excessCount, 'character')}.` : undefined;
}
