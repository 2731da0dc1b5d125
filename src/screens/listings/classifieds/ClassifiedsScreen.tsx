import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { TabScreen } from '@/components/TabScreen';
import { useRequireSignIn } from '@/core/accounts/hooks';
import { parseFilters, type ListingFilters, type ListingSort } from '@/core/listings/filters';
import { IconButton } from '@/ui/IconButton';

import { FilterBar } from './FilterBar';
import { ListingResults } from './ListingResults';
import { InboxButton } from '../../messages/InboxButton';

export function ClassifiedsScreen({
  route,
}: StaticScreenProps<ListingFilters | undefined>): ReactNode {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [sort, setSort] = useState<ListingSort>('newest');
  const params = parseFilters(route.params ?? {});
  const hasFilters = Object.values(params).some((value) => value !== undefined);

  function replaceFilters(filters: ListingFilters): void {
    navigation.dispatch(CommonActions.replaceParams(filters));
  }

  function openEditor(): void {
    requireSignIn(() => navigation.navigate('ListingEditor'));
  }

  return (
    <TabScreen
      title="Classifieds"
      actions={
        <>
          <IconButton icon="plus" label="Sell an aircraft" onPress={openEditor} />
          <InboxButton />
        </>
      }
    >
      <FilterBar
        params={params}
        onChange={(changes) => replaceFilters({ ...route.params, ...changes })}
      />
      <ListingResults
        // Other filters or another order start at the top of the list.
        key={JSON.stringify([params, sort])}
        params={params}
        sort={sort}
        onSortChange={setSort}
        emptyAction={
          hasFilters
            ? { label: 'Clear filters', onPress: () => replaceFilters({}) }
            : { label: 'Post the first listing', onPress: openEditor }
        }
      />
    </TabScreen>
  );
}
