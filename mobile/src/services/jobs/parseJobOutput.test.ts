import { parseJobOutput, selectCommandOutput } from './parseJobOutput';

const TRAINING_BAR = ' 63%|██████▎   | 12600/20000 [6:12:00<3:38:00,  1.77s/it]';
const OUT_OF_MEMORY = 'torch.OutOfMemoryError: CUDA out of memory. Tried to allocate 2.00 GiB.';
const parseLines = (...lines) => parseJobOutput(lines.join('\n'), null);

test.each([
  ['tqdm', TRAINING_BAR, { percent: 63, step: '12600/20000', remainingSeconds: 13_080 }],
  ['tqdm in ASCII', ' 30%|###       | 3/10 [00:03<00:07,  1.00it/s]', { percent: 30 }],
  ['tqdm before its first step', '  0%|    | 0/10 [00:00<?, ?it/s]', { remainingSeconds: null }],
  [
    'tqdm truncated by a narrow pane',
    ' 63%|▋| 12600/20000 [6:12:00<3:38',
    { remainingSeconds: null },
  ],
  [
    'Lightning',
    'Epoch 3:  45%|████▌ | 450/1000 [01:10<01:25,  6.43it/s, v_num=0]',
    { label: 'Epoch 3', remainingSeconds: 85 },
  ],
  [
    'Lightning with Rich',
    'Epoch 3/9  ━━━━━╺━━━━━ 450/1000 0:01:10 • 0:01:25 6.43it/s',
    { label: 'Epoch 3/9', percent: 45, remainingSeconds: 85 },
  ],
  [
    'Keras 2',
    'Epoch 2/5\n 450/1875 [======>.......] - ETA: 1:12 - loss: 0.25',
    { label: 'Epoch 2/5', percent: 24, remainingSeconds: 72 },
  ],
  [
    'Keras 3',
    '\b\b\r\x1b[1m 450/1875\x1b[0m \x1b[32m━━━━\x1b[0m\x1b[37m━━━━━━\x1b[0m \x1b[1m12s\x1b[0m 8ms/step - loss: 0.25',
    { label: 'This epoch', step: '450/1875', remainingSeconds: 12 },
  ],
])('reads the bar of %s', (_name, output, expected) => {
  expect(parseLines(output).bar).toMatchObject(expected);
});

test.each([
  ["{'loss': 1.821, 'grad_norm': 0.9}\n{'eval_loss': 2.5}", '1.821'],
  ["{'loss': '1.821', 'epoch': '0.4'}", '1.821'],
  ['Epoch 3: 45%|█| 45/100 [01:10<01:25, 6.4it/s, train_loss=4.2e-3, val_loss=0.9]', '4.2e-3'],
  [' 45/100 ━━━ 12s 8ms/step - accuracy: 0.9 - loss: 0.25 - val_loss: 0.4', '0.25'],
  [' 45%|█| 45/100 [01:10<01:25, 6.4it/s, loss=4.2', null],
])('reads the training loss of %s', (output, expected) => {
  expect(parseLines(output).loss).toBe(expected);
});

test.each([
  ['plain text', 'Listening on port 8000\nsaved 3/10 files, 30% smaller'],
  ['a download', 'model.bin: 30%|███  | 1.2G/4.0G [00:10<00:23, 120MB/s]'],
  ['a finished bar before other output', 'Loading: 100%|█| 4/4 [00:09<00:00, 2s/it]\nReady'],
])('recognises nothing in %s', (_name, output) => {
  expect(parseLines(output)).toBeNull();
});

test('takes the last redraw of a bar', () => {
  expect(parseLines(`\r 1%|| 200/20000 [05:00<9:00:00, 1s/it]\r${TRAINING_BAR}`).bar.percent).toBe(
    63,
  );
});

test('reads a bar that was redrawn after its own start in a narrow pane', () => {
  expect(parseLines(` 62%|████${TRAINING_BAR}`).bar).toMatchObject({ label: null, percent: 63 });
});

test('prefers the training bar to a nested evaluation bar', () => {
  expect(parseLines(TRAINING_BAR, ' 10%|█ | 5/50 [00:02<00:18, 2it/s]\x1b[A').bar.percent).toBe(63);
});

test('flags a NaN loss', () => {
  expect(parseLines("{'loss': 1.8}", "{'loss': nan}").isLossNan).toBe(true);
});

test('flags an out-of-memory error that a repeated bar follows', () => {
  expect(parseLines(TRAINING_BAR, OUT_OF_MEMORY, TRAINING_BAR).isOutOfMemory).toBe(true);
});

test('clears an out-of-memory error once the job advances', () => {
  const nextBar = TRAINING_BAR.replace('12600', '12601');
  expect(parseLines(TRAINING_BAR, OUT_OF_MEMORY, nextBar).isOutOfMemory).toBe(false);
});

test('ignores the bar and error of a previous run in an appended log', () => {
  expect(parseJobOutput(`${TRAINING_BAR}\n${OUT_OF_MEMORY}\nStarting`, 20)).toBeNull();
});

test('selects only the output after the last prompt of a pane', () => {
  const paneText = `${OUT_OF_MEMORY}\n(llm) ml@train-01:~/llm$ python train.py\nStarting\n\n`;
  expect(selectCommandOutput(paneText, false)).toBe('Starting');
});

test('selects the output before the final prompts for an ended job', () => {
  const paneText = `old\n[ml@gpu llm]$ python train.py\n${OUT_OF_MEMORY}\n[ml@gpu llm]$ \n`;
  expect(selectCommandOutput(paneText, true)).toBe(OUT_OF_MEMORY);
});
