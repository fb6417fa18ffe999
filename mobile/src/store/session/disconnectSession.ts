import type { ShellActivity } from '../../services/terminal/ServerTerminals';
import { isTransferActive } from '../../services/transfers/transferTypes';
import type { ServerProfile } from '../../types/profile';
import type { ChoiceRequest } from '../../types/prompt';
import type { NoticeStore } from '../noticeStore';
import type { PromptStore } from '../promptStore';
import type { SessionStore } from '../sessionStore';

const isPersistent = ({ shell }: ShellActivity) => shell.store.getState().shellId !== null;

function createRequest(
  name: string,
  busyShells: ShellActivity[],
  isTransferring: boolean,
): ChoiceRequest {
  const canLeave = busyShells.some(isPersistent);
  const programs = new Set(busyShells.flatMap((activity) => activity.programs ?? []));
  const sentences = [
    canLeave &&
      `Programs ${programs.size > 0 ? 'are' : 'may be'} still running. If you leave them, their panes come back when you connect again.`,
    !busyShells.every(isPersistent) &&
      'A shell that ends with the connection is open. Whatever runs in it will end.',
    isTransferring && 'A transfer is still running. Disconnecting cancels it.',
  ];
  return {
    title: `Disconnect from ${name}?`,
    message: sentences.filter(Boolean).join(' '),
    detail: [...programs].join('\n') || undefined,
    choices: canLeave
      ? [
          { id: 'end', label: 'End them', isDestructive: true },
          { id: 'leave', label: 'Leave running' },
        ]
      : [{ id: 'end', label: 'Disconnect', isDestructive: true }],
  };
}

/**
 * Ends a session and its idle shells. It asks first when a program or a transfer is running in any
 * window, and resolves with false if the user cancels. With `isUnattended`, for a notification, it
 * leaves persistent programs running, and asks only before it ends an ordinary shell.
 */
export async function disconnectSession(
  { sessions, prompts }: { sessions: SessionStore; prompts: PromptStore },
  { id, name }: Pick<ServerProfile, 'id' | 'name'>,
  { isUnattended = false } = {},
): Promise<boolean> {
  const services = sessions.getServices(id);
  if (!services) return true;
  const activities = await services.terminals.inspectShells();
  const busyShells = activities.filter(({ programs }) => programs?.length !== 0);
  const isTransferring = services.files.transferQueue.store
    .getState()
    .transfers.some(isTransferActive);
  const needsAnswer = isUnattended
    ? !busyShells.every(isPersistent)
    : busyShells.length > 0 || isTransferring;
  const choiceId = needsAnswer
    ? await prompts.requestChoice(createRequest(name, busyShells, isTransferring))
    : 'leave';
  if (choiceId === null) return false;
  const endedShells = activities.filter(
    (activity) => choiceId === 'end' || !busyShells.includes(activity),
  );
  await services.terminals.endShells(endedShells.map(({ shell }) => shell));
  if (sessions.getServices(id) === services) sessions.closeSession(id);
  return true;
}

/** For a server that another device deleted. The connection stays while a shell depends on it. */
export function closeDeletedSession(
  { sessions, notices }: { sessions: SessionStore; notices: NoticeStore },
  { id, name }: Pick<ServerProfile, 'id' | 'name'>,
): void {
  const shells = sessions.getServices(id)?.terminals.listConnectionBoundShells() ?? [];
  if (shells.length === 0) return sessions.closeSession(id);
  const closeIfUnused = () =>
    shells.some((shell) => shell.isConnectionBound()) || sessions.closeSession(id);
  // Deferred, because a shell changes state inside its session's own update.
  for (const { store } of shells) store.subscribe(() => void Promise.resolve().then(closeIfUnused));
  notices.showNotice({
    text: `${name} was deleted or merged by sync. It stays connected so that its programs keep running.`,
    action: { label: 'Disconnect', onPress: () => sessions.closeSession(id) },
  });
}
