import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useSessionServices } from '../../hooks/useSession';
import { formatCount } from '../../services/formatValues';
import type { AttachmentUploader } from '../../services/terminal/AttachmentUploader';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';

function UploadRow({ uploader }: { uploader: AttachmentUploader }) {
  const { files } = useStore(uploader.store);
  const { transfers } = useStore(uploader.transferQueue.store);
  if (files.length === 0) return null;

  const sumBytes = (field: 'byteCount' | 'copiedByteCount') =>
    transfers.reduce((sum, transfer) => sum + transfer[field], 0);
  const byteCount = sumBytes('byteCount');
  const subject = files.length === 1 ? files[0]?.name : formatCount(files.length, 'file');
  const isWaiting = transfers.some(({ status }) => status === 'waiting');
  return (
    <Row style={styles.row}>
      <Column isFlexible gap="xs">
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {isWaiting ? 'Waiting for the connection:' : 'Uploading'} {subject}
        </AppText>
        <ProgressBar
          label="Attachment upload"
          fraction={byteCount > 0 ? sumBytes('copiedByteCount') / byteCount : null}
        />
      </Column>
      <IconButton
        icon="x"
        label="Cancel upload"
        tone="muted"
        size={18}
        onPress={() => uploader.cancelUploads()}
      />
    </Row>
  );
}

export function AttachmentProgress({ profileId }: { profileId: string }) {
  const uploader = useSessionServices(profileId)?.attachments;
  return uploader ? <UploadRow uploader={uploader} /> : null;
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md },
});
