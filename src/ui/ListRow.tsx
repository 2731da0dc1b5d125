import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing, useColors, type ColorRole } from './theme';
import { Touchable } from './Touchable';
import type { TextVariant } from './typography';

type RowTextProps = {
  title: ReactNode;
  subtitle?: string | null;
  titleVariant?: TextVariant;
  titleColor?: ColorRole;
};

function RowText({
  title,
  subtitle,
  titleVariant = 'bodyStrong',
  titleColor,
}: RowTextProps): ReactNode {
  return (
    <Column fill>
      <Text variant={titleVariant} color={titleColor}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

type ListRowProps = RowTextProps & {
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set to false where `onPress` acts without opening a screen. */
  hasChevron?: boolean;
};

export function ListRow({
  leading,
  trailing,
  onPress,
  hasChevron = true,
  ...textProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <RowText {...textProps} />
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

type ActionRowProps = Action & { isBusy?: boolean };

/** A command that acts without opening a screen. */
export function ActionRow({ label, onPress, isBusy = false }: ActionRowProps): ReactNode {
  const { accent } = useColors();
  return (
    <ListRow
      title={label}
      titleColor="accent"
      trailing={isBusy && <ActivityIndicator color={accent} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function NoteRow({ text }: { text: string }): ReactNode {
  return <ListRow title={text} titleVariant="caption" titleColor="textSecondary" />;
}

type ValueRowProps = { label: string; value: string; note?: string | null };

/** A label with its value. A value that does not fit beside the label moves below it. */
export function ValueRow({ label, value, note }: ValueRowProps): ReactNode {
  return (
    <View accessible style={styles.valueRow}>
      <Row wrap justify="space-between" style={styles.valueLine}>
        <Text color="textSecondary" style={styles.wrappingText}>
          {label}
        </Text>
        <Text variant="bodyStrong" style={styles.wrappingText}>
          {value}
        </Text>
      </Row>
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const choiceIcons = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
} as const;

type ChoiceRowProps = RowTextProps & {
  role: keyof typeof choiceIcons;
  isChecked: boolean;
  onPress: () => void;
  trailing?: ReactNode;
};

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  trailing,
  ...textProps
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.row}
    >
      <Icon
        name={choiceIcons[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'accent' : 'muted'}
      />
      <RowText {...textProps} />
      {trailing}
    </Touchable>
  );
}

const rowPadding = {
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
};

const styles = StyleSheet.create({
  row: { ...rowPadding, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  valueRow: { ...rowPadding, gap: 2 },
  valueLine: { columnGap: spacing.lg, rowGap: 2 },
  wrappingText: { flexShrink: 1 },
});
