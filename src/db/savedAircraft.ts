import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { AircraftDirectives } from '@/core/api/generated';
import {
  listNewDirectiveIds,
  markDirectivesSeen,
  savedAircraftSchema,
  setMissingBaselines,
  type SavedAircraft,
} from '@/core/saved/savedAircraft';

import { useRecord, useRecordList, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';
import { sortRecords, type SortedRecords } from './sortedRecords';

export const savedAircraftStore = createRecordStore({
  name: 'savedAircraft',
  schemaVersion: 1,
  schema: savedAircraftSchema,
});

export function useSavedAircraftList(): SortedRecords<SavedAircraft> {
  return sortRecords(useRecordList(savedAircraftStore), ({ savedAt }) => savedAt);
}

/** Records the first list that loads for a saved aircraft. Later additions to it count as new. */
export function useStoreBaseline(directives: AircraftDirectives | undefined): void {
  const isSaved = Boolean(useRecord(savedAircraftStore, directives?.aircraft.id ?? '').data);
  const { mutate } = useUpdateRecord(savedAircraftStore);
  useEffect(() => {
    if (!directives || !isSaved) return;
    mutate({
      id: directives.aircraft.id,
      update: (saved) => saved && setMissingBaselines(saved, directives),
    });
  }, [directives, isSaved, mutate]);
}

/** Returns a saved aircraft's new directives, and marks them seen when the screen closes. */
export function useNewDirectiveIds(directives: AircraftDirectives): string[] {
  const navigation = useNavigation();
  const savedAircraft = useRecord(savedAircraftStore, directives.aircraft.id).data;
  const { mutate } = useUpdateRecord(savedAircraftStore);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        mutate({
          id: directives.aircraft.id,
          update: (saved) => saved && markDirectivesSeen(saved, directives),
        }),
      ),
    [navigation, directives, mutate],
  );
  return savedAircraft ? listNewDirectiveIds(savedAircraft, directives) : [];
}
