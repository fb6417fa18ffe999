import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { Screen } from '../ui/Screen';
import { StateView } from '../ui/StateView';

export function AppErrorFallback({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <StateView
        icon="alert-octagon"
        tone="error"
        title="This screen stopped working"
        message="Your connections are still open and your data is safe."
      >
        <CodeBlock text={String(error)} />
        <Button label="Back to Sessions" onPress={resetErrorBoundary} />
      </StateView>
    </Screen>
  );
}
