import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DirectiveFooter } from '@/components/DirectiveFooter';
import { QueryPlaceholder } from '@/components/QueryState';
import { useAircraftQuery } from '@/core/aircraft/queries';
import { getAircraftIdentity } from '@/core/research/equipment';
import { PRODUCTS, type Product } from '@/core/research/products';
import { useAircraftResearch } from '@/db/equipment';
import { BuildReportButton } from '@/screens/report/BuildReportButton';
import { BottomBar, ScrollScreen } from '@/ui/Screen';
import { ListSkeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { MIN_TOUCH_SIZE } from '@/ui/theme';

import { ResearchList } from './ResearchList';

function ResearchSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <SkeletonBlock width="35%" height={24} />
        <SkeletonBlock width="80%" />
      </Column>
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
      <ListSkeleton rowCount={6} />
    </Column>
  );
}

export function AircraftDirectivesScreen({
  route,
}: StaticScreenProps<{ aircraftId: string; product?: Product }>): ReactNode {
  const aircraftQuery = useAircraftQuery(route.params.aircraftId);
  const aircraft = aircraftQuery.data;
  const research = useAircraftResearch(aircraft && getAircraftIdentity(aircraft));
  const directives = research.query.data;
  return (
    <Column fill>
      {directives ? (
        <ResearchList
          directives={directives}
          research={research}
          initialProduct={
            PRODUCTS.find((product) => product === route.params.product) ?? 'airframe'
          }
        />
      ) : (
        <ScrollScreen>
          <QueryPlaceholder
            query={aircraft ? research.query : aircraftQuery}
            skeleton={<ResearchSkeleton />}
          />
        </ScrollScreen>
      )}
      <BottomBar>
        {directives && directives.dataset.state !== 'not_loaded' && (
          <BuildReportButton
            directives={directives}
            equipment={research.equipment}
            isPlaceholder={research.query.isPlaceholderData}
          />
        )}
        <DirectiveFooter />
      </BottomBar>
    </Column>
  );
}
