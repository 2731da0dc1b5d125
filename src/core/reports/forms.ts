import { z } from 'zod';

import { parseTailNumber } from '../aircraft/tailNumber';
import { allowBlank, createParsedSchema, createTextSchema } from '../fieldSchemas';
import { formatDate, formatDecimal, formatNumber } from '../format';
import { getToday, parseDate } from '../parseDate';
import { parseNumber } from '../parseNumber';
import { hasNextDue, openRecord } from './compliance';
import type { ComplianceRecord, DirectiveReport, ReportSection } from './schema';

const MAX_TIME_HR = 200_000;
const MAX_NAME_LENGTH = 120;
const MAX_ENTRY_LENGTH = 1000;
const MAX_NOTES_LENGTH = 20_000;

function parseHours(text: string): number | null {
  const hours = parseNumber(text.replace(/h(ours|rs?)?\.?$/i, ''));
  return hours !== null && hours >= 0 && hours <= MAX_TIME_HR ? hours : null;
}

const hoursSchema = allowBlank(
  createParsedSchema(parseHours, `Enter hours up to ${formatNumber(MAX_TIME_HR)}, such as 4,312.6`),
);
const dateSchema = allowBlank(createParsedSchema(parseDate, 'Enter a date as month/day/year'));

export const detailsFormSchema = z.object({
  title: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a title'),
  tailNumber: allowBlank(
    createParsedSchema(parseTailNumber, 'Enter a US tail number, such as N172AB'),
  ),
  totalTimeHr: hoursSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH),
  isRenumbered: z.boolean(),
});

export const sectionFormSchema = z.object({
  make: createTextSchema(MAX_NAME_LENGTH),
  model: createTextSchema(MAX_NAME_LENGTH),
  serialNumber: createTextSchema(MAX_NAME_LENGTH),
  timeHr: hoursSchema,
  isResearchedByUser: z.boolean(),
});

const complianceFieldsSchema = z
  .object({
    status: z.enum(['open', 'complied', 'not_applicable']),
    reason: createTextSchema(MAX_ENTRY_LENGTH),
    method: createTextSchema(MAX_ENTRY_LENGTH),
    date: dateSchema.refine(
      (date) => date === null || date <= getToday(),
      'This date is in the future',
    ),
    aircraftTimeHr: hoursSchema,
    recurrence: z.enum(['unspecified', 'one_time', 'recurring']),
    nextDueHr: hoursSchema,
    nextDueDate: dateSchema,
  })
  .refine(({ status, reason }) => status !== 'not_applicable' || reason !== '', {
    path: ['reason'],
    message: 'Say why it doesn’t apply',
  })
  // This catches an interval, such as 100, typed in place of the total time at which it ends.
  .refine(
    ({ aircraftTimeHr, nextDueHr }) =>
      aircraftTimeHr === null || nextDueHr === null || nextDueHr > aircraftTimeHr,
    {
      path: ['nextDueHr'],
      message: 'Enter the total time when it’s next due, above the hours at compliance',
    },
  )
  .refine(({ date, nextDueDate }) => date === null || nextDueDate === null || nextDueDate > date, {
    path: ['nextDueDate'],
    message: 'Enter a date after the compliance date',
  });

export type ComplianceFormValues = z.input<typeof complianceFieldsSchema>;

/** An error in a field that the form does not show would block saving with no visible cause. */
function clearHiddenFields(values: ComplianceFormValues): ComplianceFormValues {
  return {
    ...values,
    ...(values.status === 'not_applicable' ? { method: '' } : { reason: '' }),
    ...(!hasNextDue(values) && { nextDueHr: '', nextDueDate: '' }),
  };
}

export const complianceFormSchema = z.transform(clearHiddenFields).pipe(complianceFieldsSchema);

function formatHoursField(hours: number | null): string {
  return hours === null ? '' : formatDecimal(hours);
}

export function getDetailsFormValues({
  title,
  tailNumber,
  totalTimeHr,
  notes,
}: DirectiveReport): z.input<typeof detailsFormSchema> {
  return {
    title,
    tailNumber: tailNumber ?? '',
    totalTimeHr: formatHoursField(totalTimeHr),
    notes,
    isRenumbered: false,
  };
}

export function getSectionFormValues({
  make,
  model,
  serialNumber,
  timeHr,
  isResearchedByUser,
}: ReportSection): z.input<typeof sectionFormSchema> {
  return { make, model, serialNumber, timeHr: formatHoursField(timeHr), isResearchedByUser };
}

export function getComplianceFormValues(record: ComplianceRecord): ComplianceFormValues {
  return {
    ...record,
    date: record.date ? formatDate(record.date) : '',
    aircraftTimeHr: formatHoursField(record.aircraftTimeHr),
    nextDueHr: formatHoursField(record.nextDueHr),
    nextDueDate: record.nextDueDate ? formatDate(record.nextDueDate) : '',
  };
}

/** For several items at once: a field left blank keeps each item's own value. */
export function omitBlankFields(record: ComplianceRecord): Partial<ComplianceRecord> {
  const filledEntries = Object.entries(record).filter(
    ([name, value]) => value !== openRecord[name as keyof ComplianceRecord],
  );
  return { ...Object.fromEntries(filledEntries), status: record.status };
}
