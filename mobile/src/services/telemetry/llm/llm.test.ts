import { FakeChannel } from '../../../../../test/fakes/FakeSshTransport';
import { sendHttpGet } from '../sendHttpGet';
import { findLlmEndpoints } from './findLlmEndpoints';
import { parseLlmMetrics } from './llmMetrics';
import { readLlmServer } from './readLlmServer';

/** A connection whose every TCP channel answers from `routes`, by path. */
function createHttpConnection(routes) {
  const requests = [];
  async function openTcp() {
    const channel = new FakeChannel('tcp');
    channel.onInput = (text) => {
      requests.push(text);
      const [status, body] = routes[text.split(' ')[1]] ?? [404, ''];
      channel.emitOutput(`HTTP/1.1 ${status} X\r\nServer: test\r\n\r\n${body}`);
      channel.emitClose();
    };
    return channel;
  }
  return { openTcp, requests };
}

describe('discovery', () => {
  const findPorts = (command, ports, pid = 7) =>
    findLlmEndpoints(
      [{ pid: 7, uid: 1000, command }],
      ports.map((port) => ({ address: '0.0.0.0', port, uid: 1000, pid })),
      [],
    ).map(({ kind, port }) => `${kind}:${port}`);

  test.each([
    ['/venv/bin/python3 /venv/bin/vllm serve m --port 9000', ['vllm:9000']],
    ['python -u -m sglang.launch_server --port=9000', ['sglang:9000']],
    ['llama serve -m a.gguf --port 9000', ['llamacpp:9000']],
    ['llama server -m a.gguf --port 9000', ['llamacpp:9000']],
    ['python -m vllm.entrypoints.cli.main serve m --port 9000', ['vllm:9000']],
    ['python -m vllm.entrypoints.openai.api_server --port 9000', ['vllm:9000']],
    ['python -m vllm.entrypoints.launchers.api_server.entry --port 9000', ['vllm:9000']],
    ['python -m vllm.entrypoints.cli.main bench serve --port 9000', []],
    ['vllm serve m --headless', []],
    ['python train.py --rollout vllm serve --port 9000', []],
    ['torchrun --rdzv-endpoint localhost:29500 train.py', []],
  ])('never selects the NCCL or rendezvous ports of "%s"', (command, expected) => {
    expect(findPorts(command, [29500, 41873, 9000])).toEqual(expected);
  });

  test("finds another user's Ollama by its owner and default port", () => {
    expect(findPorts('/usr/local/bin/ollama serve', [29500, 11434], null)).toEqual([
      'ollama:11434',
    ]);
  });

  test('finds an Ollama that was started as `ollama start`', () => {
    expect(findPorts('ollama start', [11434])).toEqual(['ollama:11434']);
  });

  test.each([
    ['ollama serve', '/usr/lib/ollama/llama-server --model a --port 41873'],
    ['llama serve', '/usr/bin/llama serve-child --port 41873'],
  ])('leaves out the server that "%s" starts for a model', (command, childCommand) => {
    const processes = [
      { pid: 7, parentPid: 1, command },
      { pid: 8, parentPid: 7, command: childCommand },
    ];
    const sockets = [
      { address: '', port: 9000, pid: 7 },
      { address: '', port: 41873, pid: 8 },
    ];
    expect(findLlmEndpoints(processes, sockets, []).map(({ port }) => port)).toEqual([9000]);
  });

  test.each([9931, 8080])("finds another user's llama.cpp on its default port %d", (port) => {
    expect(findPorts('llama-server -m a.gguf', [29500, port], null)).toEqual([`llamacpp:${port}`]);
  });

  test('selects only the HTTP mapping of a container', () => {
    const ports = [29500, 8000].map((containerPort) => ({
      hostAddress: '',
      hostPort: containerPort + 1,
      containerPort,
      protocol: 'tcp',
    }));
    const container = {
      name: 'a',
      image: 'vllm/vllm-openai:latest',
      command: '',
      state: 'running',
      ports,
    };
    expect(findLlmEndpoints([], [], [container])).toMatchObject([
      { host: '127.0.0.1', port: 8001 },
    ]);
  });
});

describe('metrics', () => {
  /** One sample every 2 s. */
  function readOutputRates(texts) {
    let metrics = null;
    return texts.map((text, index) => {
      metrics = parseLlmMetrics(text, metrics, 2000 * index);
      return metrics.outputTokensPerSecond;
    });
  }

  test("follows SGLang's live counter, not the one that waits for a request's end", () => {
    const formatSample = (liveCount, endedCount) =>
      `sglang:realtime_tokens_total{mode="decode"} ${liveCount}\nsglang:realtime_tokens_total{mode="prefill_compute"} 7\nsglang:generation_tokens_total ${endedCount}`;
    const texts = [formatSample(800, 0), formatSample(880, 0), formatSample(960, 960)];
    expect(readOutputRates(texts)).toEqual([null, 40, 40]);
  });

  test("spreads the tokens that TGI counts at a request's end over its duration", () => {
    const formatSample = (runningCount, tokenCount) =>
      `tgi_batch_current_size ${runningCount}\ntgi_request_generated_tokens_sum ${tokenCount}`;
    const texts = [
      formatSample(0, 0),
      formatSample(1, 0),
      formatSample(1, 160),
      formatSample(1, 160),
    ];
    expect(readOutputRates(texts)).toEqual([null, null, 40, 40]);
  });

  test.each([
    ['parts by priority', ['priority=""', 'priority="1"'], 3],
    ['pipeline ranks', ['pp_rank="0",tp_rank="0"', 'pp_rank="1",tp_rank="0"'], 3],
    [
      'two replicas',
      ['dp_rank="0",tp_rank="0"', 'dp_rank="0",tp_rank="1"', 'dp_rank="1",tp_rank="2"'],
      6,
    ],
  ])('counts each request once with %s', (_name, labelSets, expected) => {
    const text = labelSets.map((labels) => `sglang:num_running_reqs{${labels}} 3`).join('\n');
    expect(parseLlmMetrics(text, null, 0).runningCount).toBe(expected);
  });

  test("does not add vLLM's parts by reason to their total", () => {
    const text = `vllm:num_requests_waiting{engine="0"} 3
vllm:num_requests_waiting_by_reason{engine="0",reason="capacity"} 3`;
    expect(parseLlmMetrics(text, null, 0).queuedCount).toBe(3);
  });

  const formatCounter = (value) =>
    `vllm:generation_tokens_total{model_name="a b"} ${value}\nvllm:generation_tokens_created 1.7e+09`;

  test.each([
    ['growth', '1.2e+03', 100],
    ['a reset', '40', 20],
  ])('computes the rate across %s of the counter', (_name, value, expected) => {
    const first = parseLlmMetrics(formatCounter(1000), null, 0);
    expect(parseLlmMetrics(formatCounter(value), first, 2000).outputTokensPerSecond).toBe(expected);
  });

  test('averages the time to first token over the latest requests', () => {
    const formatHistogram = (sum, count) =>
      `vllm:time_to_first_token_seconds_sum ${sum}\nvllm:time_to_first_token_seconds_count ${count}`;
    const first = parseLlmMetrics(formatHistogram(100, 10), null, 0);
    expect(parseLlmMetrics(formatHistogram(101, 14), first, 2000).firstTokenMs).toBe(250);
  });
});

describe('requests', () => {
  const readServer = (connection, kind, apiKey = null) =>
    readLlmServer(connection, { kind, host: '127.0.0.1', port: 9000, metricsPort: 9000 }, apiKey);
  const sglangRoutes = { '/v1/models': [200, '{"data":[{"id":"m","owned_by":"sglang"}]}'] };

  test.each(['sglang', null])('never requests /health from SGLang, known as %s', async (kind) => {
    const connection = createHttpConnection(sglangRoutes);
    expect(await readServer(connection, kind)).toMatchObject({ kind: 'sglang', health: 'healthy' });
    expect(connection.requests.join()).not.toContain('/health');
  });

  test('sends HTTP/1.0 with the API key', async () => {
    const connection = createHttpConnection(sglangRoutes);
    await readServer(connection, 'sglang', 'key');
    expect(connection.requests[0]).toMatch(
      /^GET \/v1\/models HTTP\/1\.0\r\n[^]*Authorization: Bearer key\r\n\r\n$/,
    );
  });

  test.each([
    [503, 'notReady'],
    [401, 'unauthorized'],
  ])('reads status %d as %s', async (status, health) => {
    expect(
      await readServer(createHttpConnection({ '/health': [status, ''] }), 'llamacpp'),
    ).toMatchObject({ health });
  });

  const ollamaRoutes = { '/api/tags': [200, '{"models":[]}'], '/api/ps': [200, '{"models":[]}'] };

  test("reads Ollama's metrics", async () => {
    const text = 'ollama_requests_running 3\nollama_requests_total{status="200"} 9';
    const connection = createHttpConnection({ ...ollamaRoutes, '/metrics': [200, text] });
    expect((await readServer(connection, 'ollama')).metrics.runningCount).toBe(3);
  });

  test('reads an Ollama that has no /metrics as healthy', async () => {
    expect(await readServer(createHttpConnection(ollamaRoutes), 'ollama')).toMatchObject({
      health: 'healthy',
      metrics: null,
    });
  });

  test('asks for a key when llama.cpp refuses only /metrics', async () => {
    const routes = {
      '/health': [200, ''],
      '/v1/models': [200, '{"data":[]}'],
      '/metrics': [401, ''],
    };
    expect((await readServer(createHttpConnection(routes), 'llamacpp')).health).toBe(
      'unauthorized',
    );
  });

  test('refuses a header with a line break', async () => {
    const request = { host: '', port: 1, path: '/', headers: { Name: 'a\r\nOther: b' } };
    await expect(sendHttpGet(createHttpConnection({}), request)).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test('truncates a response at its limit', async () => {
    const connection = createHttpConnection({ '/': [200, 'x'.repeat(200)] });
    await expect(
      sendHttpGet(connection, { host: '', port: 1, path: '/', maxResponseBytes: 100 }),
    ).rejects.toMatchObject({ code: 'outputLimit' });
  });
});
