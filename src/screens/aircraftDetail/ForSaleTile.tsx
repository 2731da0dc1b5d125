import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AircraftDetail } from '@/core/api/generated';
import { formatCount } from '@/core/format';
import { useListingsQuery } from '@/core/listings/queries';

import { ActionTile } from './ActionTile';

export function ForSaleTile({ aircraft }: { aircraft: AircraftDetail }): ReactNode {
  const navigation = useNavigation();
  const params = { make: aircraft.make, model: aircraft.model };
  // The Classifieds tab makes the same query, so it opens with its first page loaded.
  const { data } = useListingsQuery({ ...params, sort: 'newest' });
  return (
    <ActionTile
      icon="tag-outline"
      title="For Sale"
      subtitle={data ? formatCount(data.totalCount, 'listing') : 'Listings'}
      onPress={() => navigation.navigate('Tabs', { screen: 'Classifieds', params }, { pop: true })}
    />
  );
}
