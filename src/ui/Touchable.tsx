import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of every control: has the button role, and dims when pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
