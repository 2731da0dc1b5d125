import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { CardList } from './Card';
import { Column, Row } from './Stack';
import { radius, useColors } from './theme';

type SkeletonBlockProps = { width?: DimensionValue; height?: number };

export function SkeletonBlock({ width = '100%', height = 14 }: SkeletonBlockProps): ReactNode {
  const borderRadius = height < 32 ? radius.badge : radius.control;
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().fill }} />;
}

/** Groups skeleton blocks and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="lg">
      {children}
    </Column>
  );
}

type ListSkeletonProps = { rowCount?: number; hasIcons?: boolean };

export function ListSkeleton({ rowCount = 5, hasIcons = false }: ListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" padding="lg">
            {hasIcons && <SkeletonBlock width={40} height={40} />}
            <Column fill gap="sm">
              <SkeletonBlock width="45%" />
              <SkeletonBlock width="75%" height={12} />
            </Column>
          </Row>
        ))}
      </CardList>
    </Skeleton>
  );
}
