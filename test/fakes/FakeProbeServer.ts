import type { CommandResult, Probe } from '../../mobile/src/services/telemetry/engine/probe';
import { CodedError } from '../../mobile/src/types/errors';
import type { FakeChannel, FakeSshTransport } from './FakeSshTransport';

/** One entry per command. A string is the output of a command that succeeded. */
type ProbeReply = (string | CommandResult)[];

function normalizeResult(result: string | CommandResult): CommandResult {
  return typeof result === 'string' ? { output: result, exitCode: 0 } : result;
}

/** Runs the parser of `probe` on canned output. */
export async function parseReply<Value>(probe: Probe<Value>, ...reply: ProbeReply): Promise<Value> {
  return probe.parse(...reply.map(normalizeResult));
}

export function createHostReply({
  kernel = 'Linux 6.8.0-51-generic',
  tools = 'nvidia-smi\ndocker',
} = {}) {
  const osRelease = 'ID=ubuntu\nVERSION_ID="24.04"';
  return [
    kernel,
    osRelease,
    '64',
    '4096',
    'pid:[4026531836]',
    '',
    '',
    tools,
    '2 1 8:1 / / rw - ext4 /dev/sda1 rw',
  ];
}

/** A row of `nvidia-smi --query-gpu`. */
export function formatGpuRow({
  index = 0,
  util = '97' as string | number,
  memory = '40960, 81920',
  temperature = 68 as string | number,
  throttleBits = '0x0000000000000000',
} = {}): string {
  return `${index}, GPU-${index}, 00000000:0${index}:00.0, ${util}, 40, ${memory}, ${temperature}, N/A, 612.40, 700.00, [N/A], P0, Enabled, Disabled, ${throttleBits}, 570.86.15, NVIDIA H100 80GB HBM3\n`;
}

/** Plays the telemetry shells of a fake server. A probe without a reply exits with 127. */
export class FakeProbeServer {
  /** By probe name. 'hang' never answers. */
  readonly replies: Record<string, ProbeReply | 'hang'> = {
    host: createHostReply(),
    system: [
      'cpu cpu 100 0 100 800 0 0 0 0\nload 1.50 1.20 0.90\nuptime 7200.00\nMemTotal: 67108864\nMemAvailable: 50331648\nSwapTotal: 0\nSwapFree: 0',
    ],
    localDisks: ['/dev/sda1 1000000 400000 600000 40% /'],
    nvidiaSmi: [formatGpuRow(), ''],
    listeners: [''],
    llmProcesses: [''],
    dockerList: [''],
  };
  /** The name of each probe that was started, in order. */
  readonly startedNames: string[] = [];
  maxSessionCount = 10;

  constructor(private readonly transport: FakeSshTransport) {
    transport.onChannel = (channel) => {
      if (channel.request !== 'exec sh') return;
      if (this.getOpenChannels().length >= this.maxSessionCount) {
        throw new CodedError('sessionLimit', 'Fake server is at MaxSessions');
      }
      channel.onInput = (text) => this.answerRequest(channel, text);
    };
  }

  getOpenChannels(): FakeChannel[] {
    return this.transport.channels.filter(
      ({ request, isClosed }) => request === 'exec sh' && !isClosed,
    );
  }

  countStarts(name: string): number {
    return this.startedNames.filter((startedName) => startedName === name).length;
  }

  private answerRequest(channel: FakeChannel, text: string): void {
    const [, marker, name] = /^run_probe (\w+) \d+ "\$script_(\w+)"/m.exec(text) ?? [];
    if (!name) return;
    this.startedNames.push(name);
    const reply = this.replies[name] ?? [{ output: '', exitCode: 127 }];
    if (reply === 'hang') return;
    const frames = reply
      .map(normalizeResult)
      .map(({ output, exitCode }) => `${output}\n${marker} ${exitCode}\n`);
    channel.emitOutput(`\n${marker} begin\n${frames.join('')}${marker} end\n`);
  }
}
