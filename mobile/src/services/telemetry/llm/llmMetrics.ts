import { getIncrease, getRate, parseNumber, scaleValue } from '../parseValues';

/** Prometheus series by meaning. The series of one list are added up. */
const SERIES_NAMES = {
  running: [
    'vllm:num_requests_running',
    'sglang:num_running_reqs',
    'tgi_batch_current_size',
    'llamacpp:requests_processing',
    'ollama_requests_running',
  ],
  queued: [
    'vllm:num_requests_waiting',
    'sglang:num_queue_reqs',
    'tgi_queue_size',
    'llamacpp:requests_deferred',
    'ollama_requests_waiting',
    'nv_inference_pending_request_count',
  ],
  kvCache: [
    'vllm:kv_cache_usage_perc',
    'vllm:gpu_cache_usage_perc',
    'sglang:token_usage',
    'llamacpp:kv_cache_usage_ratio',
  ],
  // These grow while a request runs. A selector after a name is the series' `mode` label.
  livePromptTokens: [
    'vllm:prompt_tokens_total',
    'sglang:realtime_tokens_total prefill_compute',
    'sglang:realtime_tokens_total prefill_cache',
  ],
  liveOutputTokens: ['vllm:generation_tokens_total', 'sglang:realtime_tokens_total decode'],
  outputRate: ['sglang:gen_throughput'],
  // These grow in one step per request: output tokens when it ends.
  promptTokens: [
    'sglang:prompt_tokens_total',
    'tgi_request_input_length_sum',
    'llamacpp:prompt_tokens_total',
    'ollama_prompt_tokens_total',
  ],
  outputTokens: [
    'sglang:generation_tokens_total',
    'tgi_request_generated_tokens_sum',
    'llamacpp:tokens_predicted_total',
    'ollama_completion_tokens_total',
  ],
  firstTokenSum: [
    'vllm:time_to_first_token_seconds_sum',
    'sglang:time_to_first_token_seconds_sum',
    'ollama_time_to_first_token_seconds_sum',
  ],
  firstTokenCount: [
    'vllm:time_to_first_token_seconds_count',
    'sglang:time_to_first_token_seconds_count',
    'ollama_time_to_first_token_seconds_count',
  ],
  requests: ['nv_inference_request_success'],
  failures: ['nv_inference_request_failure'],
};

type SeriesKey = keyof typeof SERIES_NAMES;
type Totals = Partial<Record<SeriesKey, number>>;

const KEYS_BY_NAME = new Map(
  Object.entries(SERIES_NAMES).flatMap(([key, names]) =>
    names.map((name) => [name, key as SeriesKey]),
  ),
);

/** A value is undefined when the server has no such series, and null until it can be computed. */
export interface LlmMetrics {
  runningCount?: number;
  queuedCount?: number;
  kvCachePct?: number;
  outputTokensPerSecond?: number | null;
  promptTokensPerSecond?: number | null;
  requestsPerSecond?: number | null;
  failureCount?: number;
  /** The mean of the latest requests; at first, of all requests. */
  firstTokenMs?: number | null;
  /** Triton lists its models only here. */
  modelNames: string[];
  totals: Totals;
  readAt: number;
  /** When the server was last idle or last ended a request. Null if neither was seen. */
  uncountedSince: number | null;
}

/** SGLang exports a total beside its parts by priority, and the same values from several ranks. */
function isCountedElsewhere(line: string, key: SeriesKey, seenReplicas: Set<string>): boolean {
  if ((key === 'running' || key === 'queued') && /[{,]priority="[^"]/.test(line)) return true;
  if (!line.includes('tp_rank=')) return false;
  const replica = line.slice(0, line.lastIndexOf('}')).replace(/\b(tp|pp|moe_ep)_rank="\d+"/g, '');
  const isSeen = seenReplicas.has(replica);
  seenReplicas.add(replica);
  return isSeen;
}

function parseSeries(text: string): { totals: Totals; modelNames: string[] } {
  const seenReplicas = new Set<string>();
  const totals: Totals = {};
  const modelNames = new Set<string>();
  for (const line of text.split('\n')) {
    const nameEndIndex = line.search(/[{ ]/);
    const name = line.slice(0, nameEndIndex);
    const key =
      KEYS_BY_NAME.get(name) ?? KEYS_BY_NAME.get(`${name} ${/[{,]mode="(\w+)"/.exec(line)?.[1]}`);
    const value = key && parseNumber(line.slice(Math.max(nameEndIndex, line.lastIndexOf('}') + 1)));
    if (!key || typeof value !== 'number') continue;
    if (isCountedElsewhere(line, key, seenReplicas)) continue;
    const total = totals[key] ?? 0;
    totals[key] = key === 'kvCache' ? Math.max(total, value) : total + value;
    const modelName = /[{,]model="([^"]*)"/.exec(line)?.[1];
    if (modelName) modelNames.add(modelName);
  }
  return { totals, modelNames: [...modelNames] };
}

function getFirstTokenMs(totals: Totals, previous: LlmMetrics | null): number | null | undefined {
  const { firstTokenSum, firstTokenCount } = totals;
  if (firstTokenSum === undefined || firstTokenCount === undefined) return undefined;
  const requestCount = getIncrease(firstTokenCount, previous?.totals.firstTokenCount ?? 0);
  if (!requestCount) return previous?.firstTokenMs ?? null;
  const seconds = getIncrease(firstTokenSum, previous?.totals.firstTokenSum ?? 0);
  return scaleValue(seconds, 1000 / requestCount);
}

/** Spreads the tokens that arrive at a request's end over the time since the previous count. */
function getDelayedRate(
  key: 'promptTokens' | 'outputTokens',
  totals: Totals,
  previous: LlmMetrics | null,
  readAt: number,
): number | null | undefined {
  const total = totals[key];
  if (total === undefined) return undefined;
  const increase = getIncrease(total, previous?.totals[key]);
  if (!previous || previous.uncountedSince === null)
    return totals.running || increase !== 0 ? null : 0;
  if (increase === 0 && totals.running) return previous[`${key}PerSecond`] || null;
  return getRate(total, previous.totals[key], (readAt - previous.uncountedSince) / 1000);
}

export function parseLlmMetrics(
  text: string,
  previous: LlmMetrics | null,
  readAt: number,
): LlmMetrics {
  const { totals, modelNames } = parseSeries(text);
  const elapsedSeconds = (readAt - (previous?.readAt ?? 0)) / 1000;
  const getSeriesRate = (key: SeriesKey) => {
    const total = totals[key];
    return total === undefined ? undefined : getRate(total, previous?.totals[key], elapsedSeconds);
  };
  const hasCounted = Boolean(
    getIncrease(totals.outputTokens ?? null, previous?.totals.outputTokens),
  );
  const getOutputRate = () => {
    if (totals.liveOutputTokens !== undefined) return getSeriesRate('liveOutputTokens');
    // The gauge keeps its last value for a while on an idle server.
    if (totals.outputRate !== undefined) return totals.running ? totals.outputRate : 0;
    return getDelayedRate('outputTokens', totals, previous, readAt);
  };
  return {
    runningCount: totals.running,
    queuedCount: totals.queued,
    kvCachePct: totals.kvCache === undefined ? undefined : totals.kvCache * 100,
    outputTokensPerSecond: getOutputRate(),
    promptTokensPerSecond:
      totals.livePromptTokens === undefined
        ? getDelayedRate('promptTokens', totals, previous, readAt)
        : getSeriesRate('livePromptTokens'),
    requestsPerSecond: getSeriesRate('requests'),
    failureCount: totals.failures,
    firstTokenMs: getFirstTokenMs(totals, previous),
    modelNames,
    totals,
    readAt,
    uncountedSince: hasCounted || !totals.running ? readAt : (previous?.uncountedSince ?? null),
  };
}
