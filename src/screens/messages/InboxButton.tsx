import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { appendUnreadCount } from '@/core/messages/format';
import { useUnreadCount } from '@/core/messages/queries';
import { IconButton } from '@/ui/IconButton';

import { UnreadBadge } from './UnreadBadge';

export function InboxButton(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="message-outline"
        label={appendUnreadCount('Messages', unreadCount)}
        onPress={() => navigation.navigate('Threads')}
      />
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 2, right: 0 } });
