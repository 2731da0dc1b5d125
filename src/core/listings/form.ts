import { z } from 'zod';

import { parseTailNumber } from '../aircraft/tailNumber';
import type { ListingDetail } from '../api/generated';
import { allowBlank, createParsedSchema, createTextSchema, type TextSchema } from '../fieldSchemas';
import { formatNumber } from '../format';
import { parseNumber } from '../parseNumber';
import { formatListingHours, formatPrice } from './format';
import { listingLimits as limits } from './limits';

/** `thumbnailUrl` is null for a photo that was added on this device and is stored on it. */
const draftPhotoSchema = z.object({ id: z.string(), thumbnailUrl: z.string().nullable() });
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export function getPhotoFileName(photo: DraftPhoto): string {
  return `${photo.id}.jpg`;
}

/** The editor's content as typed, which may be incomplete. */
export const draftValuesSchema = z.object({
  photos: z.array(draftPhotoSchema),
  tailNumber: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.string(),
  totalTimeHr: z.string(),
  engineTimeHr: z.string(),
  engineTimeBasis: z.enum(['since_overhaul', 'since_new']),
  priceUsd: z.string(),
  location: z.string(),
  description: z.string(),
});
export type DraftValues = z.infer<typeof draftValuesSchema>;

export const emptyDraftValues: DraftValues = {
  photos: [],
  tailNumber: '',
  make: '',
  model: '',
  year: '',
  totalTimeHr: '',
  engineTimeHr: '',
  engineTimeBasis: 'since_overhaul',
  priceUsd: '',
  location: '',
  description: '',
};

export function convertToDraftValues(listing: ListingDetail): DraftValues {
  return {
    photos: listing.photos.map(({ id, thumbnailUrl }) => ({ id, thumbnailUrl })),
    tailNumber: listing.tailNumber ?? '',
    make: listing.make,
    model: listing.model,
    year: String(listing.year),
    totalTimeHr: formatListingHours(listing.totalTimeHr),
    engineTimeHr: listing.engineTimeHr === null ? '' : formatListingHours(listing.engineTimeHr),
    engineTimeBasis: listing.engineTimeBasis,
    priceUsd: formatNumber(listing.priceUsd),
    location: listing.location,
    description: listing.description,
  };
}

function createNumberSchema(
  isValid: (value: number) => boolean,
  getMessage: () => string,
): TextSchema<number> {
  const options = { error: getMessage };
  return z.string().transform(parseNumber).pipe(z.number(options).refine(isValid, options));
}

function createLineSchema(blankMessage: string): TextSchema<string> {
  return createTextSchema(limits.maxLineLength).min(1, blankMessage);
}

function getMaxYear(): number {
  return new Date().getFullYear() + 1;
}

export const yearSchema = createNumberSchema(
  (year) => Number.isInteger(year) && year >= limits.minYear && year <= getMaxYear(),
  () => `Enter a year from ${limits.minYear} to ${getMaxYear()}`,
);

export function createPriceSchema(minPriceUsd: number): TextSchema<number> {
  return createNumberSchema(
    (price) => Number.isInteger(price) && price >= minPriceUsd && price <= limits.maxPriceUsd,
    () =>
      `Enter whole dollars from ${formatPrice(minPriceUsd)} to ${formatPrice(limits.maxPriceUsd)}`,
  );
}

const timeSchema = createNumberSchema(
  (timeHr) => timeHr >= 0 && timeHr <= limits.maxTimeHr,
  () => `Enter hours from 0 to ${formatNumber(limits.maxTimeHr)}`,
);

function hasDescriptionLength(text: string): boolean {
  // The server counts code points, and String.length counts UTF-16 units.
  const { length } = Array.from(text);
  return length >= limits.minDescriptionLength && length <= limits.maxDescriptionLength;
}

export const listingFormSchema = draftValuesSchema.extend({
  photos: z.array(draftPhotoSchema).min(1, 'Add at least one photo'),
  tailNumber: allowBlank(
    createParsedSchema(
      parseTailNumber,
      'Enter a US tail number, such as N12345, or leave this empty',
    ),
  ),
  make: createLineSchema('Enter the make'),
  model: createLineSchema('Enter the model'),
  year: yearSchema,
  totalTimeHr: timeSchema,
  engineTimeHr: allowBlank(timeSchema),
  priceUsd: createPriceSchema(limits.minPriceUsd),
  location: createLineSchema('Enter where the aircraft is based'),
  description: z
    .string()
    .trim()
    .refine(
      hasDescriptionLength,
      `Write ${limits.minDescriptionLength} to ${formatNumber(limits.maxDescriptionLength)} characters`,
    ),
});
export type ValidListing = z.output<typeof listingFormSchema>;
