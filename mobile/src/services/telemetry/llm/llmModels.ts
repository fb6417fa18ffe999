import { z } from 'zod';

import { formatBytes } from '../../formatValues';
import { parseJson } from '../parseValues';
import type { LlmKind } from './llmKinds';

export interface LlmModel {
  name: string;
  /** Such as "8B · Q4_K_M · 4.6 GiB". */
  description: string | null;
  /** Where Ollama holds a loaded model, such as "100% GPU". */
  placement: string | null;
}

const KINDS_BY_OWNER: Record<string, LlmKind> = {
  vllm: 'vllm',
  sglang: 'sglang',
  llamacpp: 'llamacpp',
};

// Ollama without models returns null.
const openAiModelsSchema = z.object({
  data: z.array(z.object({ id: z.string(), owned_by: z.string().nullish() })).nullable(),
});

const ollamaModelsSchema = z.object({
  models: z
    .array(
      z.object({
        name: z.string(),
        size: z.number(),
        size_vram: z.number().default(0),
        details: z
          .object({ parameter_size: z.string(), quantization_level: z.string() })
          .partial()
          .optional(),
      }),
    )
    .nullable(),
});

export function createModel(name: string): LlmModel {
  return { name, description: null, placement: null };
}

/** Reads /v1/models. `kind` is the server that the owner field names, if any. */
export function parseOpenAiModels(body: string): { models: LlmModel[]; kind: LlmKind | undefined } {
  const entries = parseJson(body, openAiModelsSchema).data ?? [];
  return {
    models: entries.map(({ id }) => createModel(id)),
    kind: KINDS_BY_OWNER[entries[0]?.owned_by ?? ''],
  };
}

/** Reads /api/tags and /api/ps. Loaded models come first. */
export function parseOllamaModels(installedBody: string, loadedBody: string): LlmModel[] {
  const loadedModels = parseJson(loadedBody, ollamaModelsSchema).models ?? [];
  const otherModels = (parseJson(installedBody, ollamaModelsSchema).models ?? []).filter(
    ({ name }) => !loadedModels.some((model) => model.name === name),
  );
  return [...loadedModels, ...otherModels].map(({ name, size, size_vram, details }, index) => {
    const labels = [details?.parameter_size, details?.quantization_level, formatBytes(size)];
    const placement = size_vram === 0 ? 'On CPU' : `${Math.round((100 * size_vram) / size)}% GPU`;
    return {
      name,
      description: labels.filter((label) => label && label !== 'unknown').join(' · '),
      placement: index < loadedModels.length ? placement : null,
    };
  });
}

export function parseTgiModels(infoBody: string): LlmModel[] {
  return [createModel(parseJson(infoBody, z.object({ model_id: z.string() })).model_id)];
}
