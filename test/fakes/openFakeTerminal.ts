import type { ProfileFields } from '../../mobile/src/types/profile';
import { addProfile, connectProfile, createFakeRuntime } from './createFakeRuntime';

export type FakeTerminal = Awaited<ReturnType<typeof openFakeTerminal>>;

/** A connected runtime on the fake transport, with its first pane and that pane's channel. */
export async function openFakeTerminal(fields: Partial<ProfileFields> = {}) {
  const runtime = await createFakeRuntime();
  const { id: profileId } = await addProfile(runtime, fields);
  const session = await connectProfile(runtime, profileId);
  const transport = runtime.adapters.sshTransport;
  const getShellChannels = () => transport.channels.filter(({ kind }) => kind === 'shell');
  const group = runtime.windows.openPaneGroup(profileId, 'main')!;
  const pane = group.getFocusedPane()!;
  const isRunning = () => pane.shell.store.getState().status === 'running';
  if (!isRunning())
    await new Promise<void>((resolve) =>
      pane.shell.store.subscribe(() => isRunning() && resolve()),
    );
  const channel = getShellChannels()[0]!;
  return { runtime, profileId, session, transport, getShellChannels, group, pane, channel };
}
