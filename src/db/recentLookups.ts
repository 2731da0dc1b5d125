import { useEffect } from 'react';
import { z } from 'zod';

import { configurationSchema } from '@/core/aircraft/configuration';
import { formatAircraftName, formatModelTitle } from '@/core/aircraft/format';
import type { AircraftDetail } from '@/core/api/generated';

import { useRecord, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';

export const RECENT_LOOKUPS_ID = 'device';
const MAX_LOOKUP_COUNT = 5;

const lookupSchema = z.object({
  aircraftId: z.string(),
  tailNumber: z.string().nullable(),
  name: z.string(),
  configuration: configurationSchema,
});

export type RecentLookup = z.infer<typeof lookupSchema>;

/** Holds one record: the lookups, newest first. */
export const recentLookupStore = createRecordStore({
  name: 'recentLookups',
  schemaVersion: 1,
  schema: z.array(lookupSchema),
});

export function addLookup(lookups: RecentLookup[], aircraft: AircraftDetail): RecentLookup[] {
  const { id, registration, configuration } = aircraft;
  const lookup = {
    aircraftId: id,
    tailNumber: registration?.tailNumber ?? null,
    name: registration
      ? formatAircraftName(aircraft, registration.year)
      : formatModelTitle(aircraft),
    configuration,
  };
  const otherLookups = lookups.filter(({ aircraftId }) => aircraftId !== id);
  return [lookup, ...otherLookups].slice(0, MAX_LOOKUP_COUNT);
}

/** Moves `aircraft` to the top of the recent lookups once it has loaded. */
export function useStoreRecentLookup(aircraft: AircraftDetail | undefined): void {
  const { mutate } = useUpdateRecord(recentLookupStore);
  useEffect(() => {
    if (!aircraft) return;
    mutate({ id: RECENT_LOOKUPS_ID, update: (lookups) => addLookup(lookups ?? [], aircraft) });
  }, [aircraft, mutate]);
}

type RecentLookups = { lookups: RecentLookup[]; setLookups: (lookups: RecentLookup[]) => void };

export function useRecentLookups(): RecentLookups {
  const { data } = useRecord(recentLookupStore, RECENT_LOOKUPS_ID);
  const { mutate } = useUpdateRecord(recentLookupStore);
  return {
    lookups: data ?? [],
    setLookups: (lookups) => mutate({ id: RECENT_LOOKUPS_ID, update: () => lookups }),
  };
}
