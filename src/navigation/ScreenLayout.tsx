import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Stack';
import { ToastView } from '@/ui/Toast';

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Column fill justify="center">
      <EmptyState
        tone="danger"
        icon="alert-circle-outline"
        title="This screen couldn’t be shown"
        message="Your saved items are safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Column>
  );
}

/** Wraps every screen. The toast is inside the screen because an iOS modal covers the root view. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <>
      <ErrorBoundary FallbackComponent={RenderFailure}>{children}</ErrorBoundary>
      {isFocused && <ToastView />}
    </>
  );
}
