import type { ReactNode } from 'react';

import { ROSE_WIDTH } from '@/components/radar/CompassRose';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/theme';

import { useScopeSize } from './useScopeSize';

export function ScopeSkeleton(): ReactNode {
  const styles = useStyles();
  const diameter = useScopeSize() - 2 * ROSE_WIDTH;
  return (
    <Column style={styles.container}>
      <Skeleton>
        <SkeletonBlock height={MIN_TOUCH_SIZE} />
        <Column
          align="center"
          justify="center"
          style={[styles.scope, { width: diameter, height: diameter }]}
        >
          <Text color="textSecondary">Finding your position…</Text>
        </Column>
      </Skeleton>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingHorizontal: spacing.lg },
  scope: {
    alignSelf: 'center',
    marginTop: ROSE_WIDTH + spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
