import { closeSessions } from '../../../../test/fakes/createFakeRuntime';
import { openFakeTerminal } from '../../../../test/fakes/openFakeTerminal';
import { AttentionScanner } from './AttentionScanner';

describe('AttentionScanner', () => {
  const CASES = [
    ['a bell', 'done\x07', ''],
    ['OSC 9', '\x1b]9;Gr\xc3\xb6\xc3\x9fe ok\x07', 'Größe ok'],
    ['OSC 777', '\x1b]777;notify;Agent;Needs input\x1b\\', 'Agent: Needs input'],
    ['a title', '\x1b]0;ml@host: ~\x07', null],
    ['a progress report', '\x1b]9;4;1;50\x07', null],
    ['a long OSC 52', `\x1b]52;c;${'A'.repeat(3000)}\x07`, null],
  ];

  test.each(CASES)('reads %s', (_name, output, expected) => {
    expect(new AttentionScanner().scanOutput(output)).toBe(expected);
  });

  test.each(CASES)('reads %s byte by byte', (_name, output, expected) => {
    const scanner = new AttentionScanner();
    const messages = [...output].map((byte) => scanner.scanOutput(byte));
    expect(messages.find((message) => message !== null) ?? null).toBe(expected);
  });
});

describe('a bell', () => {
  let fake;
  let events;
  const isMarked = () => fake.pane.shell.attention.store.getState().request !== null;
  beforeEach(async () => {
    fake = await openFakeTerminal();
    events = [];
    fake.runtime.attention.onAttention((event) => events.push(event));
  });
  afterEach(() => closeSessions(fake.runtime));

  test('in a loop raises one event for a hidden pane', () => {
    for (let count = 0; count < 5; count += 1) fake.channel.emitOutput('\x07');
    expect(events).toEqual([{ profileId: fake.profileId, paneId: fake.pane.id, message: '' }]);
  });

  test('marks a pane on screen without an event', () => {
    fake.pane.setVisible(true);
    fake.channel.emitOutput('\x07');
    expect([isMarked(), events]).toEqual([true, []]);
  });

  test('that answers Tab marks nothing', () => {
    fake.pane.sendInput('\t');
    fake.channel.emitOutput('\x07');
    expect(isMarked()).toBe(false);
  });
});
