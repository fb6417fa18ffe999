import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ClosedSessionCallout } from '../components/files/ClosedSessionCallout';
import { TextEditor } from '../components/files/TextEditor';
import { TextPreview } from '../components/files/TextPreview';
import { FileLogViewer } from '../components/logs/FileLogViewer';
import { ChannelWaitBanner } from '../components/sessions/ChannelWaitBanner';
import { ConnectionBanner } from '../components/sessions/ConnectionBanner';
import { SessionEndedView } from '../components/sessions/SessionEndedView';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { LoadingView, StateView } from '../components/ui/StateView';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFileActions } from '../hooks/useFileActions';
import { useFilePreview } from '../hooks/useFilePreview';
import { useSessionServices } from '../hooks/useSession';
import { describeError } from '../services/describeError';
import { getEntryName } from '../services/files/paths';
import type { TextFile } from '../services/files/textFiles';
import { formatDate } from '../services/formatDates';
import { formatBytes } from '../services/formatValues';
import type { FileWorkspace } from '../store/session/createFileWorkspace';
import type { RootStackParams } from '../types/navigation';

function FileViewer({
  workspace,
  isSessionOpen,
  profileId,
  side,
  path,
}: RootStackParams['FileViewer'] & { workspace: FileWorkspace; isSessionOpen: boolean }) {
  const navigation = useAppNavigation();
  const actions = useFileActions(profileId, workspace);
  const staging = workspace.stagingAreas[side];
  const { preview, reloadPreview } = useFilePreview(staging.fileSystem, path);
  const [editedFile, setEditedFile] = useState<TextFile | null>(null);
  const [hasImageError, setHasImageError] = useState(false);
  const name = getEntryName(path);
  const entry = 'status' in preview ? { name, ...preview.status } : null;

  function exportFile() {
    if (!entry) return;
    if (side === 'local') return void actions.shareLocalFile(entry);
    actions.transferEntries(side, [entry]);
    navigation.goBack();
  }

  function finishEditing() {
    setEditedFile(null);
    reloadPreview();
    void workspace.panels[side].reloadEntries();
  }

  const connectionBanner = side === 'remote' && (
    <>
      <ConnectionBanner profileId={profileId} />
      <ChannelWaitBanner profileId={profileId} />
    </>
  );

  if (editedFile) {
    return (
      <TextEditor
        staging={staging}
        path={path}
        originalContent={editedFile.content}
        banner={
          isSessionOpen || side === 'local' ? (
            connectionBanner
          ) : (
            <ClosedSessionCallout profileId={profileId} />
          )
        }
        onSaved={finishEditing}
      />
    );
  }

  if (!isSessionOpen) {
    return (
      <>
        <ScreenHeader title={name} />
        <SessionEndedView message="Connect to the server again to open this file." />
      </>
    );
  }

  const exportAction =
    side === 'local'
      ? ({ label: 'Share', icon: 'share' } as const)
      : ({ label: 'Download', icon: 'download' } as const);

  if (preview.kind === 'log') {
    return (
      <FileLogViewer
        {...{ profileId, side, path }}
        headerActions={<IconButton {...exportAction} onPress={exportFile} />}
        banner={connectionBanner}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={
          entry ? `${formatBytes(entry.size)} · ${formatDate(entry.modifiedAt)}` : undefined
        }
      >
        {preview.kind === 'text' && (
          <IconButton icon="refresh-cw" label="Reload" onPress={reloadPreview} />
        )}
        {preview.kind === 'text' && side === 'remote' && (
          <IconButton
            icon="search"
            label="Search and follow"
            onPress={() =>
              navigation.navigate('LogViewer', { profileId, source: { kind: 'file', path } })
            }
          />
        )}
        {preview.kind === 'text' && preview.file.isEditable && (
          <IconButton icon="edit-2" label="Edit" onPress={() => setEditedFile(preview.file)} />
        )}
        {entry && <IconButton {...exportAction} onPress={exportFile} />}
      </ScreenHeader>
      {connectionBanner}
      {preview.kind === 'loading' && <LoadingView label="Opening the file" />}
      {preview.kind === 'text' && <TextPreview file={preview.file} />}
      {preview.kind === 'image' && !hasImageError && (
        <Image
          alt={name}
          source={{ uri: preview.uri }}
          resizeMode="contain"
          onError={() => setHasImageError(true)}
          style={styles.image}
        />
      )}
      {(preview.kind === 'none' || hasImageError) && (
        <StateView
          icon="file"
          tone="muted"
          title="No preview"
          message="Text files and images up to 25 MB can be shown here."
        >
          <Button {...exportAction} onPress={exportFile} />
        </StateView>
      )}
      {preview.kind === 'error' && (
        <StateView
          icon="alert-triangle"
          tone="error"
          title="Could not open the file"
          message={describeError(preview.error, { feature: 'files' }).message}
        >
          <Button label="Try again" icon="refresh-cw" onPress={reloadPreview} />
        </StateView>
      )}
    </>
  );
}

export function FileViewerScreen({ route }: NativeStackScreenProps<RootStackParams, 'FileViewer'>) {
  const workspace = useSessionServices(route.params.profileId)?.files;
  // Kept after the session closes, so that the editor and its unsaved text stay mounted.
  const [lastWorkspace, setLastWorkspace] = useState(workspace);
  if (workspace && workspace !== lastWorkspace) setLastWorkspace(workspace);
  return (
    <Screen>
      {lastWorkspace && (
        <FileViewer
          workspace={lastWorkspace}
          isSessionOpen={workspace !== undefined}
          {...route.params}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
