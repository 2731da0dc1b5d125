import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AircraftDirectives } from '@/core/api/generated';
import {
  emptyEquipment,
  equipmentSchema,
  type AircraftIdentity,
  type Equipment,
} from '@/core/research/equipment';
import { getAircraftDirectivesOptions } from '@/core/research/queries';

import { useRecord, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';

export const equipmentStore = createRecordStore({
  name: 'equipment',
  schemaVersion: 1,
  schema: equipmentSchema,
});

/** Includes the serial number, because the FAA reassigns tail numbers to other aircraft. */
export function getEquipmentId({ id, serialNumber }: AircraftIdentity): string {
  return serialNumber === null ? id : `${id}/${serialNumber}`;
}

export type AircraftResearch = {
  query: UseQueryResult<AircraftDirectives>;
  equipment: Equipment;
  updateEquipment: (changes: Partial<Equipment>) => void;
};

/** Loads an aircraft's directives for its stored equipment. Waits while `aircraft` is undefined. */
export function useAircraftResearch(aircraft: AircraftIdentity | undefined): AircraftResearch {
  const equipmentId = aircraft ? getEquipmentId(aircraft) : '';
  const record = useRecord(equipmentStore, equipmentId);
  const { mutate } = useUpdateRecord(equipmentStore);
  const equipment = record.data ?? emptyEquipment;
  const query = useQuery<AircraftDirectives>({
    ...getAircraftDirectivesOptions(aircraft?.id ?? '', equipment),
    enabled: aircraft !== undefined && !record.isPending,
    placeholderData: (previous) => (previous?.aircraft.id === aircraft?.id ? previous : undefined),
  });
  return {
    query,
    equipment,
    updateEquipment: (changes) =>
      mutate({
        id: equipmentId,
        update: (storedEquipment) => ({ ...(storedEquipment ?? emptyEquipment), ...changes }),
      }),
  };
}
