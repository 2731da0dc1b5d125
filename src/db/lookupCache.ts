// Keeps the results of queries marked `isCachedOffline` on the device. TanStack's own persisters
// cannot bound the total size or exempt the lookups of saved aircraft from eviction.
import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { createRecordStore } from './recordStore';
import { savedAircraftStore } from './savedAircraft';

/** In characters of JSON, not counting the lookups of saved aircraft. */
export const MAX_CACHE_SIZE = 1_000_000;
/** Eviction reads the whole cache, so it runs only after this many characters have been written. */
const EVICTION_INTERVAL = 250_000;

export const lookupStore = createRecordStore({
  name: 'lookups',
  schemaVersion: 1,
  schema: z.object({
    queryKey: z.array(z.unknown()).readonly(),
    json: z.string(),
    updatedAtMs: z.number(),
  }),
});

/** Omits parameter objects, so that an aircraft's list replaces the one for its former equipment. */
function getLookupId(queryKey: QueryKey): string {
  return queryKey.filter((part) => typeof part === 'string').join('/');
}

async function createSavedAircraftFilter(): Promise<(queryKey: QueryKey) => boolean> {
  const { records } = await savedAircraftStore.listRecords();
  return (queryKey) => records.some(({ id }) => queryKey.includes(id));
}

async function evictLookups(): Promise<void> {
  const isOfSavedAircraft = await createSavedAircraftFilter();
  const { records, unreadableIds } = await lookupStore.listRecords();
  const evictedIds = [...unreadableIds];
  let cacheSize = 0;
  for (const { queryKey, json } of records.sort(
    (first, second) => second.updatedAtMs - first.updatedAtMs,
  )) {
    if (isOfSavedAircraft(queryKey)) continue;
    cacheSize += json.length;
    if (cacheSize > MAX_CACHE_SIZE) evictedIds.push(getLookupId(queryKey));
  }
  await Promise.all(evictedIds.map(lookupStore.deleteRecord));
}

async function restoreLookup(query: Query): Promise<void> {
  // An unreadable lookup is a cache miss.
  const lookup = await lookupStore.getRecord(getLookupId(query.queryKey)).catch(() => null);
  if (!lookup || hashKey(lookup.queryKey) !== query.queryHash || query.state.data !== undefined)
    return;
  // Unlike setQueryData, this keeps the error of a request that has already failed.
  query.setState({
    data: JSON.parse(lookup.json),
    dataUpdatedAt: lookup.updatedAtMs,
    status: query.state.error ? 'error' : 'success',
  });
}

/**
 * Stores each marked result and restores it when a screen next needs it. `onSavedAircraftFailure`
 * runs if a saved aircraft's lookup cannot be written. Returns the unsubscribe function.
 */
export function persistLookups(
  queryClient: QueryClient,
  onSavedAircraftFailure: () => void,
): () => void {
  // The first write after launch evicts.
  let sizeSinceEviction = EVICTION_INTERVAL;

  async function saveLookup({ queryKey, state }: Query): Promise<void> {
    const json = JSON.stringify(state.data);
    sizeSinceEviction += json.length;
    if (sizeSinceEviction > EVICTION_INTERVAL) {
      sizeSinceEviction = json.length;
      await evictLookups();
    }
    await lookupStore.saveRecord(getLookupId(queryKey), {
      queryKey,
      json,
      updatedAtMs: state.dataUpdatedAt,
    });
  }

  async function reportFailure({ queryKey }: Query): Promise<void> {
    const isOfSavedAircraft = await createSavedAircraftFilter();
    if (isOfSavedAircraft(queryKey)) onSavedAircraftFailure();
  }

  // Writes run in order, so that an eviction cannot delete a lookup written after it began.
  let writeQueue = Promise.resolve();
  return queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (!query.meta?.isCachedOffline) return;
    if (event.type === 'observerAdded' && query.state.data === undefined) void restoreLookup(query);
    if (event.type === 'updated' && event.action.type === 'success') {
      writeQueue = writeQueue
        .then(() => saveLookup(query))
        .catch(() => reportFailure(query).catch(onSavedAircraftFailure));
    }
  });
}
