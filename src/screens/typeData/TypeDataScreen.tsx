import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LockedState } from '@/components/LockedState';
import { QueryState } from '@/components/QueryState';
import { useEntitlement } from '@/core/accounts/hooks';
import { useTypeDataQuery } from '@/core/catalog/queries';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { ScrollScreen } from '@/ui/Screen';
import { ListSkeleton } from '@/ui/Skeleton';

import { TypeDataSections } from './TypeDataSections';

function UnlockedTypeData({ aircraftId }: { aircraftId: string }): ReactNode {
  const query = useTypeDataQuery(aircraftId);
  return (
    <ScrollScreen refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={7} />}>
        {(typeData) => <TypeDataSections typeData={typeData} />}
      </QueryState>
    </ScrollScreen>
  );
}

export function TypeDataScreen({ route }: StaticScreenProps<{ aircraftId: string }>): ReactNode {
  const { isPaid } = useEntitlement();
  if (isPaid) return <UnlockedTypeData aircraftId={route.params.aircraftId} />;
  return (
    <ScrollScreen>
      <LockedState
        title="Type Data is part of Pro"
        message="See engine limits, weights, fuel and the certification basis from the FAA’s data sheet."
      />
    </ScrollScreen>
  );
}
