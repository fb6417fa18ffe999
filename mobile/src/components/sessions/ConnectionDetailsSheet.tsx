import * as Clipboard from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import {
  formatAttempt,
  type AttemptDescription,
  type StepDescription,
} from '../../services/diagnostics/describeAttempt';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

function StepRow({ title, address, duration, hasFailed }: StepDescription) {
  return (
    <Row
      accessible
      aria-label={`${title}, ${address}, ${hasFailed ? 'failed after' : 'took'} ${duration}`}
      gap="md"
      style={styles.step}
    >
      <Icon name={hasFailed ? 'x-circle' : 'check-circle'} tone={hasFailed ? 'error' : 'success'} />
      <Column isFlexible>
        <AppText isBold={hasFailed}>{title}</AppText>
        <AppText variant="micro" tone="muted" isMonospace>
          {address}
        </AppText>
      </Column>
      <AppText variant="caption" tone="muted">
        {duration}
      </AppText>
    </Row>
  );
}

interface ConnectionDetailsSheetProps {
  attempt: AttemptDescription;
  onDismiss(): void;
}

export function ConnectionDetailsSheet({ attempt, onDismiss }: ConnectionDetailsSheetProps) {
  const { notices } = useRuntime();

  async function copyDetails() {
    await Clipboard.setStringAsync(formatAttempt(attempt));
    notices.showNotice({ text: 'Details copied', tone: 'success' });
  }

  return (
    <BottomSheet
      title="Connection details"
      dismissLabel="Close"
      onDismiss={onDismiss}
      footer={
        <Button
          label="Copy details"
          icon="copy"
          onPress={() => copyDetails().catch(notices.showError)}
        />
      }
    >
      {attempt.steps.map((step, index) => (
        <StepRow key={index} {...step} />
      ))}
      <CodeBlock label="Cause" labelTone="error" text={attempt.cause} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: space.xs },
});
