import type { ErrorInfo, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useRuntime } from '../../hooks/useRuntime';
import { AppErrorFallback } from './AppErrorFallback';

/** React lists the component that threw first, as "at Name (location)". */
function getComponentName({ componentStack }: ErrorInfo): string | undefined {
  return componentStack?.match(/\w+(?= \()/)?.[0];
}

/** Logs an error thrown while rendering, and offers a way back. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const { diagnosticLog } = useRuntime();
  return (
    <ErrorBoundary
      FallbackComponent={AppErrorFallback}
      onError={(error, info) =>
        diagnosticLog.logError('render', error, { operation: getComponentName(info) })
      }
    >
      {children}
    </ErrorBoundary>
  );
}
