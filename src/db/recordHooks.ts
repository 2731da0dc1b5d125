import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  RecordTooLargeError,
  type RecordList,
  type RecordStore,
  type RecordUpdater,
} from './recordStore';

// Device storage needs no network, and changes only through useUpdateRecord.
const storageQueryOptions = { networkMode: 'always', staleTime: Infinity, retry: false } as const;

function getRecordKey(storeName: string, id: string): string[] {
  return ['storage', storeName, 'record', id];
}

function getListKey(storeName: string): string[] {
  return ['storage', storeName, 'list'];
}

export function useRecord<Value>(
  store: RecordStore<Value>,
  id: string,
): UseQueryResult<Value | null> {
  return useQuery({
    ...storageQueryOptions,
    queryKey: getRecordKey(store.name, id),
    queryFn: () => store.getRecord(id),
  });
}

/** While `subscribed` is false, a change to the store does not reload the list. */
export function useRecordList<Value>(
  store: RecordStore<Value>,
  { subscribed = true } = {},
): UseQueryResult<RecordList<Value>> {
  return useQuery({
    ...storageQueryOptions,
    queryKey: getListKey(store.name),
    queryFn: store.listRecords,
    subscribed,
  });
}

export type RecordUpdate<Value> = { id: string; update: RecordUpdater<Value> };

function describeWriteFailure(error: Error): string {
  return error instanceof RecordTooLargeError
    ? 'Couldn’t save: this is too large to store. Remove some of its items or text.'
    : 'Couldn’t save to this device. Free up some space and try again.';
}

/** A failed write shows a toast. */
export function useUpdateRecord<Value>(
  store: RecordStore<Value>,
): UseMutationResult<void, Error, RecordUpdate<Value>> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { failureMessage: describeWriteFailure },
    // It returns nothing, because the mutation cache would retain a copy of the record per edit.
    mutationFn: async ({ id, update }: RecordUpdate<Value>) => {
      const value = await store.updateRecord(id, update);
      queryClient.setQueryData<Value | null>(getRecordKey(store.name, id), value);
      void queryClient.invalidateQueries({ queryKey: getListKey(store.name) });
    },
  });
}
