import { useIsFocused } from '@react-navigation/native';

import { shortenApplicability } from '@/core/reports/applicability';
import { reportSchema, type DirectiveReport } from '@/core/reports/schema';

import { useRecordList, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';
import { sortRecords, type SortedRecords } from './sortedRecords';

export const reportStore = createRecordStore({
  name: 'reports',
  schemaVersion: 1,
  schema: reportSchema,
  shrinkValue: shortenApplicability,
});

/** The last edited report is first. */
export function useReports(): SortedRecords<DirectiveReport> {
  // Otherwise a covered screen would read every report again after each edit of one.
  const query = useRecordList(reportStore, { subscribed: useIsFocused() });
  return sortRecords(query, ({ updatedAt }) => updatedAt);
}

export type ReportEdit = (report: DirectiveReport) => DirectiveReport;

type ReportWriter = {
  saveReport: (report: DirectiveReport, onSaved?: () => void) => void;
  editReport: (reportId: string, edit: ReportEdit, onSaved?: () => void) => void;
  deleteReport: (reportId: string) => void;
  isWriting: boolean;
};

/** A callback runs only after its write has succeeded. A failed write shows a toast. */
export function useReportWriter(): ReportWriter {
  const { mutate, isPending } = useUpdateRecord(reportStore);
  return {
    saveReport: (report, onSaved) =>
      mutate({ id: report.id, update: () => report }, { onSuccess: () => onSaved?.() }),
    editReport: (id, edit, onSaved) =>
      mutate(
        {
          id,
          update: (report) => report && { ...edit(report), updatedAt: new Date().toISOString() },
        },
        { onSuccess: () => onSaved?.() },
      ),
    deleteReport: (id) => mutate({ id, update: () => null }),
    isWriting: isPending,
  };
}
