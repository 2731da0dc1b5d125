import { z } from 'zod';

// The stored format of a report. It is declared apart from the API's types, which can change.

const snapshotSchema = z.object({
  id: z.string(),
  number: z.string(),
  subject: z.string(),
  kind: z.enum(['aircraft', 'engine', 'propeller', 'appliance']),
  status: z.enum(['current', 'superseded', 'rescinded']),
  effectiveDate: z.string().nullable(),
  amendment: z.string().nullable(),
  supersededBy: z.string().nullable(),
  isRecurring: z.boolean(),
  isEmergency: z.boolean(),
  isRescissionNotice: z.boolean(),
  documentUrl: z.string().nullable(),
  contentHash: z.string(),
});

/** The entry that 14 CFR 91.417(a)(2)(v) requires for a directive. Only the user sets it. */
const complianceSchema = z.object({
  status: z.enum(['open', 'complied', 'not_applicable']),
  /** Why the directive does not apply. */
  reason: z.string(),
  method: z.string(),
  date: z.iso.date().nullable(),
  aircraftTimeHr: z.number().nullable(),
  recurrence: z.enum(['unspecified', 'one_time', 'recurring']),
  /** With both limits set, the action is due at whichever comes first. */
  nextDueHr: z.number().nullable(),
  nextDueDate: z.iso.date().nullable(),
});

const itemSchema = z.object({
  directive: snapshotSchema,
  /** Null until the report has been opened online, or if the FAA's data has none. */
  applicability: z.string().nullable(),
  serialMatch: z.enum(['all_serials', 'in_range', 'out_of_range', 'unknown']).nullable(),
  compliance: complianceSchema,
});

const sectionSchema = z.object({
  id: z.string(),
  product: z.enum(['airframe', 'engine', 'propeller', 'appliance']),
  make: z.string(),
  model: z.string(),
  serialNumber: z.string(),
  timeHr: z.number().nullable(),
  /** The product or equipment whose whole directive list the app added. Null if it added none. */
  listedFor: z.string().nullable(),
  /** No directive names the product, so the list is that of the closest models. */
  isApproximate: z.boolean(),
  isResearchedByUser: z.boolean(),
  /** The report was created with this section, so it cannot be removed. */
  isRequired: z.boolean(),
  items: z.array(itemSchema),
  /** Named in the PDF, so that a shortened list does not look complete. */
  removedDirectives: z.array(z.object({ id: z.string(), number: z.string() })),
});

export const reportSchema = z.object({
  id: z.string(),
  title: z.string(),
  tailNumber: z.string().nullable(),
  notes: z.string(),
  totalTimeHr: z.number().nullable(),
  /** The aircraft that is checked for new directives. */
  aircraft: z.object({ id: z.string(), serialNumber: z.string().nullable() }).nullable(),
  /**
   * For a report of single directives, the ids in the aircraft's list at its creation, which are not
   * offered as new. Null if the report holds the whole list.
   */
  baselineIds: z.array(z.string()).nullable(),
  dataset: z.object({
    name: z.enum(['registry', 'directives']),
    state: z.enum(['not_loaded', 'sample', 'outdated', 'current']),
    sourceDate: z.string().nullable(),
    rowCount: z.number(),
  }),
  sections: z.array(sectionSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type DirectiveReport = z.infer<typeof reportSchema>;
export type ReportSection = z.infer<typeof sectionSchema>;
export type ReportItem = z.infer<typeof itemSchema>;
export type ComplianceRecord = z.infer<typeof complianceSchema>;
