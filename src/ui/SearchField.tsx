import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { spacing } from './theme';

type SearchFieldProps = InputProps & {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  return (
    <Input
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear"
              color="muted"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
