import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/QueryState';
import { SavedAircraftRow } from '@/components/SavedAircraftRow';
import { searchSavedAircraft } from '@/core/saved/savedAircraft';
import { useSavedAircraftList } from '@/db/savedAircraft';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';

export function OfflineResults({ queryText }: { queryText: string }): ReactNode {
  const navigation = useNavigation();
  const { records, status } = useSavedAircraftList();
  const matches = searchSavedAircraft(records, queryText);
  return (
    <ScrollScreen keyboardDismissMode="on-drag">
      <OfflineBanner message="Searching your saved aircraft only." />
      {matches.length > 0 && (
        <Section title="Saved aircraft">
          <CardList>
            {matches.map((aircraft) => (
              <SavedAircraftRow
                key={aircraft.id}
                aircraft={aircraft}
                onPress={() => navigation.navigate('AircraftDetail', { aircraftId: aircraft.id })}
              />
            ))}
          </CardList>
        </Section>
      )}
      {matches.length === 0 && status !== 'pending' && (
        <EmptyState
          icon="airplane-search"
          title="No saved aircraft match"
          message="The registry is searched as soon as you reconnect."
        />
      )}
    </ScrollScreen>
  );
}
