import type { ReactNode } from 'react';

import { AircraftIcon } from '@/components/AircraftIcon';
import { DatasetNotice } from '@/components/DatasetNotice';
import { QueryState } from '@/components/QueryState';
import { usePopularModelsQuery } from '@/core/aircraft/queries';
import { useRecentLookups } from '@/db/recentLookups';
import { CardList } from '@/ui/Card';
import { ActionRow } from '@/ui/ListRow';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ListSkeleton } from '@/ui/Skeleton';
import { useShowToast } from '@/ui/Toast';

import { AircraftRow, ModelRow } from './rows';
import { ScanCard } from './ScanCard';
import { SourceNote } from './SourceNote';

function RecentLookups(): ReactNode {
  const { lookups, setLookups } = useRecentLookups();
  const showToast = useShowToast();
  if (lookups.length === 0) return null;

  function clearLookups(): void {
    setLookups([]);
    showToast({
      message: 'Recent lookups cleared',
      action: { label: 'Undo', onPress: () => setLookups(lookups) },
    });
  }

  return (
    <Section title="Recent">
      <CardList>
        {lookups.map(({ aircraftId, tailNumber, name, configuration }) => (
          <AircraftRow
            key={aircraftId}
            aircraftId={aircraftId}
            leading={<AircraftIcon configuration={configuration} />}
            title={tailNumber ?? name}
            titleVariant={tailNumber ? 'identifier' : 'bodyStrong'}
            subtitle={tailNumber ? name : null}
          />
        ))}
        <ActionRow label="Clear recent lookups" onPress={clearLookups} />
      </CardList>
    </Section>
  );
}

/** The content of the Search tab before a query is typed. */
export function SearchSuggestions(): ReactNode {
  const popularQuery = usePopularModelsQuery();
  return (
    <ScrollScreen
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={popularQuery.refetch} />}
    >
      {popularQuery.data && <DatasetNotice dataset={popularQuery.data.dataset} />}
      <ScanCard />
      <RecentLookups />
      <QueryState query={popularQuery} skeleton={<ListSkeleton hasIcons />}>
        {({ models, dataset }) =>
          models.length > 0 && (
            <Section title="Popular models">
              <CardList>
                {models.map((model) => (
                  <ModelRow key={model.id} model={model} />
                ))}
              </CardList>
              <SourceNote dataset={dataset} />
            </Section>
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
