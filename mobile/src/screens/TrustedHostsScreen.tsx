import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { CodeBlock } from '../components/ui/CodeBlock';
import { IconButton } from '../components/ui/IconButton';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { Column, Row } from '../components/ui/Stack';
import { ScreenList } from '../components/ui/ScreenList';
import { StateView } from '../components/ui/StateView';
import { useRuntime } from '../hooks/useRuntime';
import { useTrustedHostStore } from '../hooks/useStores';
import { formatDate } from '../services/formatDates';
import { formatHostAndPort } from '../services/profiles/formatAddress';
import type { TrustedHost } from '../types/trustedHost';

function TrustedHostCard({ trustedHost }: { trustedHost: TrustedHost }) {
  const { trustedHosts, prompts, notices } = useRuntime();
  const { id, jumpChain, keyType, fingerprint, addedAt } = trustedHost;
  const address = formatHostAndPort(trustedHost);

  async function removeTrustedHost() {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Remove ${address}?`,
      message: 'The next connection asks you to check its fingerprint again.',
      detail: fingerprint,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await trustedHosts.removeTrustedHost(id);
  }

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText isBold isMonospace numberOfLines={2}>
            {address}
          </AppText>
          {jumpChain.length > 0 && (
            <AppText variant="caption" tone="muted">
              via {jumpChain.join(', then ')}
            </AppText>
          )}
          <AppText variant="caption" tone="muted">
            Trusted {formatDate(addedAt)}
          </AppText>
        </Column>
        <IconButton
          icon="trash-2"
          label={`Remove ${address}`}
          tone="muted"
          size={18}
          onPress={() => removeTrustedHost().catch(notices.showError)}
        />
      </Row>
      <CodeBlock label={keyType} text={fingerprint} />
    </Card>
  );
}

export function TrustedHostsScreen() {
  const trustedHosts = useTrustedHostStore();
  return (
    <Screen>
      <ScreenHeader title="Trusted hosts" />
      {trustedHosts.length === 0 ? (
        <StateView
          icon="shield"
          title="No trusted hosts yet"
          message="When you first connect to a server and trust its fingerprint, it is listed here."
        />
      ) : (
        <ScreenList
          items={trustedHosts}
          renderItem={(trustedHost) => <TrustedHostCard trustedHost={trustedHost} />}
        />
      )}
    </Screen>
  );
}
