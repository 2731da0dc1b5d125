import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { DirectiveFooter } from '@/components/DirectiveFooter';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { useRequirePaidTier } from '@/core/accounts/hooks';
import type { DirectiveReport } from '@/core/reports/schema';
import { useReportWriter } from '@/db/reports';
import { TextButton } from '@/ui/Button';
import { playSuccessHaptic } from '@/ui/haptics';
import { BottomBar, ScrollScreen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';
import { useHeaderRight } from '@/ui/useHeaderRight';

const discardConfirmation = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved to the report.',
  confirmLabel: 'Discard',
};

type ReportFormProps<Values extends FieldValues, Output> = {
  reportId: string;
  form: UseFormReturn<Values, unknown, Output>;
  applyValues: (report: DirectiveReport, values: Output) => DirectiveReport;
  /** Runs before the write, which it cancels by resolving to false. */
  confirmValues?: (values: Output) => Promise<boolean>;
  children: ReactNode;
};

/** A screen that edits part of a report. It closes only after the write, and asks before discarding. */
export function ReportForm<Values extends FieldValues, Output>({
  reportId,
  form,
  applyValues,
  confirmValues,
  children,
}: ReportFormProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const requirePaidTier = useRequirePaidTier();
  const { editReport, isWriting } = useReportWriter();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  useLeaveConfirmation(isDirty && !isSaved ? discardConfirmation : null);
  useEffect(() => {
    if (!isSaved) return;
    playSuccessHaptic();
    navigation.goBack();
  }, [isSaved, navigation]);

  const submitForm = form.handleSubmit(async (values) => {
    if (confirmValues && !(await confirmValues(values))) return;
    editReport(
      reportId,
      (report) => applyValues(report, values),
      () => setIsSaved(true),
    );
  });
  // In the header, where the keyboard cannot cover it.
  useHeaderRight(
    <Column style={{ paddingHorizontal: spacing.sm }}>
      <TextButton label="Done" disabled={isWriting} onPress={() => requirePaidTier(submitForm)} />
    </Column>,
  );

  return (
    <>
      <ScrollScreen>{children}</ScrollScreen>
      <BottomBar>
        <DirectiveFooter />
      </BottomBar>
    </>
  );
}
