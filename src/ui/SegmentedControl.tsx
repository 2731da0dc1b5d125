import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, radius } from './theme';
import { Touchable } from './Touchable';
import { COMPACT_FONT_SCALE } from './typography';

export type Segment<Value> = { value: Value; label: string; isLocked?: boolean };

type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Scrolls horizontally when its labels do not fit, so that none is truncated. */
export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.isLocked ? `${segment.label}, locked` : segment.label}
            onPress={() => {
              playSelectionHaptic();
              onChange(segment.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {segment.label}
            </Text>
            {segment.isLocked && <Icon name="lock" size={12} color="textSecondary" />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radius.control, backgroundColor: colors.fill },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 4,
    borderWidth: 3,
    borderColor: colors.fill,
    borderRadius: radius.control,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
