import type { ReactNode } from 'react';

import type { DirectiveSummary } from '@/core/api/generated';
import { describeStatus } from '@/core/directives/labels';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Stack';

const statusTones = { current: 'success', superseded: 'warning', rescinded: 'neutral' } as const;

const serialBadges = {
  all_serials: { label: 'All serials', tone: 'accent' },
  in_range: { label: 'Serial in range', tone: 'accent' },
  out_of_range: { label: 'Outside serial range', tone: 'neutral' },
  unknown: { label: 'Check serial', tone: 'warning' },
} as const;

export type SerialMatch = keyof typeof serialBadges;

export function DirectiveStatusBadge({ directive }: { directive: DirectiveSummary }): ReactNode {
  return <Badge label={describeStatus(directive)} tone={statusTones[directive.status]} />;
}

export function SerialMatchBadge({ serialMatch }: { serialMatch: SerialMatch }): ReactNode {
  return <Badge {...serialBadges[serialMatch]} />;
}

type DirectiveBadgesProps = {
  directive: DirectiveSummary;
  serialMatch?: SerialMatch;
  /** More badges, shown last. */
  children?: ReactNode;
};

export function DirectiveBadges({
  directive,
  serialMatch,
  children,
}: DirectiveBadgesProps): ReactNode {
  const { status, supersededBy, isEmergency, isRecurring } = directive;
  return (
    <Row wrap gap="xs">
      <DirectiveStatusBadge directive={directive} />
      {isEmergency && <Badge label="Emergency" tone="danger" icon="alert" />}
      {status === 'current' && supersededBy !== null && (
        <Badge label={`See also ${supersededBy}`} tone="warning" />
      )}
      {serialMatch && <SerialMatchBadge serialMatch={serialMatch} />}
      {isRecurring && <Badge label="Recurring" />}
      {children}
    </Row>
  );
}
