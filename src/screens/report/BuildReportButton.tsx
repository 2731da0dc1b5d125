import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import { listAircraftDirectives, type AircraftDirectives } from '@/core/api/generated';
import { formatNumber } from '@/core/format';
import { createAircraftReport } from '@/core/reports/creation';
import { hasLockedProduct } from '@/core/reports/updates';
import { getEquipmentParams, type Equipment } from '@/core/research/equipment';
import { PRODUCTS } from '@/core/research/products';
import { useReportWriter } from '@/db/reports';
import { Button } from '@/ui/Button';

type BuildReportButtonProps = {
  directives: AircraftDirectives;
  equipment: Equipment;
  /** True while `directives` is still the list for the previous equipment. */
  isPlaceholder: boolean;
};

export function BuildReportButton({
  directives,
  equipment,
  isPlaceholder,
}: BuildReportButtonProps): ReactNode {
  const navigation = useNavigation();
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  const { saveReport, isWriting } = useReportWriter();
  const directiveCount = PRODUCTS.reduce(
    (count, product) => count + directives[product].directiveCount,
    0,
  );
  // Directly after a purchase, the list on screen is still the free one.
  const isIncomplete = isPlaceholder || hasLockedProduct(directives);

  const buildMutation = useMutation({
    mutationFn: async () =>
      isIncomplete
        ? listAircraftDirectives(directives.aircraft.id, getEquipmentParams(equipment))
        : directives,
    meta: { failureMessage: 'Couldn’t load the full list for the report. Check your connection.' },
    onSuccess: (completeDirectives) => {
      const report = createAircraftReport(completeDirectives, new Date());
      saveReport(report, () => navigation.navigate('Report', { reportId: report.id }));
    },
  });

  return (
    <Button
      icon={isPaid ? 'clipboard-check-outline' : 'lock'}
      label={directiveCount > 0 ? `Build report (${formatNumber(directiveCount)})` : 'Build report'}
      isLoading={buildMutation.isPending || isWriting}
      onPress={() => requirePaidTier(buildMutation.mutate)}
    />
  );
}
