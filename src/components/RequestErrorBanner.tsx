import type { ReactNode } from 'react';

import { getProblem } from '@/core/api/problem';
import { Banner } from '@/ui/Banner';

/** Reports a failed mutation. Renders nothing while `error` is null. */
export function RequestErrorBanner({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return <Banner tone="danger" icon="alert-circle-outline" title={getProblem(error).message} />;
}
