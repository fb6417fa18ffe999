import { getErrorCode, type ErrorCode } from '../../../types/errors';
import type { SshConnection } from '../../../types/ssh';
import { sendHttpGet, type HttpResponse } from '../sendHttpGet';
import { LLM_KINDS, type LlmEndpoint, type LlmKind } from './llmKinds';
import { parseLlmMetrics, type LlmMetrics } from './llmMetrics';
import {
  createModel,
  parseOllamaModels,
  parseOpenAiModels,
  parseTgiModels,
  type LlmModel,
} from './llmModels';

/** 'unknown' means that the app could not ask, which says nothing about the server. */
export type LlmHealth = 'healthy' | 'notReady' | 'unauthorized' | 'down' | 'unknown';

export interface LlmServer extends LlmEndpoint {
  health: LlmHealth;
  models: LlmModel[];
  /** Null when the server has none, or has them switched off. */
  metrics: LlmMetrics | null;
  error: unknown;
}

type PathReader = (path: string, port?: number) => Promise<HttpResponse>;

const HTTP_TIMEOUT_MS = 5000;
const SERVER_FAILURE_CODES = new Set<ErrorCode>(['targetRefused', 'timeout', 'notHttp']);

export function createLlmServer(endpoint: LlmEndpoint, health: LlmHealth): LlmServer {
  return { ...endpoint, health, models: [], metrics: null, error: null };
}

function getHealth({ status }: HttpResponse): LlmHealth {
  if (status === 200) return 'healthy';
  return status === 401 || status === 403 ? 'unauthorized' : 'notReady';
}

/** The route with the shortest answer that shows the server's health. */
function getHealthPath(kind: LlmKind | null): string {
  if (kind === 'ollama') return '/';
  return (kind && LLM_KINDS[kind].healthPath) ?? (kind === 'tgi' ? '/info' : '/v1/models');
}

/** For a port that the user added. Null while the server refuses to say. */
async function identifyServer(readPath: PathReader): Promise<LlmKind | null> {
  const response = await readPath('/v1/models');
  if (response.status !== 200 && response.status !== 404) return null;
  const ownerKind = response.status === 200 && parseOpenAiModels(response.body).kind;
  if (ownerKind) return ownerKind;
  if ((await readPath('/')).body.startsWith('Ollama is running')) return 'ollama';
  if ((await readPath('/info')).body.includes('"model_id"')) return 'tgi';
  return /"name": ?"triton"/.test((await readPath('/v2')).body) ? 'triton' : 'openai';
}

async function readModels(
  readPath: PathReader,
  kind: LlmKind | null,
): Promise<Pick<LlmServer, 'health' | 'models'>> {
  const healthPath = kind && LLM_KINDS[kind].healthPath;
  const reportedHealth = healthPath ? getHealth(await readPath(healthPath)) : 'healthy';
  if (reportedHealth !== 'healthy' || kind === 'triton')
    return { health: reportedHealth, models: [] };

  const modelsPath = kind === 'ollama' ? '/api/tags' : kind === 'tgi' ? '/info' : '/v1/models';
  const response = await readPath(modelsPath);
  const health = getHealth(response);
  if (health !== 'healthy') return { health, models: [] };
  if (kind === 'ollama') {
    return { health, models: parseOllamaModels(response.body, (await readPath('/api/ps')).body) };
  }
  const models =
    kind === 'tgi' ? parseTgiModels(response.body) : parseOpenAiModels(response.body).models;
  return { health, models };
}

/** Requests only routes that generate no token. Never rejects: a failure is in `health`. */
export async function readLlmServer(
  connection: SshConnection,
  endpoint: LlmEndpoint,
  apiKey: string | null,
  previous: LlmServer | undefined,
  { isHealthOnly = false } = {},
): Promise<LlmServer> {
  const readPath: PathReader = (path, port = endpoint.port) =>
    sendHttpGet(connection, {
      host: endpoint.host,
      port,
      path,
      timeoutMs: HTTP_TIMEOUT_MS,
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    });

  let kind = endpoint.kind ?? (previous?.health === 'healthy' ? previous.kind : null);
  try {
    kind ??= await identifyServer(readPath);
    if (isHealthOnly) {
      const health = getHealth(await readPath(getHealthPath(kind)));
      return { ...createLlmServer(endpoint, health), kind, models: previous?.models ?? [] };
    }
    const { health, models } = await readModels(readPath, kind);
    const hasMetrics = health !== 'notReady' && endpoint.metricsPort !== null;
    const response = hasMetrics
      ? await readPath('/metrics', endpoint.metricsPort ?? undefined).catch(() => null)
      : null;
    const metrics =
      response?.status === 200
        ? parseLlmMetrics(response.body, previous?.metrics ?? null, Date.now())
        : null;
    const allModels = kind === 'triton' ? (metrics?.modelNames.map(createModel) ?? []) : models;
    // Older releases of llama.cpp guard their metrics with the API key, but not their models.
    const needsKey = kind === 'llamacpp' && response?.status === 401;
    return {
      ...endpoint,
      kind,
      health: needsKey ? 'unauthorized' : health,
      models: allModels,
      metrics,
      error: null,
    };
  } catch (error) {
    const health = SERVER_FAILURE_CODES.has(getErrorCode(error)) ? 'down' : 'unknown';
    return { ...createLlmServer(endpoint, health), kind: kind ?? previous?.kind ?? null, error };
  }
}
