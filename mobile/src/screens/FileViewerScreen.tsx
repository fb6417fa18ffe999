import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import { ClosedSessionCallout } from '../components/files/ClosedSessionCallout';
import { ImageViewer } from '../components/files/ImageViewer';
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
import { useReconnectEffect } from '../hooks/useReconnectEffect';
import { useRuntime } from '../hooks/useRuntime';
import { useSessionServices } from '../hooks/useSession';
import { describeError } from '../services/describeError';
import { getEntryName, getParentPath } from '../services/files/paths';
import type { ImageFile } from '../services/files/ImageCache';
import { MAX_TEXT_BYTES, type TextFile } from '../services/files/textFiles';
import { formatDate } from '../services/formatDates';
import { formatBytes } from '../services/formatValues';
import type { FileWorkspace } from '../store/session/createFileWorkspace';
import type { RootStackParams } from '../types/navigation';

const READ_ONLY_TEXTS = {
  encoding:
    'This file is not UTF-8 text, and saving would change its other characters. Edit it in the terminal.',
  lineEnds:
    'This file mixes kinds of line ends, and saving would change them. Edit it in the terminal.',
  size: `Only files up to ${formatBytes(MAX_TEXT_BYTES)} can be edited here. Edit this one in the terminal.`,
};

function FileViewer({
  workspace,
  isSessionOpen,
  profileId,
  side,
  path,
}: RootStackParams['FileViewer'] & { workspace: FileWorkspace; isSessionOpen: boolean }) {
  const navigation = useAppNavigation();
  const { notices } = useRuntime();
  const actions = useFileActions(profileId, workspace);
  const staging = workspace.stagingAreas[side];
  const { preview, reloadPreview } = useFilePreview(workspace.panels[side], path);
  useReconnectEffect(profileId, () => preview.kind === 'error' && reloadPreview());
  const [editedFile, setEditedFile] = useState<TextFile | null>(null);
  const name = getEntryName(path);
  const entry = 'status' in preview ? { path, ...preview.status } : null;

  function exportFile({ path: filePath, size, modifiedAt }: ImageFile) {
    if (side === 'local') return void actions.shareLocalFile(filePath);
    void workspace.transferQueue.startTransfer({
      direction: 'download',
      sourceDirectory: getParentPath(filePath),
      entries: [{ name: getEntryName(filePath), kind: 'file', size, modifiedAt, mode: null }],
      destinationDirectory: workspace.panels.local.getDirectory(),
    });
    notices.showNotice({
      text: `Downloading ${getEntryName(filePath)}. Files shows its progress.`,
    });
  }

  function startEditing() {
    if (preview.kind !== 'text')
      return notices.showNotice({ text: READ_ONLY_TEXTS.size, tone: 'error' });
    const { readOnlyReason } = preview.file;
    if (readOnlyReason)
      notices.showNotice({ text: READ_ONLY_TEXTS[readOnlyReason], tone: 'error' });
    else setEditedFile(preview.file);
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

  const renderExportButton = (file: ImageFile) => (
    <IconButton {...exportAction} onPress={() => exportFile(file)} />
  );
  const exportButton = entry?.kind === 'file' && renderExportButton(entry);

  if (preview.kind === 'image') {
    return (
      <ImageViewer
        profileId={profileId}
        source={workspace.imageSources[side]}
        images={preview.images}
        initialPath={path}
        banner={connectionBanner}
        renderActions={renderExportButton}
      />
    );
  }

  if (preview.kind === 'log') {
    return (
      <FileLogViewer
        {...{ profileId, side, path }}
        menuItems={[
          entry?.kind === 'file' && { ...exportAction, onPress: () => exportFile(entry) },
          { label: 'Edit', icon: 'edit-2', onPress: startEditing },
        ]}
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
        {preview.kind === 'text' && (
          <IconButton icon="edit-2" label="Edit" onPress={startEditing} />
        )}
        {exportButton}
      </ScreenHeader>
      {connectionBanner}
      {preview.kind === 'loading' && <LoadingView label="Opening the file" />}
      {preview.kind === 'text' && <TextPreview path={path} file={preview.file} />}
      {preview.kind === 'none' && (
        <StateView
          icon="file"
          tone="muted"
          title="No preview"
          message="This is neither text nor an image, so it cannot be shown or edited here."
        >
          {entry?.kind === 'file' && <Button {...exportAction} onPress={() => exportFile(entry)} />}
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
          key={route.params.path}
          workspace={lastWorkspace}
          isSessionOpen={workspace !== undefined}
          {...route.params}
        />
      )}
    </Screen>
  );
}
