import { z } from 'zod';

import { formatNumber } from './format';

/** Parses the text of a form field. */
export type TextSchema<Value> = z.ZodType<Value, string>;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

/** Fails with `message` where `parseValue` returns null. */
export function createParsedSchema<Value>(
  parseValue: (text: string) => Value | null,
  message: string,
): TextSchema<Value> {
  return z.string().transform((text, context) => {
    const value = parseValue(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** A blank field is null. */
export function allowBlank<Value>(schema: TextSchema<Value>): TextSchema<Value | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
