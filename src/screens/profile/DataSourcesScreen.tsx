import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DatasetNotice } from '@/components/DatasetNotice';
import { QueryState } from '@/components/QueryState';
import { listDatasets, type DatasetStatus } from '@/core/api/generated';
import { describeDataset } from '@/core/datasets';
import { formatCount, joinFacts } from '@/core/format';
import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ListSkeleton } from '@/ui/Skeleton';

import { credits } from './credits';

const labelsByDataset = {
  registry: { title: 'Aircraft registry', icon: 'airplane', recordName: 'registration' },
  directives: {
    title: 'Airworthiness directives',
    icon: 'file-document-outline',
    recordName: 'directive',
  },
} as const;

export function DataSourcesScreen(): ReactNode {
  const datasetsQuery = useQuery({
    queryKey: ['datasets'],
    queryFn: ({ signal }) => listDatasets({ signal }),
    meta: { isCachedOffline: true },
  });
  return (
    <ScrollScreen refreshControl={<PullToRefresh onRefresh={datasetsQuery.refetch} />}>
      <Section title="Last updated">
        <QueryState query={datasetsQuery} skeleton={<ListSkeleton rowCount={2} hasIcons />}>
          {(datasets) => <DatasetList datasets={datasets} />}
        </QueryState>
      </Section>
      <Section title="Credits">
        <CardList>
          {credits.map((credit) => (
            <ListRow key={credit.title} {...credit} />
          ))}
        </CardList>
      </Section>
    </ScrollScreen>
  );
}

function DatasetList({ datasets }: { datasets: DatasetStatus[] }): ReactNode {
  return (
    <>
      <CardList>
        {datasets.map((dataset) => {
          const { title, icon, recordName } = labelsByDataset[dataset.name];
          const subtitle = joinFacts(
            describeDataset(dataset),
            dataset.rowCount > 0 && formatCount(dataset.rowCount, recordName),
          );
          return (
            <ListRow
              key={title}
              leading={<IconTile icon={icon} />}
              title={title}
              subtitle={subtitle}
            />
          );
        })}
      </CardList>
      {datasets.map((dataset) => (
        <DatasetNotice key={dataset.name} dataset={dataset} />
      ))}
    </>
  );
}
