import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRequirePaidTier } from '@/core/accounts/hooks';
import type { AircraftDirectives, DatasetStatus } from '@/core/api/generated';
import { createAircraftOutline, createEmptyReport } from '@/core/reports/creation';
import { containsDirective, type ListedDirective } from '@/core/reports/sections';
import { useReports } from '@/db/reports';
import { IconButton } from '@/ui/IconButton';

type AddToReportButtonProps = {
  directive: ListedDirective;
  /** The response that listed the directive. An aircraft's list fills in a new report's header. */
  source: AircraftDirectives | { dataset: DatasetStatus };
};

/** Shows a check mark if the last edited report, of this aircraft if there is one, has the directive. */
export function AddToReportButton({ directive, source }: AddToReportButtonProps): ReactNode {
  const navigation = useNavigation();
  const requirePaidTier = useRequirePaidTier();
  const isAircraftList = 'aircraft' in source;
  const latestReport = useReports().records.find(
    ({ tailNumber }) => !isAircraftList || tailNumber === source.aircraft.tailNumber,
  );
  const isAdded = latestReport !== undefined && containsDirective(latestReport, directive.id);

  function chooseReport(): void {
    const newReport = isAircraftList
      ? createAircraftOutline(source, new Date())
      : createEmptyReport(source.dataset, new Date());
    navigation.navigate('AddToReport', { directive, newReport });
  }

  return (
    <IconButton
      icon={isAdded ? 'check-circle' : 'plus-circle-outline'}
      label={`Add ${directive.number} to ${isAdded ? 'another' : 'a'} report`}
      onPress={() => requirePaidTier(chooseReport)}
    />
  );
}
