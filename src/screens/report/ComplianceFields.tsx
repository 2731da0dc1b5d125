import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { formatDate } from '@/core/format';
import { getToday } from '@/core/parseDate';
import { formatHours, hasNextDue } from '@/core/reports/compliance';
import {
  complianceFormSchema,
  getComplianceFormValues,
  type ComplianceFormValues,
} from '@/core/reports/forms';
import type { ComplianceRecord } from '@/core/reports/schema';
import { Chip } from '@/ui/Chip';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FormField } from '@/ui/TextField';

type ComplianceForm = UseFormReturn<ComplianceFormValues, unknown, ComplianceRecord>;

const statusSegments = [
  { value: 'open', label: 'Open' },
  { value: 'complied', label: 'Complied' },
  { value: 'not_applicable', label: 'Not applicable' },
];
const recurrenceSegments = [
  { value: 'unspecified', label: 'Not set' },
  { value: 'one_time', label: 'One-time' },
  { value: 'recurring', label: 'Recurring' },
];
const COMMON_REASONS = ['Serial number not affected', 'Model not affected', 'Part not installed'];

const dateFieldProps = {
  fill: true,
  placeholder: 'MM/DD/YYYY',
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
} as const;
const hoursFieldProps = { fill: true, unit: 'h', keyboardType: 'decimal-pad' } as const;

export function useComplianceForm(record: ComplianceRecord): ComplianceForm {
  return useForm({
    resolver: zodResolver(complianceFormSchema),
    defaultValues: getComplianceFormValues(record),
  });
}

type ComplianceFieldsProps = { form: ComplianceForm; totalTimeHr: number | null };

export function ComplianceFields({ form, totalTimeHr }: ComplianceFieldsProps): ReactNode {
  const { control } = form;
  const { value: status, onChange: setStatus } = useController({ control, name: 'status' }).field;
  const { value: recurrence, onChange: setRecurrence } = useController({
    control,
    name: 'recurrence',
  }).field;

  function fillField(name: 'reason' | 'date' | 'aircraftTimeHr', text: string): void {
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SegmentedControl
        label="Status"
        segments={statusSegments}
        value={status}
        onChange={setStatus}
      />
      {status === 'not_applicable' ? (
        <Column gap="xs">
          <FormField control={control} name="reason" label="Reason" multiline />
          <Row wrap gap="xs">
            {COMMON_REASONS.map((reason) => (
              <Chip key={reason} label={reason} onPress={() => fillField('reason', reason)} />
            ))}
          </Row>
        </Column>
      ) : (
        <FormField control={control} name="method" label="Method of compliance" multiline />
      )}
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          <FormField control={control} name="date" label="Date" {...dateFieldProps} />
          <FormField
            control={control}
            name="aircraftTimeHr"
            label="Aircraft hours"
            {...hoursFieldProps}
          />
        </Row>
        <Row wrap gap="xs">
          <Chip label="Today" onPress={() => fillField('date', formatDate(getToday()))} />
          {totalTimeHr !== null && (
            <Chip
              label={`At ${formatHours(totalTimeHr)}`}
              onPress={() => fillField('aircraftTimeHr', String(totalTimeHr))}
            />
          )}
        </Row>
      </Column>
      {status !== 'not_applicable' && (
        <SegmentedControl
          label="Recurrence"
          segments={recurrenceSegments}
          value={recurrence}
          onChange={setRecurrence}
        />
      )}
      {hasNextDue({ status, recurrence }) && (
        <Column gap="xs">
          <Row gap="md" align="flex-start">
            <FormField
              control={control}
              name="nextDueDate"
              label="Next due date"
              {...dateFieldProps}
            />
            <FormField
              control={control}
              name="nextDueHr"
              label="Next due hours"
              {...hoursFieldProps}
            />
          </Row>
          <Text variant="caption" color="textSecondary">
            Hours are the aircraft’s total time. With both set, it’s due at whichever comes first.
          </Text>
        </Column>
      )}
    </>
  );
}
