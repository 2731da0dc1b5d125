import { omitAbsentFacts, type Fact } from '../catalog/facts';
import { formatDate, formatNumber, joinFacts } from '../format';
import type { ComplianceRecord, DirectiveReport } from './schema';

export type ItemState = ComplianceRecord['status'] | 'overdue';

/** What a due date and due hours are compared with. `today` is YYYY-MM-DD. */
export type DueReference = { today: string; totalTimeHr: number | null };

export const openRecord: ComplianceRecord = {
  status: 'open',
  reason: '',
  method: '',
  date: null,
  aircraftTimeHr: null,
  recurrence: 'unspecified',
  nextDueHr: null,
  nextDueDate: null,
};

export const itemStateLabels: Record<ItemState, string> = {
  complied: 'Complied',
  not_applicable: 'N/A',
  open: 'Open',
  overdue: 'Overdue',
};

/** Tenths, or hundredths where the user recorded them from a tachometer. */
export function formatHours(hours: number): string {
  return `${formatNumber(hours, 2).replace(/0$/, '')} h`;
}

/** Describes the limit that has passed, or returns null if none has. */
function describePassedLimit(
  { status, nextDueHr, nextDueDate }: ComplianceRecord,
  { today, totalTimeHr }: DueReference,
): string | null {
  if (status === 'not_applicable') return null;
  // At the due hours no flight time remains. On the due date, the rest of the day does.
  if (nextDueHr !== null && totalTimeHr !== null && totalTimeHr >= nextDueHr)
    return `Was due at ${formatHours(nextDueHr)}`;
  if (nextDueDate !== null && today > nextDueDate) return `Was due ${formatDate(nextDueDate)}`;
  return null;
}

export function getItemState(record: ComplianceRecord, reference: DueReference): ItemState {
  return describePassedLimit(record, reference) === null ? record.status : 'overdue';
}

export function describeNextDue({ nextDueHr, nextDueDate }: ComplianceRecord): string {
  const limits = [
    nextDueHr !== null && formatHours(nextDueHr),
    nextDueDate !== null && formatDate(nextDueDate),
  ].filter(Boolean);
  return limits.join(' or ') + (limits.length > 1 ? ', whichever comes first' : '');
}

/** Such a record can never become overdue. */
function isNextDueMissing({
  status,
  recurrence,
  nextDueHr,
  nextDueDate,
}: ComplianceRecord): boolean {
  return (
    status === 'complied' &&
    recurrence === 'recurring' &&
    nextDueHr === null &&
    nextDueDate === null
  );
}

/** One line for a list row. Empty if nothing is recorded. */
export function describeCompliance(record: ComplianceRecord, reference: DueReference): string {
  if (record.status === 'not_applicable') return record.reason;
  const nextDue = describeNextDue(record);
  const summary = joinFacts(
    record.date && formatDate(record.date),
    isNextDueMissing(record) && 'Next due not set',
    nextDue ? `Next due ${nextDue}` : record.method,
  );
  return describePassedLimit(record, reference) ?? summary;
}

function listRecords({ sections }: DirectiveReport): ComplianceRecord[] {
  return sections.flatMap(({ items }) => items.map(({ compliance }) => compliance));
}

export function countItemStates(report: DirectiveReport, today: string): Record<ItemState, number> {
  const counts = { complied: 0, not_applicable: 0, open: 0, overdue: 0 };
  for (const record of listRecords(report)) {
    counts[getItemState(record, { today, totalTimeHr: report.totalTimeHr })] += 1;
  }
  return counts;
}

/** Tells whether an item is due by hours while the report has no total time to compare with. */
export function needsTotalTime(report: DirectiveReport): boolean {
  return (
    report.totalTimeHr === null && listRecords(report).some(({ nextDueHr }) => nextDueHr !== null)
  );
}

/** Clears the fields that do not belong to the record's status and recurrence. */
export function normalizeRecord(record: ComplianceRecord): ComplianceRecord {
  const { status, reason, date, aircraftTimeHr } = record;
  if (status === 'not_applicable') return { ...openRecord, status, reason, date, aircraftTimeHr };
  return hasNextDue(record)
    ? { ...record, reason: '' }
    : { ...record, reason: '', nextDueHr: null, nextDueDate: null };
}

/** An open one-time directive can have a due time. A complied one cannot. */
export function hasNextDue({
  status,
  recurrence,
}: Pick<ComplianceRecord, 'status' | 'recurrence'>): boolean {
  return status === 'open' || (status === 'complied' && recurrence !== 'one_time');
}

const recurrenceLabels = { unspecified: null, one_time: 'One-time', recurring: 'Recurring' };

export function listComplianceFacts(record: ComplianceRecord): Fact[] {
  return omitAbsentFacts([
    { label: 'Status', value: itemStateLabels[record.status] },
    { label: 'Reason', value: record.reason },
    { label: 'Method', value: record.method },
    { label: 'Date', value: record.date && formatDate(record.date) },
    {
      label: 'Aircraft hours',
      value: record.aircraftTimeHr === null ? null : formatHours(record.aircraftTimeHr),
    },
    { label: 'Recurrence', value: recurrenceLabels[record.recurrence] },
    { label: 'Next due', value: describeNextDue(record) },
  ]);
}
