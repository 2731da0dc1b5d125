import { useEffect, useMemo } from 'react';

import { useEntitlement } from '@/core/accounts/hooks';
import { useIsOnline } from '@/core/deviceState';
import { canCheckReport } from '@/core/reports/dataset';
import { useDirectiveLookupQuery } from '@/core/reports/queries';
import type { DirectiveReport } from '@/core/reports/schema';
import {
  findUpdates,
  hasLockedProduct,
  listDirectiveIds,
  refreshReport,
  type CurrentData,
  type ReportUpdates,
} from '@/core/reports/updates';
import { useAircraftResearch } from '@/db/equipment';
import { useUpdateRecord } from '@/db/recordHooks';
import { reportStore } from '@/db/reports';

export type UpdateCheck = {
  /** Null until the server has answered. */
  result: { current: CurrentData; updates: ReportUpdates } | null;
  /** False while `result` may lack the aircraft's list or hold a cached one. */
  isSettled: boolean;
  /** Why the check is incomplete. */
  problem: 'offline' | 'failed' | 'serial_changed' | null;
  retryCheck: () => void;
};

/** Compares a report with the server's present data. */
export function useReportUpdates(report: DirectiveReport): UpdateCheck {
  const isOnline = useIsOnline();
  const { isPaid } = useEntitlement();
  const { mutate } = useUpdateRecord(reportStore);
  const lookupQuery = useDirectiveLookupQuery(listDirectiveIds(report));
  const researchQuery = useAircraftResearch(report.aircraft ?? undefined).query;

  const lookup =
    lookupQuery.data && canCheckReport(report, lookupQuery.data.dataset) ? lookupQuery.data : null;
  const loadedResearch =
    researchQuery.isSuccess &&
    !researchQuery.isPlaceholderData &&
    canCheckReport(report, researchQuery.data.dataset)
      ? researchQuery.data
      : null;
  const hasSerialChanged =
    loadedResearch !== null &&
    loadedResearch.aircraft.serialNumber !== report.aircraft?.serialNumber;
  const research = hasSerialChanged ? null : loadedResearch;
  const current = useMemo(() => (lookup ? { lookup, research } : null), [lookup, research]);
  const result = useMemo(
    () => current && { current, updates: findUpdates(report, current) },
    [report, current],
  );

  const queries = report.aircraft ? [lookupQuery, researchQuery] : [lookupQuery];
  const isSettled = queries.every((query) => !query.isPending && query.fetchStatus === 'idle');
  // A list from the offline cache must not advance the report's data date.
  const canRefresh = isPaid && isSettled && lookupQuery.isSuccess;
  useEffect(() => {
    if (!current || !canRefresh) return;
    mutate({
      id: report.id,
      update: (storedReport) => storedReport && refreshReport(storedReport, current),
    });
  }, [report.id, current, canRefresh, mutate]);

  function getCheckProblem(): UpdateCheck['problem'] {
    if (!isOnline) return 'offline';
    if (queries.some((query) => query.isError)) return 'failed';
    if (hasSerialChanged) return 'serial_changed';
    const hasList = research !== null && !(isPaid && hasLockedProduct(research));
    const isChecked = lookup !== null && (report.aircraft === null || hasList);
    return isSettled && !isChecked ? 'failed' : null;
  }

  return {
    result,
    isSettled,
    problem: getCheckProblem(),
    retryCheck: () => queries.forEach((query) => void query.refetch()),
  };
}
