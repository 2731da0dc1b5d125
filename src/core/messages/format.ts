import dayjs from 'dayjs';

import type { ThreadAbuseReportCreate } from '../api/generated';
import { formatCount, formatDate } from '../format';

export const threadAbuseReasonLabels: Record<ThreadAbuseReportCreate['reason'], string> = {
  scam: 'Scam or fraud',
  spam: 'Spam or advertising',
  harassment: 'Harassment or abuse',
  other: 'Something else',
};

export function formatMessageTime(isoTime: string): string {
  return dayjs(isoTime).format('h:mm A');
}

export function formatMessageDay(isoTime: string, now = dayjs()): string {
  const time = dayjs(isoTime);
  if (time.isSame(now, 'day')) return 'Today';
  if (time.isSame(now.subtract(1, 'day'), 'day')) return 'Yesterday';
  return time.isSame(now, 'year') ? time.format('MMM D') : formatDate(isoTime);
}

export function formatInboxTime(isoTime: string, now = dayjs()): string {
  return now.isSame(isoTime, 'day') ? formatMessageTime(isoTime) : formatMessageDay(isoTime, now);
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Builds a screen reader's label, such as "Messages, 2 unread messages". */
export function appendUnreadCount(label: string, unreadCount: number): string {
  return unreadCount > 0 ? `${label}, ${formatCount(unreadCount, 'unread message')}` : label;
}
