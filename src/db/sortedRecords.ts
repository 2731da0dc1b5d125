import type { UseQueryResult } from '@tanstack/react-query';

import type { RecordList } from './recordStore';

export type SortedRecords<Value> = {
  records: Value[];
  unreadableCount: number;
  status: UseQueryResult['status'];
  reloadRecords: () => unknown;
};

/** Orders the result of useRecordList by an ISO timestamp, newest first. */
export function sortRecords<Value>(
  { data, status, refetch }: UseQueryResult<RecordList<Value>>,
  getTimestamp: (value: Value) => string,
): SortedRecords<Value> {
  return {
    records: [...(data?.records ?? [])].sort(
      (first, second) => Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)),
    ),
    unreadableCount: data?.unreadableIds.length ?? 0,
    status,
    reloadRecords: refetch,
  };
}
