import http from 'node:http';

import { listenOnLoopback } from '../../network';
import { getVaryingValue, type Simulation } from './toolFiles';

type Routes = Record<string, () => string | object>;

/** Serves GET routes on a free loopback port. */
export async function serveRoutes(routes: Routes) {
  const server = http.createServer((request, response) => {
    const body = routes[request.url ?? '']?.();
    response.statusCode = body === undefined ? 404 : 200;
    response.end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  return { server, port: await listenOnLoopback(server) };
}

function createOllamaModel(name: string, size: number, parameterSize: string) {
  return { name, size, details: { parameter_size: parameterSize, quantization_level: 'Q4_K_M' } };
}

/** The monitoring routes of a busy vLLM and of an Ollama with one loaded model. */
export async function simulateLlmServers(): Promise<
  Simulation & { vllmPort: number; ollamaPort: number }
> {
  const model = 'Qwen/Qwen3-32B';
  let tokenCount = 81_000_000;
  let readAt = Date.now();
  function formatMetrics(): string {
    tokenCount += Math.round((getVaryingValue(1280, 160) * (Date.now() - readAt)) / 1000);
    readAt = Date.now();
    const requestCount = Math.round(tokenCount / 400);
    return Object.entries({
      num_requests_running: Math.round(getVaryingValue(24, 6)),
      num_requests_waiting: Math.round(getVaryingValue(3, 3, 1)),
      kv_cache_usage_perc: getVaryingValue(0.62, 0.1),
      generation_tokens_total: tokenCount,
      prompt_tokens_total: tokenCount * 4,
      time_to_first_token_seconds_count: requestCount,
      time_to_first_token_seconds_sum: requestCount * 0.184,
    })
      .map(([name, value]) => `vllm:${name}{engine="0",model_name="${model}"} ${value}\n`)
      .join('');
  }

  const vllm = await serveRoutes({
    '/health': () => '',
    '/v1/models': () => ({ object: 'list', data: [{ id: model, owned_by: 'vllm' }] }),
    '/metrics': formatMetrics,
  });
  const loadedModel = createOllamaModel('llama3.1:8b', 4_920_000_000, '8.0B');
  const ollama = await serveRoutes({
    '/': () => 'Ollama is running',
    '/api/tags': () => ({
      models: [loadedModel, createOllamaModel('gemma3:27b', 17_400_000_000, '27.4B')],
    }),
    '/api/ps': () => ({ models: [{ ...loadedModel, size_vram: loadedModel.size }] }),
  });
  return {
    vllmPort: vllm.port,
    ollamaPort: ollama.port,
    update: () => {},
    stop: () => [vllm, ollama].forEach(({ server }) => server.close().closeAllConnections()),
  };
}
