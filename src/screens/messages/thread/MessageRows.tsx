import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageCreate } from '@/core/api/generated';
import { getProblem } from '@/core/api/problem';
import { joinFacts } from '@/core/format';
import { formatMessageDay, formatMessageTime } from '@/core/messages/format';
import type { SentRow } from '@/core/messages/transcript';
import { useServices } from '@/core/services';
import { TextButton } from '@/ui/Button';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, radius, spacing } from '@/ui/theme';

import { useDeliveryAttempt } from './useMessageDelivery';

type BubbleProps = { variant: 'incoming' | 'outgoing' | 'failed'; sender: string; text: string };

function Bubble({ variant, sender, text }: BubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[variant]]}>
      <Text
        selectable
        aria-label={`${sender}: ${text}`}
        color={variant === 'outgoing' ? 'onPrimary' : 'text'}
      >
        {text}
      </Text>
    </View>
  );
}

type SentMessageProps = { row: SentRow; otherUserName: string };

export function SentMessage({ row, otherUserName }: SentMessageProps): ReactNode {
  const styles = useStyles();
  const { text, sentAt } = row.message;
  return (
    <Column align={row.isOwn ? 'flex-end' : 'flex-start'}>
      {row.isFirstOfDay && (
        <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.day}>
          {formatMessageDay(sentAt)}
        </Text>
      )}
      {row.isOwn ? (
        <Bubble variant="outgoing" sender="You" text={text} />
      ) : (
        <Bubble variant="incoming" sender={otherUserName} text={text} />
      )}
      {row.isLastOfGroup && (
        <Text variant="footnote" color="textSecondary" style={styles.time}>
          {formatMessageTime(sentAt)}
        </Text>
      )}
    </Column>
  );
}

type UnsentMessageProps = { message: MessageCreate; onRetry: () => void; onDelete: () => void };

export function UnsentMessage({ message, onRetry, onDelete }: UnsentMessageProps): ReactNode {
  const styles = useStyles();
  const { dialogs } = useServices();
  const attempt = useDeliveryAttempt(message);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this unsent message?',
      message: 'Its text will be removed from this device.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) onDelete();
  }

  if (attempt && !attempt.error) {
    return (
      <Column align="flex-end">
        <Bubble variant="outgoing" sender="You" text={message.text} />
        <Text variant="footnote" color="textSecondary" style={styles.time}>
          Sending…
        </Text>
      </Column>
    );
  }
  return (
    <Column align="flex-end">
      <Bubble variant="failed" sender="You" text={message.text} />
      <Text role="alert" variant="caption" color="danger" align="right">
        {joinFacts('Not sent', attempt && getProblem(attempt.error).message)}
      </Text>
      <Row gap="xl">
        <TextButton label="Delete" color="textSecondary" onPress={confirmDeletion} />
        <TextButton label="Retry" onPress={onRetry} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  incoming: {
    borderBottomLeftRadius: radius.badge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: {
    borderBottomRightRadius: radius.badge,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  failed: {
    borderBottomRightRadius: radius.badge,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  day: { alignSelf: 'center', paddingTop: spacing.lg, paddingBottom: spacing.md },
  time: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
}));
