import { useEffect, useMemo } from 'react';

import { useEntitlement } from '@/core/accounts/hooks';
import { useIsOnline } from '@/core/deviceState';
import { useDirectiveLookupQuery } from '@/core/reports/queries';
import type { DirectiveReport } from '@/core/reports/schema';
import {
  findUpdates,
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

  const lookup = lookupQuery.data;
  const loadedResearch =
    researchQuery.isSuccess && !researchQuery.isPlaceholderData ? researchQuery.data : null;
  const hasSerialChanged =
    loadedResearch !== null &&
    loadedResearch.aircraft.serialNumber !== report.aircraft?.serialNumber;
  const research = hasSerialChanged ? null : loadedResearch;
  const current = useMemo(() => (lookup ? { lookup, research } : null), [lookup, research]);
  const result = useMemo(
    () => current && { current, updates: findUpdates(report, current) },
    [report, current],
  );

  // A list from the offline cache must not advance the report's data date.
  const isSettled = lookupQuery.fetchStatus === 'idle' && researchQuery.fetchStatus === 'idle';
  const isComplete = isPaid && isSettled && lookupQuery.isSuccess;
  useEffect(() => {
    if (!current || !isComplete) return;
    mutate({
      id: report.id,
      update: (storedReport) => storedReport && refreshReport(storedReport, current),
    });
  }, [report.id, current, isComplete, mutate]);

  function getProblem(): UpdateCheck['problem'] {
    if (!isOnline) return 'offline';
    if (lookupQuery.isError || researchQuery.isError) return 'failed';
    return hasSerialChanged ? 'serial_changed' : null;
  }

  return {
    result,
    problem: getProblem(),
    retryCheck: () => {
      void lookupQuery.refetch();
      if (report.aircraft) void researchQuery.refetch();
    },
  };
}
