import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { KEY_DERIVATION_PAGE_HTML } from '../../generated/keyDerivationPage';
import { useRuntime } from '../../hooks/useRuntime';
import { useKeyDerivationStore } from '../../hooks/useStores';
import type { KeyDerivationJob } from '../../services/keys/KeyDerivationQueue';
import { useTheme } from '../../theme/useTheme';
import type { HtmlViewHandle } from '../../types/htmlView';
import type { KeyDerivationMessage } from '../../types/keyDerivation';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';

function KeyDerivationDialog({ job }: { job: KeyDerivationJob }) {
  const { HtmlView } = useRuntime().adapters;
  const { colors } = useTheme();
  const pageRef = useRef<HtmlViewHandle>(null);

  function handleMessage(text: string) {
    const message: KeyDerivationMessage = JSON.parse(text);
    if (message.type === 'ready') pageRef.current?.postMessage(JSON.stringify(job.request));
    else job.finish(message.type === 'derived' ? message.derivedKey : null);
  }

  return (
    <AppDialog
      title="Unlocking key"
      onDismiss={job.cancel}
      actions={[{ label: 'Cancel', variant: 'secondary', onPress: job.cancel }]}
    >
      <Row gap="md">
        <ActivityIndicator color={colors.primary} />
        <AppText tone="muted">Checking the passphrase…</AppText>
      </Row>
      <View aria-hidden style={styles.page}>
        <HtmlView
          ref={pageRef}
          html={KEY_DERIVATION_PAGE_HTML}
          accessibilityLabel="Key derivation"
          backgroundColor={colors.card}
          onMessage={handleMessage}
          onProcessTerminated={() => job.finish(null)}
        />
      </View>
    </AppDialog>
  );
}

/** Runs each queued bcrypt_pbkdf in a WebView, which is discarded along with the passphrase. */
export function KeyDerivationHost() {
  const job = useKeyDerivationStore(({ jobs }) => jobs[0]);
  return job ? <KeyDerivationDialog key={job.id} job={job} /> : null;
}

const styles = StyleSheet.create({
  // iOS throttles a WebView that has no size.
  page: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
