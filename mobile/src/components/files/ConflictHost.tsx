import { useState } from 'react';

import { useHourCycle } from '../../hooks/useHourCycle';
import { useFileConflictStore } from '../../hooks/useStores';
import { REMOTE_HOME_PATH } from '../../services/files/paths';
import { formatDate, formatTime } from '../../services/formatDates';
import { formatBytes } from '../../services/formatValues';
import { getConflictKind } from '../../services/transfers/ConflictResolver';
import type {
  Conflict,
  ConflictAnswer,
  ConflictResolution,
} from '../../services/transfers/transferTypes';
import type { FileStatus } from '../../types/files';
import type { HourCycle } from '../../types/hourCycle';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import type { ButtonProps } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { CheckboxRow } from '../ui/ListRow';

const CONFLICT_MESSAGES = {
  files: 'Replace keeps the old file until the new one is complete.',
  readOnlyFile:
    'The file that is already there is read-only. Replace overwrites it anyway, if your account may.',
  directories: 'Merge adds to the folder, and asks about files that are in both.',
  mixed: 'They are not both files or both folders, so neither can replace the other.',
};

function describeStatus({ kind, size, modifiedAt }: FileStatus, hourCycle: HourCycle): string {
  return [
    kind === 'directory' ? 'Folder' : formatBytes(size),
    ...(modifiedAt > 0
      ? [`${formatDate(modifiedAt)}, ${formatTime(modifiedAt, hourCycle, 'second')}`]
      : []),
  ].join(' · ');
}

function ConflictDialog({
  conflict,
  respond,
}: {
  conflict: Conflict;
  respond(answer: ConflictAnswer): void;
}) {
  const [isAppliedToAll, setIsAppliedToAll] = useState(false);
  const hourCycle = useHourCycle();
  const kind = getConflictKind(conflict);
  const createAction = (
    label: string,
    resolution: ConflictResolution,
    variant: ButtonProps['variant'],
  ): ButtonProps => ({
    label,
    variant,
    onPress: () => respond({ resolution, isAppliedToAll }),
  });
  const skipAction = createAction('Skip', 'skip', 'secondary');
  const replaceActions = {
    files: [createAction('Replace', 'replace', 'destructive')],
    readOnlyFile: [createAction('Replace', 'replace', 'destructive')],
    directories: [createAction('Merge', 'replace', 'primary')],
    mixed: [],
  };

  return (
    <AppDialog
      title={`${conflict.name} already exists`}
      subtitle={
        ['/', REMOTE_HOME_PATH].includes(conflict.destinationDirectory)
          ? undefined
          : conflict.destinationDirectory
      }
      onDismiss={skipAction.onPress}
      actions={[
        skipAction,
        createAction('Keep both', 'keepBoth', 'secondary'),
        ...replaceActions[kind],
      ]}
    >
      <CodeBlock label="Already there" text={describeStatus(conflict.existing, hourCycle)} />
      <CodeBlock label="New" text={describeStatus(conflict.incoming, hourCycle)} />
      <AppText variant="caption" tone={kind === 'readOnlyFile' ? 'warning' : 'muted'}>
        {CONFLICT_MESSAGES[kind]}
      </AppText>
      <CheckboxRow
        isFlush
        title="Apply to all"
        value={isAppliedToAll}
        onChange={setIsAppliedToAll}
      />
    </AppDialog>
  );
}

/** At the root, because a transfer can meet a conflict while another screen is open. */
export function ConflictHost() {
  const request = useFileConflictStore(({ prompts }) => prompts[0]);
  return request ? (
    <ConflictDialog key={request.id} conflict={request.conflict} respond={request.respond} />
  ) : null;
}
