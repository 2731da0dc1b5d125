import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryState } from '@/components/QueryState';
import { useEntitlement } from '@/core/accounts/hooks';
import { useTypeDataQuery } from '@/core/catalog/queries';
import { EmptyState } from '@/ui/EmptyState';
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
  const navigation = useNavigation();
  const { isPaid } = useEntitlement();
  if (isPaid) return <UnlockedTypeData aircraftId={route.params.aircraftId} />;
  return (
    <EmptyState
      icon="lock-outline"
      title="Type Data is part of Pro"
      message="See engine limits, weights, fuel and the certification basis from the FAA’s data sheet."
      action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
