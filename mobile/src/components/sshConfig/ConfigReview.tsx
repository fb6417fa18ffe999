import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../hooks/playHaptic';
import { useConfigImport } from '../../hooks/useConfigImport';
import { useRuntime } from '../../hooks/useRuntime';
import { formatCount } from '../../services/formatValues';
import type { SshConfig } from '../../services/sshConfig/parseSshConfig';
import { getKeyName } from '../../services/sshConfig/identityFiles';
import { CONTENT_COLUMN_STYLE, space } from '../../theme/tokens';
import { ImportKeySheet } from '../keys/ImportKeySheet';
import { KeyChoiceSheet } from '../keys/KeyChoiceSheet';
import { ActionBar } from '../ui/ActionBar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Column, Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import { CertificateFileSection } from './CertificateFileSection';
import { ConfigHostRow } from './ConfigHostRow';
import { ConfigWarnings } from './ConfigWarnings';
import { HostOfferRows } from './HostOfferRows';

const MAX_MISSING_KEY_ROW_COUNT = 10;

interface ConfigReviewProps {
  config: SshConfig;
  includedFilesSection: ReactNode;
  onImported(): void;
}

export function ConfigReview({ config, includedFilesSection, onImported }: ConfigReviewProps) {
  const { notices } = useRuntime();
  const selection = useConfigImport(config.hosts);
  const { selectedCount, missingIdentityFiles, isUsernameMissing } = selection;
  const [identityFileToImport, setIdentityFileToImport] = useState<string>();
  const [isChoosingKey, setIsChoosingKey] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  async function importHosts() {
    setHasSubmitted(true);
    if (isUsernameMissing) {
      notices.showNotice({
        text: 'Enter a username at the top for the hosts that have none.',
        tone: 'error',
      });
      return;
    }
    const addedCount = await selection.importHosts();
    playHaptic('success');
    notices.showNotice({ text: `Added ${formatCount(addedCount, 'server')}`, tone: 'success' });
    onImported();
  }

  const header = (
    <Column gap="lg">
      {includedFilesSection}
      {config.warnings.length > 0 && (
        <Callout
          tone="warning"
          message={`${formatCount(config.warnings.length, 'setting')} could not be imported. See the end of this list.`}
        />
      )}
      {selection.hasHostWithoutUsername && (
        <TextField
          label="Username for hosts without one"
          hint="ssh uses the name of your account on your computer."
          error={
            hasSubmitted && isUsernameMissing ? 'Enter the username you sign in with' : undefined
          }
          value={selection.usernameText}
          onChangeText={selection.setUsernameText}
          isMonospace
        />
      )}
      <Row>
        <AppText role="heading" isBold style={styles.count}>
          {formatCount(config.hosts.length, 'host')} found
        </AppText>
        <Button
          label={selectedCount > 0 ? 'Select none' : 'Select all'}
          variant="plain"
          onPress={() => selection.setAllSelected(selectedCount === 0)}
        />
      </Row>
    </Column>
  );
  const footer = (
    <Column gap="xl" style={styles.listFooter}>
      {missingIdentityFiles.length > 0 && (
        <ListSection
          title="Missing keys"
          footer="You can also choose or create a key when you first connect."
        >
          {missingIdentityFiles.slice(0, MAX_MISSING_KEY_ROW_COUNT).map((identityFile) => (
            <ListRow
              key={identityFile}
              icon="key"
              title={`Import ${getKeyName(identityFile)}`}
              subtitle={identityFile}
              isSubtitleMonospace
              onPress={() => setIdentityFileToImport(identityFile)}
            />
          ))}
          <ListRow
            icon="repeat"
            title="Use another key"
            subtitle="One key for all of these hosts"
            onPress={() => setIsChoosingKey(true)}
          />
        </ListSection>
      )}
      <CertificateFileSection keyIds={selection.certificateKeyIds} />
      <ConfigWarnings warnings={config.warnings} />
    </Column>
  );

  return (
    <Column isFlexible>
      <Column isFlexible style={CONTENT_COLUMN_STYLE}>
        <FlashList
          data={selection.entries}
          keyExtractor={({ host }) => host.alias}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => Keyboard.dismiss()}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <ListSection>
                <ConfigHostRow
                  entry={item}
                  onToggle={() => selection.setHostSelected(item.host, !item.isSelected)}
                />
                {item.isSelected &&
                  (item.host.remoteCommand !== null || item.host.forwardsAgent) && (
                    <HostOfferRows
                      host={item.host}
                      offers={selection.getOffers(item.host)}
                      onChange={(offers) => selection.setOffers(item.host, offers)}
                    />
                  )}
              </ListSection>
            </View>
          )}
        />
      </Column>
      <ActionBar>
        <Button
          label={selectedCount > 0 ? `Import ${formatCount(selectedCount, 'host')}` : 'Import'}
          isDisabled={selectedCount === 0}
          onPress={() => importHosts().catch(notices.showError)}
        />
      </ActionBar>
      {isChoosingKey && (
        <KeyChoiceSheet
          selectedKeyId={null}
          onSelect={(key) => selection.assignKey(missingIdentityFiles, key)}
          onDismiss={() => setIsChoosingKey(false)}
        />
      )}
      {identityFileToImport !== undefined && (
        <ImportKeySheet
          keyName={getKeyName(identityFileToImport)}
          onAdded={(key) => selection.assignKey([identityFileToImport], key)}
          onDismiss={() => setIdentityFileToImport(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  count: { flex: 1 },
  item: { paddingTop: space.sm },
  listFooter: { paddingTop: space.xl },
});
