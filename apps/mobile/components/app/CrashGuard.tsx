import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { resumeSession } from '@/stores/session-actions';
import { Breakdown } from './Breakdown';

/** Catches a screen that cannot be drawn. Starting again rereads the queue and drafts from disk. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Breakdown error={error} onRestart={() => resumeSession().then(resetErrorBoundary)} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
