import { z } from 'zod';

import { allowBlank } from '../fieldSchemas';
import { listingFormSchema, yearSchema } from '../listings/form';

/** Parses both the form and the route parameters. A blank year selects all years. */
export const marketSubjectSchema = z.object({
  make: listingFormSchema.shape.make,
  model: listingFormSchema.shape.model,
  year: allowBlank(yearSchema),
});

/** The aircraft to value. */
export type MarketSubject = z.output<typeof marketSubjectSchema>;
export type MarketSubjectParams = z.input<typeof marketSubjectSchema>;

export function convertToSubjectParams({ make, model, year }: MarketSubject): MarketSubjectParams {
  return { make, model, year: year?.toString() ?? '' };
}
