import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { QueryState } from '@/components/QueryState';
import { useAircraftQuery } from '@/core/aircraft/queries';
import { useStoreRecentLookup } from '@/db/recentLookups';
import { Hero } from '@/ui/Hero';
import { LightStatusBar } from '@/ui/LightStatusBar';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { useContentPadding } from '@/ui/Screen';
import { ListSkeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { createStyles, spacing } from '@/ui/theme';
import { useHeaderRight } from '@/ui/useHeaderRight';

import { AircraftHero } from './AircraftHero';
import { AircraftSections } from './AircraftSections';
import { SaveAircraftButton } from './SaveAircraftButton';

function HeroSkeleton(): ReactNode {
  return (
    <Hero>
      <SkeletonBlock width="40%" height={30} />
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={64} />
    </Hero>
  );
}

export function AircraftDetailScreen({
  route,
}: StaticScreenProps<{ aircraftId: string }>): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const query = useAircraftQuery(route.params.aircraftId);
  useStoreRecentLookup(query.data);
  useHeaderRight(query.data && <SaveAircraftButton aircraft={query.data} />);
  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={query.refetch} style={styles.refreshControl} />}
    >
      <LightStatusBar />
      <View style={styles.overscroll} />
      {query.data && <AircraftHero aircraft={query.data} />}
      {query.isLoading && <HeroSkeleton />}
      <Column gap="lg" style={[contentPadding, styles.sections]}>
        <QueryState query={query} skeleton={<ListSkeleton />}>
          {(aircraft) => <AircraftSections aircraft={aircraft} />}
        </QueryState>
      </Column>
    </ScrollView>
  );
}

const OVERSCROLL_HEIGHT = 1000;

const useStyles = createStyles((colors) => ({
  // Continues the hero upward while iOS bounces past the top.
  overscroll: {
    height: OVERSCROLL_HEIGHT,
    marginTop: -OVERSCROLL_HEIGHT,
    backgroundColor: colors.hero,
  },
  refreshControl: { zIndex: 1 },
  sections: { paddingTop: spacing.lg },
}));
