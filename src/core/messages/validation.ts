import { formatCount } from '../format';

/** In code points, as the server counts. */
export const MAX_MESSAGE_LENGTH = 4000;

/** Returns the user's error message, or null if `text` is within the limit. */
export function getLengthError(text: string): string | null {
  const excessLength = [...text.trim()].length - MAX_MESSAGE_LENGTH;
  return excessLength > 0
    ? `This message is ${formatCount(excessLength, 'character')} too long.`
    : null;
}
