import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Input, type InputProps } from './Input';
import { Column } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type FieldErrorProps = {
  /** Names the field in the screen reader's announcement. */
  label: string;
  error: string | null | undefined;
};

export function FieldError({ label, error }: FieldErrorProps): ReactNode {
  useAnnouncement(error ? `${label}: ${error}` : undefined);
  if (!error) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {error}
    </Text>
  );
}

type TextFieldProps = InputProps & {
  label: string;
  hint?: string;
  error?: string;
  /** Shown after the value, such as "h" or "ft". */
  unit?: string;
  /** Shares a Row's width equally with its siblings. */
  fill?: boolean;
};

export function TextField({ label, hint, error, unit, fill, ...props }: TextFieldProps): ReactNode {
  return (
    <Column gap="xs" fill={fill}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        trailing={unit ? <Text color="textSecondary">{unit}</Text> : null}
        {...props}
      />
      <FieldError label={label} error={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

type FormFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to a react-hook-form field whose value is a string. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
