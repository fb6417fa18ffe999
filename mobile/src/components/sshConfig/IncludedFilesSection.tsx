import { usePickConfigFile } from '../../hooks/usePickConfigFile';
import { useRuntime } from '../../hooks/useRuntime';
import type { IncludedFile } from '../../services/sshConfig/readConfigBlocks';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

const MAX_ROW_COUNT = 20;

interface IncludedFilesSectionProps {
  patterns: string[];
  files: IncludedFile[];
  /** Throws for a file that cannot be read. */
  onAdd(file: IncludedFile): void;
}

export function IncludedFilesSection({ patterns, files, onAdd }: IncludedFilesSectionProps) {
  const { notices } = useRuntime();
  const pickFile = usePickConfigFile();
  if (patterns.length === 0) return null;

  async function addFile(pattern: string) {
    const file = await pickFile();
    if (file) onAdd({ ...file, pattern });
  }

  return (
    <ListSection
      title="Included files"
      footer="Send these files to this device too. A line with * can take several."
    >
      {patterns.slice(0, MAX_ROW_COUNT).map((pattern) => {
        const names = files.filter((file) => file.pattern === pattern).map(({ name }) => name);
        return (
          <ListRow
            key={pattern}
            icon="file-plus"
            title={`Add ${pattern}`}
            subtitle={names.length > 0 ? `Added ${names.join(', ')}` : 'Not added'}
            accessory={names.length > 0 ? <Icon name="check" tone="success" /> : undefined}
            onPress={() => addFile(pattern).catch(notices.showError)}
          />
        );
      })}
    </ListSection>
  );
}
