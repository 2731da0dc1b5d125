import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SavedAircraftRow } from '@/components/SavedAircraftRow';
import { useAircraftQuery } from '@/core/aircraft/queries';
import { formatCount } from '@/core/format';
import { listNewDirectiveIds, type SavedAircraft } from '@/core/saved/savedAircraft';
import { useAircraftResearch } from '@/db/equipment';
import { savedAircraftStore, useStoreBaseline, useSavedAircraftList } from '@/db/savedAircraft';
import { Badge } from '@/ui/Badge';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';

import { SavedList } from './SavedList';

/** Its two queries also refresh the aircraft's offline copy. */
function AircraftStatus({ aircraft }: { aircraft: SavedAircraft }): ReactNode {
  useAircraftQuery(aircraft.id);
  const { data: directives, isError } = useAircraftResearch(aircraft).query;
  useStoreBaseline(directives);
  if (directives && directives.aircraft.serialNumber !== aircraft.serialNumber) {
    return <Badge tone="danger" label="Serial changed" />;
  }
  const newCount = directives ? listNewDirectiveIds(aircraft, directives).length : 0;
  if (newCount > 0) return <Badge tone="warning" label={formatCount(newCount, 'new directive')} />;
  if (isError || directives?.dataset.state === 'not_loaded') return <Badge label="Not checked" />;
  return <Icon name="chevron-right" color="muted" />;
}

export function SavedAircraftList(): ReactNode {
  const navigation = useNavigation();
  return (
    <SavedList
      store={savedAircraftStore}
      list={useSavedAircraftList()}
      getId={({ id }) => id}
      getName={({ tailNumber, name }) => tailNumber ?? name}
      renderRow={(aircraft) => (
        <SavedAircraftRow aircraft={aircraft} trailing={<AircraftStatus aircraft={aircraft} />} />
      )}
      onOpen={({ id }) => navigation.navigate('AircraftDetail', { aircraftId: id })}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No saved aircraft"
          message="Save an aircraft to keep its specs and directives offline, and to see when a new directive appears."
          action={{
            label: 'Find an aircraft',
            onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
          }}
        />
      }
    />
  );
}
