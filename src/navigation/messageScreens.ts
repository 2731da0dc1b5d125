import { ThreadsScreen } from '@/screens/messages/inbox/ThreadsScreen';
import { ThreadScreen } from '@/screens/messages/thread/ThreadScreen';

export const messageScreens = {
  Threads: { screen: ThreadsScreen, linking: 'messages', options: { title: 'Messages' } },
  Thread: {
    screen: ThreadScreen,
    linking: 'messages/:threadId',
    options: { title: 'Conversation' },
  },
};
