import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DirectiveFooter } from '@/components/DirectiveFooter';
import { LockedState } from '@/components/LockedState';
import { QueryState } from '@/components/QueryState';
import { getProblem } from '@/core/api/problem';
import { useDirectiveQuery } from '@/core/directives/queries';
import { AddToReportButton } from '@/screens/report/AddToReportButton';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { BottomBar, ScrollScreen } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Row } from '@/ui/Stack';

import { DirectiveSections } from './DirectiveSections';
import { OfficialDocumentButton } from './OfficialDocumentButton';

function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={36} />
      <SkeletonBlock width="80%" height={22} />
      <SkeletonBlock width="35%" height={22} />
      <SkeletonBlock height={140} />
      <SkeletonBlock height={140} />
    </Skeleton>
  );
}

type DirectiveDetailScreenProps = StaticScreenProps<{ directiveId: string }>;

export function DirectiveDetailScreen({ route }: DirectiveDetailScreenProps): ReactNode {
  const query = useDirectiveQuery(route.params.directiveId);
  const isLocked = !query.data && getProblem(query.error).code === 'paid_tier_required';
  return (
    <>
      <ScrollScreen refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        {isLocked ? (
          <LockedState
            title="This directive is part of Pro"
            message="Pro adds engine, propeller, appliance and historical directives."
          />
        ) : (
          <QueryState query={query} skeleton={<DetailSkeleton />}>
            {(directive) => <DirectiveSections directive={directive} />}
          </QueryState>
        )}
      </ScrollScreen>
      <BottomBar>
        {query.data && (
          <Row gap="sm">
            <OfficialDocumentButton documentUrl={query.data.documentUrl} />
            <AddToReportButton directive={query.data} source={query.data} />
          </Row>
        )}
        <DirectiveFooter />
      </BottomBar>
    </>
  );
}
