import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/QueryState';
import type { Airport, AirportList } from '@/core/api/generated';
import { joinFacts } from '@/core/format';
import {
  MAX_AIRPORT_QUERY_LENGTH,
  MIN_AIRPORT_QUERY_LENGTH,
  useAirportsQuery,
} from '@/core/traffic/queries';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { useUpdateRadarSettings } from '@/db/radarSettings';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { SearchField } from '@/ui/SearchField';
import { ListSkeleton } from '@/ui/Skeleton';

/** Finds an airport and saves it as the center of the scope. */
export function AirportSearch({ onSelect }: { onSelect?: () => void }): ReactNode {
  const updateSettings = useUpdateRadarSettings();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useAirportsQuery(searchText);

  function selectAirport(airport: Airport): void {
    updateSettings({ airport });
    onSelect?.();
  }

  function renderResults({ items }: AirportList): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          tone="neutral"
          icon="airport"
          title="No airport found"
          message="Try its identifier, such as PAO or KSFO, or its city."
        />
      );
    }
    return (
      <CardList>
        {items.map((airport) => (
          <ListRow
            key={airport.identifier}
            title={airport.identifier}
            titleVariant="identifier"
            subtitle={joinFacts(airport.name, airport.location)}
            onPress={() => selectAirport(airport)}
          />
        ))}
      </CardList>
    );
  }

  return (
    <>
      <SearchField
        label="Airport"
        placeholder="Airport ID, name or city"
        maxLength={MAX_AIRPORT_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {searchText.length >= MIN_AIRPORT_QUERY_LENGTH && (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {renderResults}
        </QueryState>
      )}
    </>
  );
}
