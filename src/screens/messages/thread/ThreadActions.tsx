import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AbuseReportSheet } from '@/components/AbuseReportSheet';
import { reportThread, type ThreadSummary } from '@/core/api/generated';
import { threadAbuseReasonLabels } from '@/core/messages/format';
import { useBlockMutation } from '@/core/messages/queries';
import { useServices } from '@/core/services';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

const ACTIONS_WIDTH = 2 * MIN_TOUCH_SIZE + spacing.lg;

function ParticipantTitle({ thread }: { thread: ThreadSummary }): ReactNode {
  // The title is centered, so the actions' width is reserved on both sides.
  const maxWidth = useWindowDimensions().width - 2 * ACTIONS_WIDTH;
  return (
    <Column accessible role="heading" align="center">
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ maxWidth }}
      >
        {thread.otherUser.displayName}
      </Text>
      <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {thread.viewerRole === 'buyer' ? 'Seller' : 'Buyer'}
      </Text>
    </Column>
  );
}

function BlockButton({ thread }: { thread: ThreadSummary }): ReactNode {
  const { dialogs } = useServices();
  const { mutate: setBlocked } = useBlockMutation(thread.id);
  const label = `Block ${thread.otherUser.displayName}`;

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `${label}?`,
      message: 'Neither of you can message the other, about any listing, until you unblock them.',
      confirmLabel: 'Block',
    });
    if (isConfirmed) setBlocked(true);
  }

  return <IconButton icon="account-cancel-outline" label={label} onPress={confirmBlock} />;
}

/** While mounted, puts the other user's name, Report and Block in the native header. */
export function ThreadActions({ thread }: { thread: ThreadSummary }): ReactNode {
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  useLayoutEffect(() => {
    const actions = (
      <Row>
        <IconButton
          icon="flag-outline"
          label="Report conversation"
          onPress={() => setIsReporting(true)}
        />
        {thread.status !== 'blocked_by_viewer' && <BlockButton thread={thread} />}
      </Row>
    );
    navigation.setOptions({
      headerTitle: () => <ParticipantTitle thread={thread} />,
      headerRight: thread.lastMessage ? () => actions : undefined,
    });
    return () => navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, thread]);

  if (!isReporting) return null;
  return (
    <AbuseReportSheet
      title="Report conversation"
      reasonLabels={threadAbuseReasonLabels}
      sendReport={(report) => reportThread(thread.id, report)}
      onClose={() => setIsReporting(false)}
    />
  );
}
