import type { ReactNode } from 'react';

import type { DatasetStatus } from '@/core/api/generated';
import { getDatasetWarning } from '@/core/datasets';
import { Banner } from '@/ui/Banner';

/** Warns when a dataset is missing, a sample or out of date. Renders nothing when it is current. */
export function DatasetNotice({ dataset }: { dataset: DatasetStatus }): ReactNode {
  const warning = getDatasetWarning(dataset);
  if (!warning) return null;
  return (
    <Banner
      tone={dataset.state === 'not_loaded' ? 'danger' : 'warning'}
      icon="database-alert-outline"
      {...warning}
    />
  );
}
