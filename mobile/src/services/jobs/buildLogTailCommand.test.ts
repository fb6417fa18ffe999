import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildLogTailCommand } from './buildLogTailCommand';
import { parseJobOutput } from './parseJobOutput';

const OUT_OF_MEMORY = '\nRuntimeError: CUDA out of memory.\n';

let directory;
beforeEach(() => (directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-log-'))));
afterEach(() => rmSync(directory, { recursive: true }));

function formatRedraws(count) {
  return Array.from(
    { length: count },
    (_value, index) => `\r 10%|█         | ${1000 + index}/10000 [10:00<1:30:00,  1.77it/s]`,
  ).join('');
}

function readLogTail(content) {
  const logPath = path.join(directory, "run one's.log");
  writeFileSync(logPath, content);
  const env = { PATH: process.env.PATH, LC_ALL: 'C' };
  return execFileSync('sh', ['-c', buildLogTailCommand(logPath)], { env, encoding: 'utf8' });
}

test('keeps a Trainer loss that 500 redraws follow, in under 300 bytes', () => {
  const tail = readLogTail(`{'loss': 1.82}\n{'eval_loss': 2.5}\n${formatRedraws(500)}`);
  expect(parseJobOutput(tail, null)).toMatchObject({ loss: '1.82', bar: { step: '1499/10000' } });
  expect(tail.length).toBeLessThan(300);
});

test('keeps the epoch heading of Keras', () => {
  const redraw =
    '\b\b\r\x1b[1m 450/1875\x1b[0m \x1b[32m━━━━\x1b[0m \x1b[1m12s\x1b[0m 8ms/step - loss: 0.25';
  const { bar } = parseJobOutput(readLogTail(`Epoch 2/5\n${redraw.repeat(200)}`), null);
  expect(bar).toMatchObject({ label: 'Epoch 2/5', step: '450/1875' });
});

test('keeps a memory error that a traceback follows', () => {
  const tail = readLogTail(formatRedraws(5) + OUT_OF_MEMORY + '  File "launch.py"\n'.repeat(100));
  expect(parseJobOutput(tail, null).isOutOfMemory).toBe(true);
});

test('keeps the evidence that a job has recovered from a memory error', () => {
  const tail = readLogTail(formatRedraws(5) + OUT_OF_MEMORY + formatRedraws(9));
  expect(parseJobOutput(tail, null).isOutOfMemory).toBe(false);
});
