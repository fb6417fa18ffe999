import { mkdir, readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createSampleImage } from './createSampleImage';

const STEP_COUNT = 6000;
const SAMPLE_COUNT = 18;
const CHECKPOINT_STEPS = [3000, 6000, 9000, 12_000];

const TRAINING_CONFIG = `# Supervised fine-tuning
model: decoder-7b
precision: bf16
batch_size: 256
learning_rate: 1.1e-4
max_steps: 20000
data:
  shuffle: true
  system_prompt: "You are a careful assistant. Answer briefly, and say so when you do not know."
  sources:
    - /data/sft/train.jsonl
`;

function getLoss(step: number): string {
  return (1.8 + 2.4 * Math.exp(-step / 900) + 0.02 * Math.sin(step)).toFixed(3);
}

/** A small training project to browse, preview and download. */
export async function createDemoFiles(homeDirectory: string): Promise<void> {
  const steps = Array.from({ length: STEP_COUNT }, (_, index) => index + 1);
  const files: Record<string, string | Buffer> = {
    'llm/configs/7b.yaml': TRAINING_CONFIG,
    ...Object.fromEntries(
      CHECKPOINT_STEPS.map((step) => [
        `llm/ckpt/step-${step}/model.safetensors`,
        Buffer.alloc(100 * step, 'weights'),
      ]),
    ),
    ...Object.fromEntries(
      steps
        .slice(0, SAMPLE_COUNT)
        .map((index) => [`llm/samples/step-${500 * index}.png`, createSampleImage(index)]),
    ),
    'llm/runs/metrics.csv': `step,loss\n${steps.map((step) => `${step},${getLoss(step)}\n`).join('')}`,
    'llm/runs/train.log': steps
      .map((step) => `step ${step} loss ${getLoss(step)} lr 1.1e-4\n`)
      .join(''),
    'llm/runs/sample.png': await readFile(path.join(__dirname, '../../mobile/assets/icon.png')),
    'llm/runs/adapter.safetensors': '',
    ...Object.fromEntries(
      steps
        .slice(0, 12)
        .map((step) => [`llm/runs/eval-samples/step-${step}.txt`, `loss ${getLoss(step)}\n`]),
    ),
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(homeDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  // Sparse, so that it takes no disk space.
  await truncate(path.join(homeDirectory, 'llm/runs/adapter.safetensors'), 1_300_000_000);
  await mkdir(path.join(homeDirectory, 'llm/runs/tensorboard'), { recursive: true });
}
