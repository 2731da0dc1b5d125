import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { Row } from './Stack';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useColors, useScheme } from './theme';
import { fonts } from './typography';

export type InputProps = TextInputProps & {
  ref?: Ref<TextInputInstance>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
};

/** A framed text input without a label. Forms use TextField. */
export function Input({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="sm"
      style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}
    >
      {leading}
      <TextInput
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multilineInput, style]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
