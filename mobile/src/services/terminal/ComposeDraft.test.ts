import { closeSessions } from '../../../../test/fakes/createFakeRuntime';
import { openFakeTerminal } from '../../../../test/fakes/openFakeTerminal';

let fake;
const getText = () => fake.group.draft.store.getState().text;

beforeEach(async () => {
  fake = await openFakeTerminal();
  fake.group.draft.setText('one\ntwo');
});
afterEach(() => closeSessions(fake.runtime));

test('brackets the text and presses Enter after it', async () => {
  fake.channel.emitOutput('\x1b[?2004h');
  await fake.group.draft.sendTo(fake.pane);
  expect(fake.channel.input).toBe('\x1b[200~one\rtwo\x1b[201~\r');
});

test('keeps the text when there is no connection', async () => {
  fake.session.disconnect();
  await expect(fake.group.draft.sendTo(fake.pane)).rejects.toMatchObject({ code: 'shellNotReady' });
  expect(getText()).toBe('one\ntwo');
});

test('gets text back that the server never confirmed', async () => {
  jest.spyOn(fake.session.getConnection(), 'ping').mockReturnValue(new Promise(() => {}));
  const sending = fake.group.draft.sendTo(fake.pane);
  expect(getText()).toBe('');
  fake.session.disconnect();
  await sending;
  expect(getText()).toBe('one\ntwo');
});

test('asks before Insert would run a line', () => {
  void fake.group.draft.insertInto(fake.pane);
  expect(fake.runtime.prompts.store.getState().prompts).toHaveLength(1);
  expect(fake.channel.input).toBe('');
});
