import type { DisposableStore } from '../../services/DisposableStore';
import type { ServerSession } from '../../services/sessions/ServerSession';
import { AttachmentUploader } from '../../services/terminal/AttachmentUploader';
import { TransferQueue } from '../../services/transfers/TransferQueue';
import type { PlatformAdapters } from '../../types/adapters';
import type { FileConflictStore } from '../fileConflictStore';
import type { FileWorkspace } from './createFileWorkspace';

/** `disposables` owns the result. */
export function createAttachmentUploader(
  session: ServerSession,
  { stagingAreas }: FileWorkspace,
  { adapters, fileConflicts }: { adapters: PlatformAdapters; fileConflicts: FileConflictStore },
  disposables: DisposableStore,
): AttachmentUploader {
  const transferQueue = disposables.add(
    new TransferQueue({
      session,
      stagingAreas,
      createSha256: adapters.createSha256,
      requestConflictAnswer: fileConflicts.requestAnswer,
      onFinished: () => {},
    }),
  );
  const uploader = new AttachmentUploader(session, stagingAreas.local, transferQueue);
  disposables.addSubscription(
    session.addWorkCheck(() => uploader.store.getState().files.length > 0),
  );
  return uploader;
}
