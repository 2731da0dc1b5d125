import type { ReactNode } from 'react';

import { statusDescriptions, type RegistrationStatus } from '@/core/aircraft/format';
import { Badge } from '@/ui/Badge';

export function RegistrationStatusBadge({ status }: { status: RegistrationStatus }): ReactNode {
  const { label, tone } = statusDescriptions[status];
  return <Badge label={label} tone={tone} />;
}
