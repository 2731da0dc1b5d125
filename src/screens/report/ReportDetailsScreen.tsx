import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { parseTailNumber } from '@/core/aircraft/tailNumber';
import { updateDetails } from '@/core/reports/editing';
import { detailsFormSchema, getDetailsFormValues } from '@/core/reports/forms';
import type { DirectiveReport } from '@/core/reports/schema';
import { CardList } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ListRow';
import { Row } from '@/ui/Stack';
import { FormField } from '@/ui/TextField';

import { ReportForm } from './ReportForm';
import { ReportLoader } from './ReportLoader';

function DetailsForm({ report }: { report: DirectiveReport }): ReactNode {
  const form = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: getDetailsFormValues(report),
  });
  const { control } = form;
  const renumberedField = useController({ control, name: 'isRenumbered' }).field;
  const typedTailNumber = parseTailNumber(useWatch({ control, name: 'tailNumber' }));
  const hasTailNumberChanged = report.tailNumber !== null && typedTailNumber !== report.tailNumber;
  return (
    <ReportForm
      reportId={report.id}
      form={form}
      applyValues={(stored, { isRenumbered, ...details }) =>
        updateDetails(stored, details, isRenumbered || !hasTailNumberChanged)
      }
    >
      <FormField
        control={control}
        name="title"
        label="Title"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('tailNumber')}
      />
      <Row gap="md" align="flex-start">
        <FormField
          fill
          control={control}
          name="tailNumber"
          label="Tail number"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('totalTimeHr')}
        />
        <FormField
          fill
          control={control}
          name="totalTimeHr"
          label="Total time"
          unit="h"
          keyboardType="decimal-pad"
        />
      </Row>
      {hasTailNumberChanged && (
        <CardList>
          <ChoiceRow
            role="checkbox"
            title="Same aircraft, new tail number"
            subtitle="For a different aircraft, serial numbers are cleared and every section becomes “Not researched”. Compliance records stay, so check each one."
            isChecked={renumberedField.value}
            onPress={() => renumberedField.onChange(!renumberedField.value)}
          />
        </CardList>
      )}
      <FormField
        control={control}
        name="notes"
        label="Notes"
        hint="Printed at the end of the PDF."
        multiline
      />
    </ReportForm>
  );
}

export function ReportDetailsScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactNode {
  return (
    <ReportLoader reportId={route.params.reportId}>
      {(report) => <DetailsForm report={report} />}
    </ReportLoader>
  );
}
