import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices } from '../../hooks/useSession';
import type { ComposeDraft } from '../../services/terminal/ComposeDraft';
import type { PickedFile } from '../../types/files';
import { MenuSheet } from '../ui/MenuSheet';

interface AttachMenuProps {
  profileId: string;
  draft: ComposeDraft;
  onDismiss(): void;
}

/** Uploads a photo or a file, and adds its path to the draft. */
export function AttachMenu({ profileId, draft, onDismiss }: AttachMenuProps) {
  const { adapters, appLock, notices } = useRuntime();
  const uploader = useSessionServices(profileId)?.attachments;

  async function attachFile(file: PickedFile) {
    const path = await uploader?.uploadFile(file);
    if (path) draft.appendPath(path);
  }
  function attachFiles(pickFiles: () => Promise<PickedFile[]>) {
    appLock
      .runWithoutLocking(pickFiles)
      .then((files) => Promise.all(files.map(attachFile)))
      .catch(notices.showError);
  }

  return (
    <MenuSheet
      title="Attach"
      subtitle="~/.cache/tensorside/attachments"
      onDismiss={onDismiss}
      items={[
        {
          label: 'Photo',
          description: 'As JPEG, without its location',
          icon: 'image',
          onPress: () => attachFiles(() => adapters.pickPhotos({ isMetadataRemoved: true })),
        },
        {
          label: 'File',
          description: 'Unchanged',
          icon: 'file',
          onPress: () => attachFiles(adapters.pickFiles),
        },
      ]}
    />
  );
}
