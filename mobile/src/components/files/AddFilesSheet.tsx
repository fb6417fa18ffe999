import type { FileActions } from '../../hooks/useFileActions';
import { MenuSheet } from '../ui/MenuSheet';

interface AddFilesSheetProps {
  actions: FileActions;
  onChoose(addFiles: () => void): void;
  onDismiss(): void;
}

export function AddFilesSheet({ actions, onChoose, onDismiss }: AddFilesSheetProps) {
  return (
    <MenuSheet
      title="Add to this device’s panel"
      onDismiss={onDismiss}
      items={[
        { label: 'Files', icon: 'file-plus', onPress: () => onChoose(actions.addLocalFiles) },
        {
          label: 'Photos',
          description: 'As JPEG, without their location',
          icon: 'image',
          onPress: () => onChoose(() => actions.addPhotos({ isMetadataRemoved: true })),
        },
        {
          label: 'Original photos',
          description: 'Unchanged, and may include their location',
          icon: 'camera',
          onPress: () => onChoose(() => actions.addPhotos({ isMetadataRemoved: false })),
        },
      ]}
    />
  );
}
