import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { RecordTooLargeError, type RecordList, type RecordStore } from './recordStore';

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

export type RecordUpdate<Value> = {
  id: string;
  /** Receives the stored value, or null if there is none. Returning null deletes the record. */
  update: (storedValue: Value | null) => Value | null;
};

function describeWriteFailure(error: Error): string {
  return error instanceof RecordTooLargeError
    ? 'Couldn’t save: this is too large to store. Remove some of its items or text.'
    : 'Couldn’t save to this device. Free up some space and try again.';
}

/** Updates to one store run in order, so that none is lost. A failed write shows a toast. */
export function useUpdateRecord<Value>(
  store: RecordStore<Value>,
): UseMutationResult<Value | null, Error, RecordUpdate<Value>> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: store.name },
    meta: { failureMessage: describeWriteFailure },
    mutationFn: async ({ id, update }: RecordUpdate<Value>) => {
      const value = update(await store.getRecord(id));
      await (value === null ? store.deleteRecord(id) : store.saveRecord(id, value));
      return value;
    },
    onSuccess: (value, { id }) => {
      queryClient.setQueryData(getRecordKey(store.name, id), value);
      void queryClient.invalidateQueries({ queryKey: getListKey(store.name) });
    },
  });
}
