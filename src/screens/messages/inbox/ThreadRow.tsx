import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListingThumbnail } from '@/components/ListingPhoto';
import { joinFacts } from '@/core/format';
import { appendUnreadCount, formatInboxTime } from '@/core/messages/format';
import type { InboxRow } from '@/core/messages/inbox';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { UnreadBadge } from '../UnreadBadge';

export function ThreadRow({ thread, preview, hasUnsentMessage }: InboxRow): ReactNode {
  const navigation = useNavigation();
  const { otherUser, unreadCount } = thread;
  const subject = joinFacts(thread.viewerRole === 'seller' && 'Selling', thread.listingTitle);
  const time = formatInboxTime(thread.updatedAt);
  const labelParts = [
    appendUnreadCount(otherUser.displayName, unreadCount),
    subject,
    time,
    preview,
  ];
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Row gap="md" padding="md">
        <ListingThumbnail listing={thread.listing} isCompact />
        <Column fill>
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
              {otherUser.displayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subject}
          </Text>
          <Row gap="sm">
            <Text
              variant={unreadCount > 0 ? 'captionStrong' : 'caption'}
              color={hasUnsentMessage ? 'danger' : 'text'}
              numberOfLines={1}
              style={styles.fill}
            >
              {preview}
            </Text>
            <UnreadBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
