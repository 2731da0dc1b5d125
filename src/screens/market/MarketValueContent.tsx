import type { ReactNode } from 'react';

import type { MarketValue } from '@/core/api/generated';
import { formatCount } from '@/core/format';
import { describeYears } from '@/core/market/format';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { ComparableSection } from './ComparableSection';
import { ValuationSummary } from './ValuationSummary';

type MarketValueContentProps = { value: MarketValue; excludesListing: boolean };

export function MarketValueContent({ value, excludesListing }: MarketValueContentProps): ReactNode {
  const { family } = value;
  const valuation = family ?? value;
  return (
    <Column gap="lg">
      {!value.estimate && <InsufficientDataCard value={value} />}
      {family && (
        <Column>
          <Text role="heading" variant="headline">{`${family.name} family`}</Text>
          <Text variant="caption" color="textSecondary">
            All variants together. They can differ widely in price.
          </Text>
        </Column>
      )}
      <ValuationSummary
        valuation={valuation}
        years={describeYears(value)}
        isFamily={family !== null}
      />
      <ComparableSection
        title={family ? 'Family comparables' : 'Comparables'}
        listings={valuation.comparables}
        totalCount={valuation.comparableCount}
      />
      <ComparableSection
        title="Left out"
        listings={valuation.outliers}
        totalCount={valuation.outlierCount}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        Asking prices on Tailscope, not an appraisal. Sold listings show their last asking price.
        {excludesListing && ' The listing you came from isn’t counted.'}
      </Text>
    </Column>
  );
}

function InsufficientDataCard({ value }: { value: MarketValue }): ReactNode {
  const countText =
    value.comparableCount === 0
      ? 'No comparables'
      : formatCount(value.comparableCount, 'comparable');
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="chart-scatter-plot" tone="neutral" />
        <Column fill>
          <Text variant="heading">Not enough data</Text>
        </Column>
      </Row>
      <Text color="textSecondary">
        {`${countText} found (${describeYears(value)}). A value needs at least 3. `}
        {value.isModelResolved
          ? 'Try a similar model.'
          : 'Check the spelling, or enter the exact model, such as 172N.'}
      </Text>
    </Card>
  );
}

export function MarketValueSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={40} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={200} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={260} />
    </Skeleton>
  );
}
