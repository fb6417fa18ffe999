import { selectCommandOutput } from './output/outputLines';
import { summarizeJobOutput } from './summarizeJobOutput';

const formatBar = (count, total, statistics = '01:00<02:00, 2.00it/s', label = '') =>
  `\r${label}${Math.floor((100 * count) / total)}%|██  | ${count}/${total} [${statistics}]`;
const formatTraceback = (exception, prefix = '') =>
  [
    'Traceback (most recent call last):',
    '  File "train.py", line 7, in <module>',
    '    loss = 0.5',
    exception,
  ]
    .map((line) => `${prefix}${line}\n`)
    .join('');

test.each([
  ['step 20/6000 | loss 4.25 | lr 3.0e-04', 20, 6000, 4.25],
  ['step 300/1000 loss 0.5\nstep 300 val_loss 0.9', 300, 1000, 0.5],
  ['Train: 4 [ 150/1251 ( 12%)]  Loss: 4.52 (4.61)', null, null, 4.52],
  ['iter 62: loss 3.9, time 512.33ms, mfu 38.10%', 62, null, 3.9],
  ['step 250: train loss 1.9, val loss 2.1', 250, null, 1.9],
  ['2027-01-11 02:16:04,227 INFO Step 12,600 of 20,000 - Loss: 1.5e-2', 12600, 20000, 0.015],
  ['{"step": 30, "max_steps": 90, "train/loss": 0.5, "eval/loss": 0.9}', 30, 90, 0.5],
  ['{"loss":0.5,"global_step":30,"epoch":1}', 30, null, 0.5],
  [
    ' iteration      100/    5000 | consumed samples: 800 | lm loss: 1.2E+00 | loss scale: 1.0',
    100,
    5000,
    1.2,
  ],
  ['[rank0]: [450/1000] loss=tensor(0.25, grad_fn=<Mean>)', 450, 1000, 0.25],
  ['Epoch [3/10], Step [100/600], Loss: 0.4', 1300, 6000, 0.4],
  ['Epoch [3/10] Step [1300/6000] Loss: 0.4', 1300, 6000, 0.4],
  ['Epoch 2/4 batch 5/10 avg_loss=0.7', 15, 40, 0.7],
  ['Total optimization steps = 1,000\nstep=10 loss=2', 10, 1000, 2],
  ['step 9/20 loss 1.5\nValidation step 3/50 loss 0.2\nbest loss 0.1 at step 4', 9, 20, 1.5],
  ['Epoch 36/100\n50/60 ━━━━━━ 5s 500ms/step - loss: 0.3 - val_loss: 0.4', 2150, 6000, 0.3],
  ['Epoch 2/3\n60/60 - 1s - 14ms/step - loss: 0.31 - val_loss: 0.07', 120, 180, 0.31],
  [
    `Epoch 1/9 ━━━╺ 5/60 0:00:26 • 0:00:04 2it/s v_num: 2.0\n${' '.repeat(30)}train_loss: 0.4`,
    65,
    600,
    0.4,
  ],
  [formatBar(126, 200, '06:12<03:38, 1.2it/s, loss=1.82'), 126, 200, 1.82],
  [' 63%|█| 126/200 [06:12<03:38, 1.2it/s, loss=1.', 126, 200, null],
  [
    `${formatBar(30, 60)}\r{'loss': '2.9', 'epoch': '5'}\n${formatBar(31, 60)}\n${formatBar(2, 8, '00:01<00:03, 2it/s')}`,
    31,
    60,
    2.9,
  ],
  [
    `${formatBar(3, 10, undefined, 'Epochs: ')}\n${formatBar(45, 100, '00:09<00:11, 5it/s, loss=0.2')}`,
    345,
    1000,
    0.2,
  ],
  [`Epoch 3/10 loss 0.5\n${formatBar(45, 100)}`, 345, 1000, 0.5],
  [`${formatBar(3, 10)}\nstep 7/900 loss 2.5`, 7, 900, 2.5],
])('reads %j', (text, step, totalSteps, loss) => {
  expect(summarizeJobOutput(text)).toMatchObject({ step, totalSteps, loss, errorType: null });
});

test.each([
  '',
  'Step 2/5 : RUN pip install torch',
  '10 packets transmitted, 0% packet loss, time 9012ms',
  'Namespace(loss=0.5, step=10, lr=0.1)',
  'warmup steps 500, loss_scale=65536, loss_type=2',
  'Saved a checkpoint at step 500',
  'Test set: Average loss: 0.03, Accuracy: 9800/10000',
  '2027/01/11 12:00:01 GET /v1/models 200',
  formatBar(2, 4, undefined, 'Loading checkpoint shards: '),
  formatBar(2, 4, '00:01<00:01, 25.0MB/s'),
  `${formatBar(3, 10, undefined, 'Calibrating: ')}\nListening on port 8000`,
])('finds no figure in %j', (text) => {
  expect(summarizeJobOutput(text)).toMatchObject({
    step: null,
    totalSteps: null,
    loss: null,
    errorType: null,
  });
});

test('gives the time left for the whole run', () => {
  const text = 'Epoch 36/100\n50/60 ━━━━━━ 5s 500ms/step - loss: 0.3';
  expect(summarizeJobOutput(text).remainingSeconds).toBe(1925);
});

test('gives only the progress of the epoch when the number of epochs is unknown', () => {
  expect(summarizeJobOutput(formatBar(45, 100, undefined, 'Epoch 3: '))).toMatchObject({
    epoch: 3,
    epochFraction: 0.45,
    fraction: null,
    remainingSeconds: null,
  });
});

test('flags a NaN that is printed inside a tqdm loop', () => {
  const text = `${formatBar(80, 200)}step 80 loss: nan\n${formatBar(81, 200)}`;
  expect(summarizeJobOutput(text)).toMatchObject({ step: 81, loss: null, isLossNan: true });
});

test('ignores a bar that has run for longer than the job', () => {
  expect(
    summarizeJobOutput(formatBar(5, 9, '9:00:00<1:00, 2it/s'), { runSeconds: 60 }).step,
  ).toBeNull();
});

test.each([
  ['a traceback', formatTraceback("KeyError: 'label'"), 'KeyError', 'crashed'],
  [
    'a traceback and a closing redraw',
    `${formatBar(5, 9)}${formatTraceback('ValueError')}${formatBar(6, 9)}`,
    'ValueError',
    'crashed',
  ],
  ['a custom exception', formatTraceback('data.ShardMissing: 4'), 'ShardMissing', 'crashed'],
  [
    "a launcher's wrapper",
    formatTraceback('KeyError: 1', '[rank1]: ') +
      formatTraceback('RuntimeError: Connection closed by peer', '[rank0]: ') +
      formatTraceback('torch.distributed.elastic.multiprocessing.errors.ChildFailedError: '),
    'KeyError',
    'crashed',
  ],
  [
    'a failed destructor',
    `${formatTraceback('OSError: 5')}Exception ignored in: <f>\n${formatTraceback('TypeError: x')}`,
    'OSError',
    'crashed',
  ],
  [
    'a memory error',
    formatTraceback('torch.OutOfMemoryError: CUDA out of memory.'),
    'OutOfMemoryError',
    'outOfMemory',
  ],
  ['an interrupt', formatTraceback('KeyboardInterrupt'), 'KeyboardInterrupt', 'stopped'],
  ['a segmentation fault', 'Segmentation fault (core dumped)', 'Segmentation fault', 'crashed'],
  ['SIGTERM', 'Terminated', null, 'stopped'],
])('classifies output that ends with %s', (_name, text, errorType, kind) => {
  expect(summarizeJobOutput(`step 5/9 loss 1.5\n${text}`)).toMatchObject({
    errorType,
    error: { kind },
    loss: 1.5,
  });
});

test('reports no error that the run survived', () => {
  const text = `step 5/9 loss 1.5\n${formatTraceback('OSError: retrying')}step 6/9 loss 1.4`;
  expect(summarizeJobOutput(text).errorType).toBeNull();
});

test.each([
  ['step 9/9 loss 1.5\nSaved the model', true],
  ['iter 70: loss 1.5\nTraining complete', true],
  ['step 5/9 loss 1.5', false],
])('decides whether %j is complete', (text, expected) => {
  expect(summarizeJobOutput(text).isComplete).toBe(expected);
});

test('reads past 128,000 carriage returns', () => {
  expect(summarizeJobOutput(`${'\r'.repeat(128_000)}step 1/2 loss 3`).step).toBe(1);
});

describe('selectCommandOutput', () => {
  const pane = 'ml@box:~$ python train.py\nKilled\nml@box:~$ ls\nruns\nml@box:~$ ';

  test('selects the command of an ended job', () => {
    expect(selectCommandOutput(pane, 'train.py')).toBe('Killed');
  });

  test('selects nothing before the last prompt for a running job', () => {
    expect(selectCommandOutput(pane, null)).toBe('');
  });
});

test('takes no date for a counter', () => {
  expect(
    summarizeJobOutput('01/11 02:16:04 INFO Epoch(train) [1][50/200] loss: 1.2'),
  ).toMatchObject({ totalSteps: null, epoch: 1, epochFraction: 0.25 });
});

test('reports no error that the program caught and retried', () => {
  const text = `${formatTraceback('OSError: 5').replace('<module>', 'upload')}Retrying in 5 s`;
  expect(summarizeJobOutput(text).errorType).toBeNull();
});
