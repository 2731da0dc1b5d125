import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import { formatDirection } from '@/core/traffic/heading';
import { createStyles } from '@/ui/theme';
import { fonts } from '@/ui/typography';

// Unlike Text, a TextInput has its content in a prop, which the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type HeadingReadoutProps = {
  rotationDeg: SharedValue<number>;
  /** The sampled heading, for screen readers. */
  headingDeg: number;
};

export function HeadingReadout({ rotationDeg, headingDeg }: HeadingReadoutProps): ReactNode {
  const styles = useStyles();
  const animatedProps = useAnimatedProps(() => {
    const text = `${formatDirection(rotationDeg.get())}°T`;
    return { text, defaultValue: text };
  });
  return (
    <View
      accessible
      role="img"
      aria-label={`Heading ${formatDirection(headingDeg)} true`}
      style={styles.container}
    >
      <AnimatedTextInput
        aria-hidden
        readOnly
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={styles.text}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { pointerEvents: 'none' },
  text: {
    width: 60,
    padding: 0,
    fontFamily: fonts.mono,
    fontSize: 18,
    textAlign: 'center',
    color: colors.text,
  },
}));
