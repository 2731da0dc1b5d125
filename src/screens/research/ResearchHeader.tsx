import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { DatasetNotice } from '@/components/DatasetNotice';
import { QueryBanner, type Query } from '@/components/QueryState';
import { formatAircraftName } from '@/core/aircraft/format';
import type { AircraftDirectives } from '@/core/api/generated';
import { describeDataset } from '@/core/datasets';
import { joinFacts } from '@/core/format';
import { getSegmentLabel, segmentNames } from '@/core/research/messages';
import { PRODUCTS, type Product } from '@/core/research/products';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

// In narrower windows the four segments fit only without these. The list repeats both.
const MIN_WIDTH_FOR_COUNTS = 360;
const MIN_WIDTH_FOR_LOCKS = 390;
const MAX_DIRECTIVE_COUNT_FOR_LOCKS = 99;

type ResearchHeaderProps = {
  directives: AircraftDirectives;
  query: Query<unknown>;
  product: Product;
  onChangeProduct: (product: Product) => void;
};

export function ResearchHeader({
  directives,
  query,
  product,
  onChangeProduct,
}: ResearchHeaderProps): ReactNode {
  const { tailNumber, serialNumber } = directives.aircraft;
  const { width } = useWindowDimensions();
  const hasRoomForLocks =
    width >= MIN_WIDTH_FOR_LOCKS &&
    directives.airframe.directiveCount <= MAX_DIRECTIVE_COUNT_FOR_LOCKS;
  const modelName = formatAircraftName(directives.aircraft);
  return (
    <>
      <Column>
        <Text role="heading" variant={tailNumber ? 'identifierHeading' : 'heading'}>
          {tailNumber ?? modelName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinFacts(
            tailNumber ? modelName : 'Any serial number',
            serialNumber && `S/N ${serialNumber}`,
            describeDataset(directives.dataset),
          )}
        </Text>
      </Column>
      <SegmentedControl
        label="Part of the aircraft"
        value={product}
        onChange={onChangeProduct}
        segments={PRODUCTS.map((value) => ({
          value,
          label:
            width >= MIN_WIDTH_FOR_COUNTS
              ? getSegmentLabel(directives, value)
              : segmentNames[value],
          isLocked: hasRoomForLocks && directives[value].isLocked,
        }))}
      />
      <QueryBanner query={query} />
      <DatasetNotice dataset={directives.dataset} />
    </>
  );
}
