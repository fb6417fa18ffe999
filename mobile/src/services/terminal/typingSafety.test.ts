import { closeSessions } from '../../../../test/fakes/createFakeRuntime';
import { openFakeTerminal } from '../../../../test/fakes/openFakeTerminal';
import { disconnectSession } from '../../store/session/disconnectSession';
import { describeHeldText } from './describeHeldText';
import { PaneInput } from './PaneInput';

describe('the input of a shell that survives a drop', () => {
  let input, sentText, isDelivering;
  const createChannel = () => ({
    write: (data) => (sentText += new TextDecoder().decode(data)),
    confirmDelivery: () => new Promise((resolve) => isDelivering && resolve()),
  });
  const getShownText = () => describeHeldText(input.store.getState(), false);

  async function typeAcrossDrop(textBefore, textDuring) {
    input.writeText(textBefore);
    await Promise.resolve();
    input.detachChannel();
    input.writeText(textDuring);
    input.attachChannel(createChannel(), true);
  }

  beforeEach(() => {
    [input, sentText, isDelivering] = [new PaneInput(), '', true];
    input.attachChannel(createChannel(), false);
  });

  test('continues by itself when every key arrived', async () => {
    await typeAcrossDrop('ls', '');
    input.writeText('\r');
    expect(sentText).toBe('ls\r');
  });

  test('holds later keys behind unsent ones', async () => {
    await typeAcrossDrop('rm -rf ckpt/', 'old');
    input.writeText('\r');
    expect(sentText).toBe('rm -rf ckpt/');
  });

  test('types the held keys on Send', async () => {
    await typeAcrossDrop('rm -rf ckpt/', 'old\r');
    input.sendHeldText();
    expect(sentText).toBe('rm -rf ckpt/old\r');
  });

  test('neither resends uncertain keys nor follows them with Enter', async () => {
    isDelivering = false;
    await typeAcrossDrop('rm -rf ckpt/o', 'ld\r');
    input.sendHeldText();
    expect([sentText, input.store.getState().heldText]).toEqual(['rm -rf ckpt/old', '\r']);
  });

  test('masks text on a line that was not echoed', async () => {
    await typeAcrossDrop('hun', 'ter2\r');
    expect(getShownText()).toBe('••••⏎');
  });

  test('masks only the text after an echoed line', async () => {
    input.writeText('s');
    input.observeOutput('s');
    await typeAcrossDrop('u', 'do ls\rpw');
    expect(getShownText()).toBe('do ls⏎••');
  });
});

describe('a used ordinary shell', () => {
  let fake;
  const getPrompt = () => fake.runtime.prompts.store.getState().prompts[0];

  beforeEach(async () => {
    jest.useFakeTimers();
    fake = await openFakeTerminal();
    fake.pane.sendInput('hun');
  });
  afterEach(() => closeSessions(fake.runtime));

  test('passes nothing of an interrupted line to its successor', async () => {
    fake.transport.dropConnections();
    fake.pane.sendInput('ter');
    await jest.advanceTimersByTimeAsync(1000);
    fake.pane.sendInput('2\r');
    fake.pane.shell.input.discardHeldText();
    fake.pane.sendInput('ls');
    expect(fake.getShellChannels()[1].input).toBe('ls');
  });

  test('keeps a full-screen program on screen while disconnected', () => {
    fake.channel.emitOutput('\x1b[?1049h');
    fake.transport.dropConnections();
    expect(fake.pane.shell.output.tracker.modes.enabledModes).toContain(1049);
  });

  test('keeps its silent connection', async () => {
    fake.transport.reportSilence(60_000);
    await jest.advanceTimersByTimeAsync(0);
    expect(fake.channel.isClosed).toBe(false);
  });

  test('makes Disconnect ask first', async () => {
    const result = disconnectSession(fake.runtime, { id: fake.profileId, name: 'train-01' });
    await jest.advanceTimersByTimeAsync(0);
    getPrompt().respond(null);
    expect([await result, fake.channel.isClosed]).toEqual([false, false]);
  });

  test('outlives the deletion of its server until it exits', async () => {
    await fake.runtime.profiles.deleteProfile(fake.profileId);
    expect(fake.transport.openConnectionCount).toBe(1);
    fake.channel.emitClose(0);
    await jest.advanceTimersByTimeAsync(0);
    expect(fake.transport.openConnectionCount).toBe(0);
  });
});
