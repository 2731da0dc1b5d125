import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_ZOOM, ZOOM_STEP } from '@/core/scan/zoom';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';
import { createStyles, radius } from '@/ui/theme';

type ZoomControlProps = { zoom: number; onAdjust: (delta: number) => void };

export function ZoomControl({ zoom, onAdjust }: ZoomControlProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.control}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        color="onPrimary"
        disabled={zoom === 0}
        onPress={() => onAdjust(-ZOOM_STEP)}
      />
      <View style={styles.track}>
        <View style={[styles.level, { width: `${(zoom / MAX_ZOOM) * 100}%` }]} />
      </View>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        color="onPrimary"
        disabled={zoom === MAX_ZOOM}
        onPress={() => onAdjust(ZOOM_STEP)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  control: { alignSelf: 'center', borderRadius: radius.pill, backgroundColor: colors.scrim },
  track: { width: 88, borderRadius: radius.pill, backgroundColor: colors.muted },
  level: { minWidth: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.onPrimary },
}));
