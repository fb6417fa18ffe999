/** `model` is empty when Slurm knows no type. */
export interface GpuCount {
  model: string;
  count: number;
}

/**
 * The GPUs of a GRES or TRES list, such as "gpu:a100:4(IDX:0,2-4),mps:400", "gres:gpu:2" or
 * "cpu=8,gres/gpu=2,gres/gpu:h100=2". A request without a count is for one GPU.
 */
export function parseGres(text: string): GpuCount[] {
  return text
    .replace(/\([^)]*\)/g, '')
    .split(',')
    .flatMap((entry) => {
      const [name, ...parts] = entry.replace(/^gres[:/]/, '').split(/[:=]/);
      if (name !== 'gpu') return [];
      const count = /^\d+$/.test(parts.at(-1) ?? '') ? Number(parts.pop()) : 1;
      return { model: parts[0] ?? '', count };
    });
}

/** "A100" for "a100", and "RTX 6000" for "nvidia_rtx_6000". */
export function formatGpuModel(model: string): string {
  return model
    .replace(/^(nvidia|tesla|amd)[_-]/i, '')
    .replace(/_/g, ' ')
    .toUpperCase();
}
