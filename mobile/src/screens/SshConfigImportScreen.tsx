import { useState } from 'react';

import { ConfigReview } from '../components/sshConfig/ConfigReview';
import { ConfigSource } from '../components/sshConfig/ConfigSource';
import { IncludedFilesSection } from '../components/sshConfig/IncludedFilesSection';
import { IconButton } from '../components/ui/IconButton';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { useBackButton } from '../hooks/useBackButton';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { parseSshConfig, type SshConfig } from '../services/sshConfig/parseSshConfig';
import type { IncludedFile } from '../services/sshConfig/readConfigBlocks';

interface Review {
  text: string;
  includedFiles: IncludedFile[];
  config: SshConfig;
}

export function SshConfigImportScreen() {
  const [pastedText, setPastedText] = useState('');
  const [review, setReview] = useState<Review | null>(null);
  const leaveScreen = useDiscardGuard(pastedText.trim() !== '');
  const closeReview = () => setReview(null);
  useBackButton(review !== null, closeReview);

  function openReview(text: string, includedFiles: IncludedFile[] = []) {
    setReview({ text, includedFiles, config: parseSshConfig(text, includedFiles) });
  }

  /** A file that is added again replaces its previous text. */
  function addIncludedFile({ text, includedFiles }: Review, file: IncludedFile) {
    const otherFiles = includedFiles.filter(
      ({ pattern, name }) => pattern !== file.pattern || name !== file.name,
    );
    openReview(text, [...otherFiles, file]);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Import ssh_config"
        leading={
          review && <IconButton icon="chevron-left" label="Back" size={24} onPress={closeReview} />
        }
      />
      {review ? (
        <ConfigReview
          config={review.config}
          includedFilesSection={
            <IncludedFilesSection
              patterns={review.config.includePatterns}
              files={review.includedFiles}
              onAdd={(file) => addIncludedFile(review, file)}
            />
          }
          onImported={leaveScreen}
        />
      ) : (
        <ConfigSource pastedText={pastedText} onChangeText={setPastedText} onParsed={openReview} />
      )}
    </Screen>
  );
}
