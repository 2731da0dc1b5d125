import type { ReactNode } from 'react';

import { getProblem } from '@/core/api/problem';
import { useIsOnline } from '@/core/deviceState';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';

/** The part of a TanStack query or infinite query that these components read. */
export type Query<Data> = { data: Data | undefined; error: unknown; refetch: () => unknown };

const OFFLINE_TITLE = "You're offline";

export function OfflineBanner({ message }: { message: string }): ReactNode {
  return <Banner tone="neutral" icon="cloud-off-outline" title={OFFLINE_TITLE} message={message} />;
}

type RetryBannerProps = { title: string; onRetry: () => void };

export function RetryBanner({ title, onRetry }: RetryBannerProps): ReactNode {
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

/** Shown above cached data while the device is offline or the last request failed. */
export function QueryBanner({ query }: { query: Query<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <OfflineBanner message="Showing what was last loaded." />;
  }
  if (!query.error) return null;
  return <RetryBanner title={getProblem(query.error).message} onRetry={query.refetch} />;
}

type QueryPlaceholderProps = { query: Query<unknown>; skeleton: ReactNode };

/** Shown instead of the content while the query has no data: offline, failed or loading. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        tone="neutral"
        icon="cloud-off-outline"
        title={OFFLINE_TITLE}
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (!query.error) return skeleton;
  const { kind, message } = getProblem(query.error);
  if (kind === 'notFound') {
    return (
      <EmptyState tone="neutral" icon="help-circle-outline" title="Not found" message={message} />
    );
  }
  return (
    <EmptyState
      tone="danger"
      icon="alert-circle-outline"
      title="Couldn’t load this"
      message={message}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}

type QueryStateProps<Data> = {
  query: Query<Data>;
  skeleton: ReactNode;
  /** Omit in the header of a virtualized list, which renders the data itself. */
  children?: (data: Data) => ReactNode;
};

/** Renders the loading, offline, error and loaded states of one server query. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <QueryBanner query={query} />
      {children?.(query.data)}
    </>
  );
}
