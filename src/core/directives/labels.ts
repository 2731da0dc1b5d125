import type { DirectiveSummary } from '../api/generated';

export type DirectiveKind = DirectiveSummary['kind'];

export const kindLabels: Record<DirectiveKind, string> = {
  aircraft: 'Aircraft',
  engine: 'Engine',
  propeller: 'Propeller',
  appliance: 'Appliance',
};

export function describeStatus(directive: DirectiveSummary): string {
  const { status, number, supersededBy, isRescissionNotice } = directive;
  if (status === 'current') return 'Current';
  if (status === 'rescinded') return isRescissionNotice ? 'Rescission notice' : 'Rescinded';
  // The FAA lists the directive as historical and gives no reason.
  if (supersededBy === null) return 'Historical';
  // An emergency directive keeps its number when it is published as a final rule.
  return supersededBy === number ? 'Published as final rule' : `Superseded by ${supersededBy}`;
}

export function isInFreeTier({ kind, status }: DirectiveSummary): boolean {
  return kind === 'aircraft' && status === 'current';
}
