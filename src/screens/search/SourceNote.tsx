import type { ReactNode } from 'react';

import type { DatasetStatus } from '@/core/api/generated';
import { describeDataset } from '@/core/datasets';
import { formatCount, joinFacts } from '@/core/format';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function SourceNote({ dataset }: { dataset: DatasetStatus }): ReactNode {
  return (
    <Column padding="md">
      <Text variant="caption" color="textSecondary" align="center">
        {joinFacts(describeDataset(dataset), formatCount(dataset.rowCount, 'registration'))}
      </Text>
    </Column>
  );
}
