import { z } from 'zod';

export const CODE_LENGTH = 6;
const MAX_DISPLAY_NAME_LENGTH = 50;

export const emailFormSchema = z.object({
  // The server applies the full address rules. This catches an incomplete address without a request.
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter a valid email address.'),
});

export const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`),
});

/** Returns the first digits of typed or pasted `text`, such as "123 456" or a line of the email. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
