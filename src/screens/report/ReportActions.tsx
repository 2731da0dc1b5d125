import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import { getToday } from '@/core/parseDate';
import { createReportDocument } from '@/core/reports/document';
import type { DirectiveReport } from '@/core/reports/schema';
import type { ReportUpdates } from '@/core/reports/updates';
import { useServices } from '@/core/services';
import { useReportWriter } from '@/db/reports';
import { Button } from '@/ui/Button';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column, Row } from '@/ui/Stack';
import { useShowToast } from '@/ui/Toast';

type ReportActionsProps = { report: DirectiveReport; updates: ReportUpdates | undefined };

export function ReportActions({ report, updates }: ReportActionsProps): ReactNode {
  const { pdf } = useServices();
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  const showToast = useShowToast();
  const { editReport } = useReportWriter();
  const exportMutation = useMutation({
    mutationFn: () => pdf.sharePdf(createReportDocument(report, getToday(), updates)),
    meta: { failureMessage: 'Couldn’t create the PDF. Try again.' },
  });

  // Each edit is already stored. Save writes the report again and confirms that the write worked.
  function confirmSave(): void {
    editReport(
      report.id,
      (storedReport) => storedReport,
      () => {
        playSuccessHaptic();
        showToast({ message: 'Saved on this device, under Saved → Reports' });
      },
    );
  }

  return (
    <Row gap="sm" align="stretch">
      <Column fill>
        <Button variant="secondary" label="Save" onPress={() => requirePaidTier(confirmSave)} />
      </Column>
      <Column style={styles.exportButton}>
        <Button
          icon={isPaid ? 'export-variant' : 'lock'}
          label="Export PDF"
          isLoading={exportMutation.isPending}
          onPress={() => requirePaidTier(exportMutation.mutate)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ exportButton: { flex: 1.5 } });
