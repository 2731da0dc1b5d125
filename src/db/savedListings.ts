import { replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import type { ListingSummary } from '@/core/api/generated';
import { useListingSummariesQuery } from '@/core/listings/queries';

import { useRecord, useRecordList, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';
import { sortRecords, type SortedRecords } from './sortedRecords';

const snapshotSchema: z.ZodType<ListingSummary> = z.object({
  id: z.string(),
  state: z.enum(['draft', 'active', 'sold', 'hidden', 'removed']),
  title: z.string(),
  make: z.string(),
  model: z.string(),
  modelId: z.string().nullable(),
  year: z.number(),
  tailNumber: z.string().nullable(),
  priceUsd: z.number(),
  totalTimeHr: z.number(),
  engineTimeHr: z.number().nullable(),
  engineTimeBasis: z.enum(['since_overhaul', 'since_new']),
  location: z.string(),
  description: z.string(),
  isSample: z.boolean(),
  publishedAt: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  photoCount: z.number(),
  marketEstimate: z
    .object({
      lowUsd: z.number(),
      medianUsd: z.number(),
      highUsd: z.number(),
      comparableCount: z.number(),
      includesOutlier: z.boolean(),
    })
    .nullable(),
});

const savedListingSchema = z.object({
  /** The listing as last seen. */
  listing: snapshotSchema,
  /** False once the listing is deleted, unpublished or hidden. */
  isAvailable: z.boolean(),
  savedPriceUsd: z.number(),
  savedAt: z.iso.datetime(),
});
export type SavedListing = z.infer<typeof savedListingSchema>;

export const savedListingStore = createRecordStore({
  name: 'savedListings',
  schemaVersion: 1,
  schema: savedListingSchema,
});

export function createSavedListing(listing: ListingSummary): SavedListing {
  return {
    listing,
    isAvailable: true,
    savedPriceUsd: listing.priceUsd,
    savedAt: new Date().toISOString(),
  };
}

export function useSavedListing(listingId: string): SavedListing | null {
  return useRecord(savedListingStore, listingId).data ?? null;
}

export function useSavedListings(): SortedRecords<SavedListing> {
  return sortRecords(useRecordList(savedListingStore), ({ savedAt }) => savedAt);
}

/** Fetches the current state of `savedListings` and stores each change on the device. */
export function useSavedListingsRefresh(
  savedListings: SavedListing[],
  isEnabled: boolean,
): UseQueryResult<ListingSummary[]> {
  const listingIds = savedListings.map(({ listing }) => listing.id);
  const query = useListingSummariesQuery(listingIds, isEnabled);
  const { mutate: updateRecord } = useUpdateRecord(savedListingStore);
  const storeChanges = useEffectEvent((summaries: ListingSummary[]) => {
    for (const saved of savedListings) {
      const summary = summaries.find(({ id }) => id === saved.listing.id);
      const current = summary
        ? { ...saved, isAvailable: true, listing: snapshotSchema.parse(summary) }
        : { ...saved, isAvailable: false };
      // replaceEqualDeep returns its first argument if the two are deeply equal.
      if (replaceEqualDeep(saved, current) === saved) continue;
      updateRecord({ id: saved.listing.id, update: (stored) => stored && current });
    }
  });
  useEffect(() => {
    if (query.data) storeChanges(query.data);
  }, [query.data]);
  return query;
}
