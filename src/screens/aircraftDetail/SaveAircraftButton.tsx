import type { ReactNode } from 'react';

import type { AircraftDetail } from '@/core/api/generated';
import { getAircraftIdentity } from '@/core/research/equipment';
import { createSavedAircraft } from '@/core/saved/savedAircraft';
import { useAircraftResearch } from '@/db/equipment';
import { useRecord, useUpdateRecord } from '@/db/recordHooks';
import { savedAircraftStore, useStoreBaseline } from '@/db/savedAircraft';
import { playSuccessHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { useShowToast } from '@/ui/Toast';

export function SaveAircraftButton({ aircraft }: { aircraft: AircraftDetail }): ReactNode {
  const showToast = useShowToast();
  const identity = getAircraftIdentity(aircraft);
  // After a tail number is reassigned, the saved record is of another aircraft.
  const isSaved =
    useRecord(savedAircraftStore, aircraft.id).data?.serialNumber === identity.serialNumber;
  const { mutate } = useUpdateRecord(savedAircraftStore);
  useStoreBaseline(useAircraftResearch(identity).query.data);

  function confirmChange(): void {
    playSuccessHaptic();
    showToast({ message: isSaved ? 'Removed from Saved' : 'Saved on this device' });
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? 'Unsave aircraft' : 'Save aircraft'}
      color="onPrimary"
      onPress={() =>
        mutate(
          {
            id: aircraft.id,
            update: () => (isSaved ? null : createSavedAircraft(aircraft, new Date())),
          },
          { onSuccess: confirmChange },
        )
      }
    />
  );
}
