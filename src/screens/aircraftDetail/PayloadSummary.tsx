import type { ReactNode } from 'react';

import type { Payload } from '@/core/catalog/payload';
import { formatNumber } from '@/core/format';
import { ProportionBar } from '@/ui/ProportionBar';
import { Column } from '@/ui/Stack';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';

export function PayloadSummary({ payload }: { payload: Payload }): ReactNode {
  const parts = [
    { label: 'Empty', value: payload.emptyLb, color: 'text' },
    { label: 'Full fuel', value: payload.fuelLb, color: 'accentSoft' },
    { label: 'Payload', value: payload.payloadLb, color: 'accent' },
  ] as const;
  return (
    <Column gap="sm" padding="lg">
      <ProportionBar parts={parts} />
      <StatRow>
        {parts.map(({ label, value }) => (
          <Stat key={label} label={label} value={formatNumber(value)} unit="lb" />
        ))}
      </StatRow>
      <Text variant="footnote" color="textSecondary">
        An estimate at {payload.fuelDensityLbPerGal} lb per gallon. Use the aircraft’s own weight
        and balance.
      </Text>
    </Column>
  );
}
