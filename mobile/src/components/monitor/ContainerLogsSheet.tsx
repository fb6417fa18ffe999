import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';

import { describeError } from '../../services/describeError';
import { createContainerLogsProbe } from '../../services/telemetry/containers/containerCommands';
import type { Container } from '../../services/telemetry/containers/parseContainers';
import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { CodeBlock } from '../ui/CodeBlock';
import { LoadingView } from '../ui/StateView';

interface ContainerLogsSheetProps {
  telemetry: ServerTelemetry;
  container: Container;
  onDismiss(): void;
}

export function ContainerLogsSheet({ telemetry, container, onDismiss }: ContainerLogsSheetProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [result, setResult] = useState<{ text: string } | { error: unknown } | null>(null);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (!isLoading) return;
    void telemetry.engine
      .runProbe(createContainerLogsProbe(container))
      .then(
        (text) => setResult({ text }),
        (error: unknown) => setResult({ error }),
      )
      .finally(() => setIsLoading(false));
  }, [telemetry, container, isLoading]);

  return (
    <BottomSheet
      title="Recent logs"
      subtitle={container.name}
      dismissLabel="Close"
      onDismiss={onDismiss}
      isScrollable={false}
      footer={
        <Button
          label="Refresh"
          icon="refresh-cw"
          isBusy={isLoading}
          onPress={() => setIsLoading(true)}
        />
      }
    >
      <ScrollView
        ref={scrollView}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        {result === null ? (
          <LoadingView label="Reading logs" />
        ) : 'text' in result ? (
          <CodeBlock text={result.text || 'The container has logged nothing.'} />
        ) : (
          <Callout tone="error" {...describeError(result.error, { feature: 'telemetry' })} />
        )}
      </ScrollView>
    </BottomSheet>
  );
}
